import type { ReactNode } from "react";
import { TabScreen } from "@/components/ui/Screens";

export default function MyListRoute(): ReactNode {
  return <TabScreen title="My list" />;
}
