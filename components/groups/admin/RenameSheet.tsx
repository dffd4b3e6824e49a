import type { Group } from "@shared/api";
import { readGroupName } from "@shared/input/text";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { quoted } from "@/components/wishes/quoted";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useRenameGroup } from "@/hooks/resources/groups";

export function RenameSheet({ group, onClose }: { group: Group; onClose: () => void }): ReactNode {
  const renameGroup = useRenameGroup();
  const form = useTypedForm({
    readers: { name: readGroupName },
    initial: { name: group.name },
    record: {
      kind: "group",
      id: group.id,
      nameOf: ({ name }) => `The name ${quoted(name)}`,
      update: (groupId, _, { name }) => renameGroup.send({ groupId, name }),
    },
    onDone: onClose,
  });
  return (
    <Sheet visible title="Rename the group" onClose={onClose}>
      <TextField
        label="Group name"
        hint="Everyone in the group sees the new name."
        enterKeyHint="done"
        autoFocus
        {...form.field("name")}
      />
      {form.failure !== null && <Callout ink="danger" text={form.failure} />}
      <ActionButton title="Save" busy={form.isBusy} onPress={form.submit} />
    </Sheet>
  );
}
