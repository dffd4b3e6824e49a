import type { ReactNode } from "react";
import { PushedScreen } from "@/components/ui/Screens";

export default function WishListRoute(): ReactNode {
  return <PushedScreen title="Wish list" />;
}
