import type { ReactNode } from "react";
import { InviteCard } from "@/components/groups/admin/InviteCard";
import { GroupPage } from "@/components/groups/GroupPage";

export default function InviteRoute(): ReactNode {
  return (
    <GroupPage title="Invite people" forAdmins>
      {(group) => <InviteCard group={group} />}
    </GroupPage>
  );
}
