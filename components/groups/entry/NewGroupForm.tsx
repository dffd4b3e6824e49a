import { readGroupName } from "@shared/input/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormScreen } from "@/components/ui/FormScreen";
import { TextField } from "@/components/ui/TextField";
import { quoted } from "@/components/wishes/quoted";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useCreateGroup, useRenameGroup } from "@/hooks/resources/groups";
import { useChildTicks } from "./useChildTicks";
import { useEnterGroup } from "./useEnterGroup";
import { WhatTheySee } from "./WhatTheySee";

export function NewGroupForm(): ReactNode {
  const createGroup = useCreateGroup();
  const renameGroup = useRenameGroup();
  const enterGroup = useEnterGroup();
  const { ticks, childIdsIn, amend } = useChildTicks();
  const form = useTypedForm({
    readers: { name: readGroupName },
    choices: ticks,
    record: {
      kind: "group",
      nameOf: ({ name }) => quoted(name),
      reopen: () => router.push("/new-group"),
      create: (values, key) => createGroup.send({ name: values.name, childIds: childIdsIn(values) }, key),
      update: async (groupId, changes) => {
        await amend(groupId, changes);
        if (changes.name) await renameGroup.send({ groupId, name: changes.name });
      },
    },
    onDone: enterGroup,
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
      <WhatTheySee form={form} />
    </FormScreen>
  );
}
