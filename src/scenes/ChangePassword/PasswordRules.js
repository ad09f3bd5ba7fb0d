import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { evaluatePasswordRules } from "~/lib/validation";
import { defineStyles } from "~/theme";

// The other rules are rarely broken, and appear only as errors.
const LISTED_RULE_NAMES = ["hasValidLength", "hasLetterAndDigit", "isDifferent"];

function Rule({ name, isMet }) {
  const { t } = useTranslation("translation", { keyPrefix: "changePassword" });
  const styles = useStyles();
  const rule = t(`rules.${name}`);
  const color = isMet ? "success" : "onSurfaceVariant";

  return (
    <View
      accessible
      accessibilityLabel={t(isMet ? "ruleMet" : "ruleNotMet", { rule })}
      style={styles.rule}
    >
      <Icon name={isMet ? "check-circle" : "circle-outline"} size={18} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {rule}
      </Text>
    </View>
  );
}

/** Shows, as the user types, which rules the new password meets. */
export function PasswordRules({ form }) {
  const styles = useStyles();
  const { newPassword, currentPassword } = useWatch({ control: form.control });
  const results = evaluatePasswordRules(newPassword, currentPassword);

  return (
    <View style={styles.rules}>
      {LISTED_RULE_NAMES.map((name) => (
        <Rule key={name} name={name} isMet={newPassword !== "" && results[name]} />
      ))}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  rules: { gap: 6, marginVertical: 2 },
  rule: { flexDirection: "row", alignItems: "center", gap: 8 },
  text: { flex: 1 },
}));
