import type { Child } from "@shared/api";
import { PIN_FORM, readPin } from "@shared/input/pin";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { EmptyView } from "@/components/ui/EmptyView";
import { FormScreen, ModalScreen } from "@/components/ui/FormScreen";
import { Loaded } from "@/components/ui/Loaded";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useChildren } from "@/hooks/resources/children";
import { handOverTo } from "@/lib/session/lifecycle";
import { PinField } from "./PinField";

const FRAME = { title: "Hand over the phone", backTo: "/my-list" } as const;

function PinChoice({ child: { id, name } }: { child: Child }): ReactNode {
  const form = useTypedForm({ readers: { pin: readPin }, onSubmit: ({ pin }) => handOverTo(id, pin) });
  return (
    <FormScreen {...FRAME} form={{ ...form, isDirty: false }} submitTitle="Hand over">
      <AppText ink="muted">
        {name} can then write the list, and sees no claims, ideas or private wishes.
      </AppText>
      <PinField
        hint={`Choose ${PIN_FORM} to take the phone back. If you forget, sign in again.`}
        {...form.field("pin")}
      />
    </FormScreen>
  );
}

export function HandOverForm(): ReactNode {
  const { childId } = useLocalSearchParams<{ childId?: string }>();
  const children = useChildren();
  const child = children.data?.find(({ id }) => id === childId);
  if (child) return <PinChoice child={child} />;
  return (
    <ModalScreen {...FRAME}>
      <Loaded query={children}>
        {() => (
          <EmptyView
            icon="happy-outline"
            ink="muted"
            title="This isn't one of your children"
            message="Choose a child in My list."
          />
        )}
      </Loaded>
    </ModalScreen>
  );
}
