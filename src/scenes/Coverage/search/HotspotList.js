import { useDeferredValue, useEffect, useMemo, useRef } from "react";
import { FlatList, View } from "react-native";

import { Card } from "~/components/Card";
import { Divider } from "~/components/Divider";
import { EmptyState } from "~/components/EmptyState";
import { getBoundsCenter } from "~/lib/accessPoints/bounds";
import { findNearestAccessPoints } from "~/lib/accessPoints/findNearestAccessPoints";
import { formatDistance } from "~/lib/formatDistance";
import { CONTENT_COLUMN, defineStyles, RADII } from "~/theme";

import { HotspotRow } from "../HotspotRow";
import { MAX_ROW_COUNT, RowLimitNote } from "../RowLimitNote";
import { describeNoResults } from "./describeNoResults";

/** The matching access points, nearest first. Without a position, from the service region's center. */
export function HotspotList({ index, position, hasDistances, search, header, onSelect }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const query = useDeferredValue(search.query);
  const { filter } = search;

  const results = useMemo(() => {
    const origin = position ?? getBoundsCenter(index.serviceRegion);
    // One more than is shown tells whether the list is truncated.
    return findNearestAccessPoints(index.quadtree, {
      origin,
      limit: MAX_ROW_COUNT + 1,
      query,
      filter,
    });
  }, [filter, index, position, query]);
  const rows = results.slice(0, MAX_ROW_COUNT);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderRow({ item, index: rowIndex }) {
    return (
      <View
        style={[
          styles.row,
          rowIndex === 0 && styles.firstRow,
          rowIndex === rows.length - 1 && styles.lastRow,
        ]}
      >
        {rowIndex > 0 && <Divider />}
        <HotspotRow
          accessPoint={item.accessPoint}
          distance={hasDistances ? formatDistance(item.distanceMeters) : null}
          onSelect={onSelect}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}

      data={rows}
      keyExtractor={(item) => item.accessPoint.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Card isPadded={false}>
          <EmptyState {...describeNoResults(search)} />
        </Card>
      }
      ListFooterComponent={<RowLimitNote itemCount={results.length} />}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  content: { ...CONTENT_COLUMN, paddingHorizontal: 16, paddingBottom: 16 },
  row: { backgroundColor: colors.surface, overflow: "hidden" },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
