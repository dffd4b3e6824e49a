import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { EditorParams } from "@/components/lists/addresses";
import { signedInScreen } from "@/components/shell/signedInScreen";
import { useHandedOverChildId, useSessionState } from "@/context/session";

const WishEditor = signedInScreen((screens) => screens.WishEditor);

export default function WishRoute(): ReactNode {
  const { me } = useSessionState();
  const childId = useHandedOverChildId();
  const { ownerId = me?.id, itemId, kind } = useLocalSearchParams<Partial<EditorParams>>();
  if (childId) return <WishEditor ownerId={childId} itemId={itemId} />;
  return (
    ownerId && <WishEditor ownerId={ownerId} itemId={itemId} kind={kind === "idea" ? kind : undefined} />
  );
}
