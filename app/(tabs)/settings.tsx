import { router } from "expo-router";
import type { ReactNode } from "react";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { TabScreen } from "@/components/ui/Screens";
import { useMe } from "@/context/session";
import { signOutHere } from "@/hooks/account";

export default function SettingsRoute(): ReactNode {
  const me = useMe();
  return (
    <TabScreen title="Settings" subtitle={me.email}>
      <RowGroup>
        <LinkRow
          icon="key-outline"
          title={me.hasPassword ? "Change password" : "Set a password"}
          onPress={() => router.push("/password")}
        />
        <LinkRow icon="log-out-outline" title="Sign out" chevron={false} onPress={() => void signOutHere()} />
      </RowGroup>
    </TabScreen>
  );
}
