import { useEffect, useId, useRef, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { AppText } from "./AppText";
import { InputBox, type InputBoxProps } from "./InputBox";

export interface TextFieldProps extends Omit<InputBoxProps, "invalid" | "ref"> {
  /** Shown below the field while it has no error. */
  hint?: string;
  error?: string;
  /** The field takes the focus each time this changes to a number above zero. */
  focusRequest?: number;
}

export function TextField({
  label,
  hint,
  error,
  focusRequest,
  onSubmitEditing,
  ...rest
}: TextFieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  const noteId = useId();
  const note = error ?? hint;

  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest]);

  return (
    <View style={styles.field}>
      <AppText kind="label" aria-hidden>
        {label}
      </AppText>
      <InputBox
        ref={input}
        label={label}
        invalid={error !== undefined}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        onSubmitEditing={rest.multiline ? undefined : onSubmitEditing}
        {...rest}
      />
      {note ? (
        <AppText
          key={error}
          id={noteId}
          kind="detail"
          ink={error ? "danger" : "muted"}
          role={error ? "alert" : undefined}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
