import type { ReactNode } from "react";
import { PushedScreen } from "@/components/ui/Screens";

export default function GroupRoute(): ReactNode {
  return <PushedScreen title="Group" />;
}
