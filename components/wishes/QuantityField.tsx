import { ANY_NUMBER } from "@shared/input/quantity";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { TextField } from "@/components/ui/TextField";
import type { FieldBinding } from "@/hooks/mutations/useTypedForm";

/** The number pad has no letters, so "any number" is a button. */
export function QuantityField(field: FieldBinding): ReactNode {
  const isAny = field.value === ANY_NUMBER;
  return (
    <TextField
      label="How many"
      placeholder="1"
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <ActionButton
          title={isAny ? "Just one" : "Any"}
          label={isAny ? "Just one" : ANY_NUMBER}
          look="quiet"
          compact
          onPress={() => field.onChangeText(isAny ? "" : ANY_NUMBER)}
        />
      }
      {...field}
    />
  );
}
