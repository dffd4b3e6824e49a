import type { ReactNode } from "react";
import { PushedScreen } from "@/components/ui/Screens";

export default function NoticesRoute(): ReactNode {
  return <PushedScreen title="Notices" />;
}
