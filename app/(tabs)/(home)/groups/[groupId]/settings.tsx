import type { ReactNode } from "react";
import { GroupSettings } from "@/components/groups/admin/GroupSettings";
import { GroupPage } from "@/components/groups/GroupPage";

export default function GroupSettingsRoute(): ReactNode {
  return (
    <GroupPage title="Group settings" forAdmins scroll={false}>
      {(group) => <GroupSettings group={group} />}
    </GroupPage>
  );
}
