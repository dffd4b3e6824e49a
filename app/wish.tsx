import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { EditorParams } from "@/components/lists/addresses";
import { signedInScreen } from "@/components/shell/signedInScreen";
import { useMe } from "@/context/session";

const WishEditor = signedInScreen((screens) => screens.WishEditor);

export default function WishRoute(): ReactNode {
  const me = useMe();
  const { ownerId = me.id, itemId, kind } = useLocalSearchParams<Partial<EditorParams>>();
  return <WishEditor ownerId={ownerId} itemId={itemId} kind={kind === "idea" ? kind : undefined} />;
}
