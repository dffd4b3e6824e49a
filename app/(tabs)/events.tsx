import type { ReactNode } from "react";
import { TabScreen } from "@/components/ui/Screens";

export default function EventsRoute(): ReactNode {
  return <TabScreen title="Events" />;
}
