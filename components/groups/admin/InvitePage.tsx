import type { ReactNode } from "react";
import { InviteCard } from "./InviteCard";
import { GroupPage } from "../GroupPage";

export function InvitePage(): ReactNode {
  return (
    <GroupPage title="Invite people" forAdmins>
      {(group) => <InviteCard group={group} />}
    </GroupPage>
  );
}
