import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { FieldHelperText } from "~/components/FieldHelperText";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { validateConsent } from "~/lib/validation";
import { defineStyles, MIN_TOUCH_SIZE, RADII } from "~/theme";

export function ConsentField({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({
    control: form.control,
    name: "consent",
    rules: { validate: validateConsent },
  });
  const { value: isChecked, onChange } = field;
  const label = t("onboarding.requestCredentials.consent");
  const errorText = fieldState.error && t(`validation.${fieldState.error.message}`);
  const uncheckedColor = errorText ? "error" : "onSurfaceVariant";

  return (
    <View>
      <TouchableRipple
        accessibilityRole="checkbox"
        accessibilityLabel={label}
        aria-checked={isChecked}
        borderless
        onPress={() => onChange(!isChecked)}
        style={styles.touchable}
      >
        <View style={styles.row}>
          <Icon
            name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
            color={isChecked ? "primary" : uncheckedColor}
          />
          <Text variant="secondary" color="onSurfaceVariant" style={styles.label}>
            {label}
          </Text>
        </View>
      </TouchableRipple>
      <View style={styles.helperText}>
        <FieldHelperText errorText={errorText} />
      </View>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  touchable: { marginHorizontal: -8, borderRadius: RADII.field },
  row: { flexDirection: "row", gap: 12, minHeight: MIN_TOUCH_SIZE, padding: 8 },
  label: { flex: 1 },
  helperText: { marginLeft: 20, marginTop: -6 },
}));
