import type { Person } from "@shared/api";
import type { ReactNode } from "react";
import { InlineSwitch } from "@/components/ui/Rows";
import { changePreferences } from "@/lib/session/preferences";
import { usePartner } from "./usePartner";

/** Above a list, for someone who has named a partner. While it is on, Claim claims for both. */
export function PartnerSwitch({ recipient }: { recipient: Person }): ReactNode {
  const { partner, isOn } = usePartner(recipient);
  if (!partner) return null;
  return (
    <InlineSwitch
      title={`Give with ${partner.name}`}
      icon="people-outline"
      checked={isOn}
      onChange={(givesWithPartner) => changePreferences({ givesWithPartner })}
    />
  );
}
