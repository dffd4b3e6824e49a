import { useState, type ReactNode } from "react";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField({ isNew, ...rest }: TextFieldProps & { isNew?: boolean }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={shown ? "eye-off-outline" : "eye-outline"}
          label={shown ? "Hide what is typed" : "Show what is typed"}
          ink="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...rest}
    />
  );
}
