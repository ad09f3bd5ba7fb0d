import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button } from "~/components/Button";
import { Header } from "~/components/Header";
import { Screen } from "~/components/Screen";
import { Text } from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import { WIZARD_STEPS } from "~/stores/deviceSetup";
import { defineStyles } from "~/theme";

/**
 * The frame of every step: progress in the header, the step's action and "Not now" in the footer.
 *
 * @param {{
 *   wizard: import("./useWizard").Wizard,
 *   action: Parameters<typeof Button>[0],
 * } & Parameters<typeof Screen>[0]} props
 */
export function WizardScreen({ wizard, action, ...screenProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const progressText = t("setup.progress", {
    stepNumber: wizard.stepIndex + 1,
    stepCount: WIZARD_STEPS.length,
  });
  useAnnouncement(progressText);

  const header = (
    <Header
      title={t("setup.header")}
      onBack={wizard.goBack}
      trailing={
        <Text variant="secondary" color="onHeader" maxFontSizeMultiplier={1.3}>
          {progressText}
        </Text>
      }
    >
      <View style={styles.segments}>
        {WIZARD_STEPS.map((step, index) => (
          <View key={step} style={[styles.segment, index <= wizard.stepIndex && styles.reached]} />
        ))}
      </View>
    </Header>
  );

  const footer = (
    <>
      <Button {...action} />
      {!isKeyboardVisible && (
        <Button
          variant="text"
          isCompact
          label={t(wizard.mode === "redo" ? "common.cancel" : "setup.notNow")}
          onPress={wizard.leaveWizard}
        />
      )}
    </>
  );

  return <Screen header={header} footer={footer} {...screenProps} />;
}

const useStyles = defineStyles(({ colors }) => ({
  segments: { flexDirection: "row", gap: 6, paddingBottom: 16 },
  segment: { flex: 1, height: 4, backgroundColor: colors.headerTrack, borderRadius: 2 },
  reached: { backgroundColor: colors.onHeader },
}));
