import { readGroupName } from "@shared/input/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FormScreen } from "@/components/ui/FormScreen";
import { TextField } from "@/components/ui/TextField";
import { quoted } from "@/components/wishes/quoted";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useCreateGroup, useEditGroup } from "@/hooks/resources/groups";
import { useEnterGroup } from "./useEnterGroup";
import { useEntryChoices } from "./useEntryChoices";
import { WhatTheySee } from "./WhatTheySee";

export function NewGroupForm(): ReactNode {
  const createGroup = useCreateGroup();
  const editGroup = useEditGroup();
  const enterGroup = useEnterGroup();
  const { choices, requestOf, amend } = useEntryChoices();
  const form = useTypedForm({
    readers: { name: readGroupName },
    choices,
    record: {
      kind: "group",
      nameOf: ({ name }) => quoted(name),
      reopen: () => router.push("/new-group"),
      create: (values, key) => createGroup.send({ name: values.name, ...requestOf(values) }, key),
      update: async (groupId, changes) => {
        await amend(groupId, changes);
        if (changes.name) await editGroup.send({ groupId, name: changes.name });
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
