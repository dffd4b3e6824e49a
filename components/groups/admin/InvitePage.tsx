import type { ReactNode } from "react";
import { AdminPage } from "./AdminPage";
import { InviteCard } from "./InviteCard";

export function InvitePage(): ReactNode {
  return <AdminPage title="Invite people">{(group) => <InviteCard group={group} />}</AdminPage>;
}
