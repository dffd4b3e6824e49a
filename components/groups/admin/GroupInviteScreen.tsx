import type { ReactNode } from "react";
import { AdminOnlyScreen } from "./AdminOnlyScreen";
import { InviteCard } from "./InviteCard";

export function GroupInviteScreen(): ReactNode {
  return <AdminOnlyScreen title="Invite people">{(group) => <InviteCard group={group} />}</AdminOnlyScreen>;
}
