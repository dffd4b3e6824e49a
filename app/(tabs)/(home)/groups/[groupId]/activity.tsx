import type { ReactNode } from "react";
import { PushedScreen } from "@/components/ui/Screens";

export default function ActivityRoute(): ReactNode {
  return <PushedScreen title="Activity" />;
}
