import type { ReactNode } from "react";
import { RowGroup, SwitchRow } from "@/components/ui/Rows";

interface ShareBirthdaySwitchProps {
  title: string;
  form: {
    choices: { shareBirthday: boolean };
    choose: (changes: { shareBirthday: boolean }) => void;
  };
}

export function ShareBirthdaySwitch({ title, form }: ShareBirthdaySwitchProps): ReactNode {
  return (
    <RowGroup>
      <SwitchRow
        icon="balloon-outline"
        title={title}
        detail="The day and month, never the year"
        checked={form.choices.shareBirthday}
        onChange={(shareBirthday) => form.choose({ shareBirthday })}
      />
    </RowGroup>
  );
}
