import type { ReactNode } from "react";
import { ModalScreen } from "@/components/ui/FormScreen";

export default function InviteLinkRoute(): ReactNode {
  return <ModalScreen title="Join a group" />;
}
