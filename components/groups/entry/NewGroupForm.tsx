import { readGroupName } from "@shared/input/text";
import type { ReactNode } from "react";
import { FormScreen } from "@/components/ui/FormScreen";
import { TextField } from "@/components/ui/TextField";
import { useTicks } from "@/components/ui/useTicks";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useChildren } from "@/hooks/resources/children";
import { useCreateGroup } from "@/hooks/resources/groups";
import { useEnterGroup } from "./useEnterGroup";
import { WhatTheySee } from "./WhatTheySee";

export function NewGroupForm(): ReactNode {
  const createGroup = useCreateGroup();
  const enterGroup = useEnterGroup();
  const childTicks = useTicks(useChildren().data);
  const form = useTypedForm({
    readers: { name: readGroupName },
    onSubmit: async ({ name }) => {
      const group = await createGroup.send({ name, childIds: childTicks.tickedIds });
      enterGroup(group.id);
    },
  });
  return (
    <FormScreen title="Create a group" form={form} submitTitle="Create group">
      <TextField
        label="Group name"
        placeholder="Family, Book club, Flat 4…"
        hint="You'll be its admin, with a code to invite the others."
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus
        {...form.field("name")}
      />
      <WhatTheySee childTicks={childTicks} />
    </FormScreen>
  );
}
