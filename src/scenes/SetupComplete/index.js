import { useTranslation } from "react-i18next";

import { Button } from "~/components/Button";
import { Notice } from "~/components/Notice";
import { Screen } from "~/components/Screen";
import { Text } from "~/components/Text";
import { defineStyles } from "~/theme";

import { Permissions } from "./Permissions";
import { SuccessHero } from "./SuccessHero";

export function SetupCompleteScene({ navigation, route }) {
  const { t } = useTranslation("translation", { keyPrefix: "setup.complete" });
  const styles = useStyles();

  return (
    <Screen
      header={<SuccessHero />}
      footer={
        <Button label={t("goHome")} onPress={() => navigation.popTo("Tabs", { screen: "Home" })} />
      }
    >
      {route.params.isApprovalPending && (
        <Notice tone="warning" icon="gesture-tap" message={t("approvalPending")} />
      )}
      <Text variant="title" accessibilityRole="header" style={styles.title}>
        {t("permissionsTitle")}
      </Text>
      <Permissions />
    </Screen>
  );
}

const useStyles = defineStyles(() => ({
  title: { marginTop: 6 },
}));
