import type { ReactNode } from "react";
import { InviteCard } from "./InviteCard";
import { AdminPage } from "./AdminPage";

export function InvitePage(): ReactNode {
  return <AdminPage title="Invite people">{(group) => <InviteCard group={group} />}</AdminPage>;
}
