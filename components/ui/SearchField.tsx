import type { ReactNode } from "react";
import { IconButton } from "./IconButton";
import { InputBox } from "./InputBox";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <InputBox
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton icon="close-circle" label="Clear" ink="muted" onPress={() => onChangeText("")} />
        )
      }
    />
  );
}
