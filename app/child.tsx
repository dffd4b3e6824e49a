import type { ReactNode } from "react";
import { ModalScreen } from "@/components/ui/FormScreen";

export default function ChildRoute(): ReactNode {
  return <ModalScreen title="Child" />;
}
