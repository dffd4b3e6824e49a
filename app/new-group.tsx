import type { ReactNode } from "react";
import { ModalScreen } from "@/components/ui/FormScreen";

export default function NewGroupRoute(): ReactNode {
  return <ModalScreen title="Create a group" />;
}
