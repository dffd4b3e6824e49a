import type { ReactNode } from "react";
import { PushedScreen } from "@/components/ui/Screens";

export default function ChildrenRoute(): ReactNode {
  return <PushedScreen title="Children" />;
}
