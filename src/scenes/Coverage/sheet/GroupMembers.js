import { useTranslation } from "react-i18next";

import { ListCard } from "~/components/ListCard";
import { defineStyles } from "~/theme";

import { HotspotRow } from "../HotspotRow";
import { MAX_ROW_COUNT, RowLimitNote } from "../RowLimitNote";
import { SheetHeader } from "./SheetHeader";

/** Lists access points that the map cannot separate. */
export function GroupMembers({ selection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { group, selectGroupMember, closeSheet } = selection;

  return (
    <>
      <SheetHeader
        title={t("coverage.detail.groupTitle", { accessPointCount: group.length })}
        onClose={closeSheet}
      />
      <ListCard style={styles.rows}>
        {group.slice(0, MAX_ROW_COUNT).map((accessPoint) => (
          <HotspotRow key={accessPoint.id} accessPoint={accessPoint} onSelect={selectGroupMember} />
        ))}
      </ListCard>
      <RowLimitNote itemCount={group.length} />
    </>
  );
}

const useStyles = defineStyles(() => ({
  rows: { marginHorizontal: -16, boxShadow: "none" },
}));
