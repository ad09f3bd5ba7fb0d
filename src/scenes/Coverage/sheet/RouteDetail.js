import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/Button";
import { DividedList } from "~/components/DividedList";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { formatDuration } from "~/i18n/formatTime";
import { formatDistance } from "~/lib/formatDistance";
import { defineStyles, TEXT_VARIANTS } from "~/theme";

import { describeStep } from "./describeStep";
import { SheetHeader } from "./SheetHeader";

const COLLAPSED_STEP_COUNT = 2;

/** Sets the digits of `duration` large, and its units and the distance small. */
function RouteSummary({ duration, distance }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Text variant="figure" accessibilityRole="header" testID="coverage-route-summary">
      {duration.split(/(\d+)/).map((part, index) =>
        index % 2 === 1 ? (
          part
        ) : (
          <Text key={index} variant="figureUnit">
            {part}
          </Text>
        ),
      )}
      <Text color="onSurfaceVariant" style={styles.summarySpan}>
        {t("coverage.route.distance", { distance })}
      </Text>
    </Text>
  );
}

function StepRow({ step, destinationName }) {
  const styles = useStyles();
  const { icon, instruction } = describeStep(step, destinationName);

  return (
    <View accessible testID="coverage-route-step" style={styles.step}>
      <Icon name={icon} />
      <Text style={styles.flexibleText}>{instruction}</Text>
      {step.distanceMeters > 0 && (
        <Text variant="secondary" color="onSurfaceVariant">
          {formatDistance(step.distanceMeters)}
        </Text>
      )}
    </View>
  );
}

export function RouteDetail({ selection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name } = selection.accessPoint;
  const { durationSeconds, distanceMeters, steps } = selection.routing.route;
  const duration = formatDuration(durationSeconds);
  const distance = formatDistance(distanceMeters);
  const toggleLabel = isExpanded
    ? t("coverage.route.showFewerSteps")
    : t("coverage.route.showAllSteps", { stepCount: steps.length });

  return (
    <>
      <SheetHeader
        title={`${duration}, ${distance}`}
        subtitle={t("coverage.route.destination", { name })}
        closeLabel={t("coverage.route.close")}
        onClose={selection.closeTopLevel}
      >
        <RouteSummary duration={duration} distance={distance} />
      </SheetHeader>
      <View style={styles.steps}>
        <DividedList inset={0}>
          {(isExpanded ? steps : steps.slice(0, COLLAPSED_STEP_COUNT)).map((step, index) => (
            <StepRow key={index} step={step} destinationName={name} />
          ))}
        </DividedList>
      </View>
      <View style={styles.footer}>
        <Text variant="caption" color="onSurfaceVariant" style={styles.flexibleText}>
          {t("coverage.route.attribution")}
        </Text>
        {steps.length > COLLAPSED_STEP_COUNT && (
          <Button
            variant="text"
            isCompact
            label={toggleLabel}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </View>
    </>
  );
}

const useStyles = defineStyles(() => ({
  // A span with a smaller line height would clip the digits on phones.
  summarySpan: { lineHeight: TEXT_VARIANTS.figure.lineHeight },
  steps: { marginTop: 6 },
  step: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 11 },
  flexibleText: { flex: 1 },
  footer: { flexDirection: "row", alignItems: "center", minHeight: 40 },
  toggle: { marginRight: -14 },
}));
