import type { ReactNode } from "react";
import { GroupSettings } from "./GroupSettings";
import { AdminPage } from "./AdminPage";

export function GroupSettingsPage(): ReactNode {
  return (
    <AdminPage title="Group settings" scroll={false}>
      {(group) => <GroupSettings group={group} />}
    </AdminPage>
  );
}
