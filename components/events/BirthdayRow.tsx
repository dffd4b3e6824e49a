import { readBirthday } from "@shared/input/date";
import { useState, type ReactNode } from "react";
import { FormSheet } from "@/components/ui/FormSheet";
import { LinkRow } from "@/components/ui/Rows";
import { TextField } from "@/components/ui/TextField";
import { useMe } from "@/context/session";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useChangeMe } from "@/hooks/resources/account";
import { dateAsTyped } from "@/lib/wording/dateWords";
import { ShareBirthdaySwitch } from "./ShareBirthdaySwitch";

function BirthdaySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { id, birthday, shareBirthday } = useMe();
  const changeMe = useChangeMe();
  const form = useTypedForm({
    readers: { birthday: readBirthday },
    initial: { birthday: dateAsTyped(birthday) },
    choices: { shareBirthday },
    record: {
      kind: "birthday",
      id,
      nameOf: () => "Your birthday",
      update: (_, changes) => changeMe.send(changes),
    },
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title="Your birthday" onClose={onClose}>
      <TextField
        label="Birthday"
        placeholder="14 March"
        hint="The year is optional."
        autoCorrect={false}
        enterKeyHint="done"
        autoFocus={!birthday}
        {...form.field("birthday")}
      />
      <ShareBirthdaySwitch title="Show it in my groups" form={form} />
    </FormSheet>
  );
}

/** One's own birthday, and the way to change it. */
export function BirthdayRow(): ReactNode {
  const { birthday, shareBirthday } = useMe();
  const [editing, setEditing] = useState(false);
  const stored = `${dateAsTyped(birthday)} · ${shareBirthday ? "Shown in your groups" : "Not shared"}`;
  return (
    <>
      <LinkRow
        icon="balloon-outline"
        title="Birthday"
        detail={birthday ? stored : "Enter it once for all your groups"}
        onPress={() => setEditing(true)}
      />
      {editing && <BirthdaySheet onClose={() => setEditing(false)} />}
    </>
  );
}
