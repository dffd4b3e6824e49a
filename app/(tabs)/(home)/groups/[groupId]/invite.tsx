import type { ReactNode } from "react";
import { PushedScreen } from "@/components/ui/Screens";

export default function InviteRoute(): ReactNode {
  return <PushedScreen title="Invite" />;
}
