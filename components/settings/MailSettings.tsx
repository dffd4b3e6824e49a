import { MAIL_KINDS, MAIL_SWITCHES, type MailKind, type Me } from "@shared/api";
import type { ReactNode } from "react";
import type { IconName } from "@/components/ui/Icon";
import { RowGroup, SwitchRow } from "@/components/ui/Rows";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useMe } from "@/context/session";
import { useChangeSettings, useHealth } from "@/hooks/resources/account";

const rowsFor = (me: Me): Record<MailKind, { icon: IconName; title: string; detail: string }> => ({
  reminders: {
    icon: "calendar-outline",
    title: "Reminders",
    detail: me.notifyEvents ? "If no phone app shows them" : "Needs Event reminders",
  },
  nudges: { icon: "hand-right-outline", title: "Nudges", detail: "Requests for more wishes" },
  claims: { icon: "gift-outline", title: "News of my claims", detail: "Names no gift or person" },
  digest: {
    icon: "mail-outline",
    title: "Daily digest",
    detail: me.notifyActivity ? "Group activity that you missed" : "Needs Group activity",
  },
});

/** Shown only to someone whom mail can reach. */
export function MailSettings(): ReactNode {
  const me = useMe();
  const { attempt: change } = useChangeSettings();
  if (!useHealth().data?.mail || !me.emailProven) return null;
  const rows = rowsFor(me);
  return (
    <>
      <SectionHeading title="Email" />
      <RowGroup>
        {MAIL_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            {...rows[kind]}
            checked={me[MAIL_SWITCHES[kind]]}
            onChange={(isOn) => change({ [MAIL_SWITCHES[kind]]: isOn })}
          />
        ))}
      </RowGroup>
    </>
  );
}
