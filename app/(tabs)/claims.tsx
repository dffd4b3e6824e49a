import type { ReactNode } from "react";
import { TabScreen } from "@/components/ui/Screens";

export default function MyClaimsRoute(): ReactNode {
  return <TabScreen title="My claims" />;
}
