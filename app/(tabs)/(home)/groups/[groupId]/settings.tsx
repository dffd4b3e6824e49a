import type { ReactNode } from "react";
import { PushedScreen } from "@/components/ui/Screens";

export default function GroupSettingsRoute(): ReactNode {
  return <PushedScreen title="Group settings" />;
}
