import type { ReactNode } from "react";
import { TabScreen } from "@/components/ui/Screens";

export default function GroupsRoute(): ReactNode {
  return <TabScreen title="Groups" />;
}
