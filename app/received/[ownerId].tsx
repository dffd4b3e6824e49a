import type { ReactNode } from "react";
import { PushedScreen } from "@/components/ui/Screens";

export default function ReceivedRoute(): ReactNode {
  return <PushedScreen title="Received" />;
}
