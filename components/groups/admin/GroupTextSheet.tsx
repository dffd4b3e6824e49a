import type { Group } from "@shared/api";
import { readGroupDescription, readGroupName } from "@shared/input/text";
import type { ReactNode } from "react";
import { FormSheet } from "@/components/ui/FormSheet";
import { TextField } from "@/components/ui/TextField";
import { quoted } from "@/components/wishes/quoted";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useEditGroup } from "@/hooks/resources/groups";

const SHEETS = {
  name: {
    title: "Rename the group",
    input: { label: "Group name", hint: "Everyone in the group sees the new name." },
  },
  description: {
    title: "Describe the group",
    input: {
      label: "Description",
      hint: "Everyone in the group sees it at the top.",
      placeholder: "Up to £20, bring it on the 17th",
      multiline: true,
    },
  },
};

export type GroupText = keyof typeof SHEETS;

interface GroupTextSheetProps {
  group: Group;
  text: GroupText;
  onClose: () => void;
}

/** Edits a group's name or its description. */
export function GroupTextSheet({ group, text, onClose }: GroupTextSheetProps): ReactNode {
  const editGroup = useEditGroup();
  const form = useTypedForm({
    readers: { name: readGroupName, description: readGroupDescription },
    initial: { name: group.name, description: group.description },
    record: {
      kind: `group ${text}`,
      id: group.id,
      nameOf: ({ name }) => `${text === "name" ? "The name" : "The description of"} ${quoted(name)}`,
      update: (groupId, changes) => editGroup.send({ groupId, ...changes }),
    },
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={SHEETS[text].title} onClose={onClose}>
      <TextField
        {...SHEETS[text].input}
        enterKeyHint={text === "name" ? "done" : undefined}
        autoFocus
        {...form.field(text)}
      />
    </FormSheet>
  );
}
