import type { ReactNode } from "react";
import { AdminPage } from "./AdminPage";
import { GroupSettings } from "./GroupSettings";

export function GroupSettingsPage(): ReactNode {
  return (
    <AdminPage title="Group settings" scroll={false}>
      {(group) => <GroupSettings group={group} />}
    </AdminPage>
  );
}
