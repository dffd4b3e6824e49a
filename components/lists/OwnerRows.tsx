import type { OwnerList } from "@shared/api";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/Icon";
import { useIsLargeText } from "@/components/ui/screenSize";
import { Tag } from "@/components/ui/Tag";
import { useNeedsName } from "@/hooks/resources/linkDetails";
import { openEditor } from "./addresses";
import { AudienceBadge } from "./AudienceBadge";
import { ADD_A_NAME, audienceMark } from "./listWords";
import { WishCard } from "./WishCard";
import { WishScroller, type ListSurround } from "./WishScroller";

function OwnerRow({ ownerId, wish }: { ownerId: string; wish: OwnerList["items"][number] }): ReactNode {
  const largeText = useIsLargeText();
  const needsName = useNeedsName(wish);
  const audience = audienceMark(wish);
  return (
    <WishCard
      wish={wish}
      badges={
        needsName ? (
          <Tag text={ADD_A_NAME} icon="alert-circle-outline" ink="warning" />
        ) : (
          audience && <AudienceBadge audience={wish} />
        )
      }
      state={[needsName && ADD_A_NAME, audience].filter(Boolean).join(", ")}
      press={{ onPress: () => openEditor({ ownerId, itemId: wish.id }) }}
      mark={!largeText && <Icon name="chevron-forward" size={18} ink="muted" />}
    />
  );
}

/** A list as its owner sees it. Neither its type nor its rows have a place for a claim. */
export function OwnerRows({ list, ...surround }: ListSurround & { list: OwnerList }): ReactNode {
  return (
    <WishScroller
      {...surround}
      rows={list.items}
      renderRow={(wish) => <OwnerRow ownerId={list.owner.id} wish={wish} />}
    />
  );
}
