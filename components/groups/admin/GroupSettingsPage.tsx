import type { ReactNode } from "react";
import { GroupSettings } from "./GroupSettings";
import { GroupPage } from "../GroupPage";

export function GroupSettingsPage(): ReactNode {
  return (
    <GroupPage title="Group settings" forAdmins scroll={false}>
      {(group) => <GroupSettings group={group} />}
    </GroupPage>
  );
}
