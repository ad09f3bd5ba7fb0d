import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native-paper";

import { validateRequired } from "~/lib/validation";

import { TextField } from "./TextField";

/** A masked `TextField` with a visibility toggle. `isNew` asks password managers to suggest one. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isMasked, setIsMasked] = useState(true);

  return (
    <TextField
      secureTextEntry={isMasked}
      autoComplete={isNew ? "new-password" : "current-password"}
      textContentType={isNew ? "newPassword" : "password"}
      validate={validateRequired}
      right={
        <TextInput.Icon
          icon={isMasked ? "eye-outline" : "eye-off-outline"}
          accessibilityLabel={t(isMasked ? "common.showPassword" : "common.hidePassword")}
          forceTextInputFocus={false}
          onPress={() => setIsMasked(!isMasked)}
        />
      }
      {...fieldProps}
    />
  );
}
