import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextInput } from "react-native-paper";

import { FieldHelperText } from "~/components/FieldHelperText";
import { defineStyles, RADII } from "~/theme";

export const EMAIL_INPUT_PROPS = {
  autoComplete: "email",
  keyboardType: "email-address",
  textContentType: "emailAddress",
};

/**
 * An outlined input bound to a react-hook-form field. Capitalisation and autocorrect are off
 * unless the caller turns them on.
 *
 * @param {import("react-native-paper").TextInputProps & {
 *   form: import("react-hook-form").UseFormReturn,
 *   name: string,
 *   label: string,
 *   validate?: import("~/lib/validation").Validator,
 *   nextFieldName?: string,
 *   hint?: string,
 *   counter?: string,
 * }} props The return key focuses `nextFieldName`.
 */
export function TextField({
  form,
  name,
  label,
  validate,
  nextFieldName,
  hint,
  counter,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } });
  const { ref, value, onChange, onBlur } = field;
  const errorText = fieldState.error && t(`validation.${fieldState.error.message}`);

  const nextFieldProps = nextFieldName && {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(nextFieldName),
  };

  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        accessibilityHint={errorText ?? hint}
        autoCapitalize="none"
        autoCorrect={false}
        error={Boolean(errorText)}
        value={value}
        onChangeText={onChange}
        // Passing through an empty field is not an error until the form is submitted.
        onBlur={value === "" ? undefined : onBlur}
        outlineStyle={styles.outline}
        style={styles.input}
        {...nextFieldProps}
        {...inputProps}
      />
      <FieldHelperText errorText={errorText} hint={hint} counter={counter} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  input: { backgroundColor: colors.surface },
  outline: { borderRadius: RADII.field },
}));
