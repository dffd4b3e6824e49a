import type { ReactNode } from "react";
import { ModalScreen } from "@/components/ui/FormScreen";

export default function EventRoute(): ReactNode {
  return <ModalScreen title="Event" />;
}
