import type { ReactNode } from "react";
import { ModalScreen } from "@/components/ui/FormScreen";

export default function JoinRoute(): ReactNode {
  return <ModalScreen title="Join with code" />;
}
