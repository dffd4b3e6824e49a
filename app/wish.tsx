import type { ReactNode } from "react";
import { ModalScreen } from "@/components/ui/FormScreen";

export default function WishRoute(): ReactNode {
  return <ModalScreen title="Wish" />;
}
