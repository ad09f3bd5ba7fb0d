import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/Button";
import { Text } from "~/components/Text";
import { defineStyles } from "~/theme";

export function ContactLink({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Text variant="secondary" color="onSurfaceVariant">
        {t("onboarding.welcome.needHelp")}
      </Text>
      <Button
        variant="text"
        isCompact
        label={t("common.contactUs")}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = defineStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
  button: { marginLeft: -9, marginRight: -14 },
}));
