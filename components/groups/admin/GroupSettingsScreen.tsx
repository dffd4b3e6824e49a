import type { ReactNode } from "react";
import { AdminOnlyScreen } from "./AdminOnlyScreen";
import { GroupSettings } from "./GroupSettings";

export function GroupSettingsScreen(): ReactNode {
  return (
    <AdminOnlyScreen title="Group settings" scroll={false}>
      {(group) => <GroupSettings group={group} />}
    </AdminOnlyScreen>
  );
}
