import type { ReactNode } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { SPACE } from "@/constants/metrics";
import type { FormStatus } from "@/hooks/mutations/useTypedForm";

interface FormEndProps {
  form: FormStatus;
  submitTitle: string;
  /** Quiet buttons that lead to the other ways in. */
  children?: ReactNode;
}

export function FormEnd({ form, submitTitle, children }: FormEndProps): ReactNode {
  return (
    <>
      {form.failure !== null && <Callout ink="danger" text={form.failure} />}
      <ActionButton title={submitTitle} busy={form.isBusy} onPress={form.submit} />
      {children ? <View style={{ marginVertical: -SPACE.sm }}>{children}</View> : null}
    </>
  );
}
