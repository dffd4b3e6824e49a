import type { OwnerList } from "@shared/api";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/Icon";
import { useIsLargeText } from "@/components/ui/screenSize";
import { openEditor } from "./addresses";
import { AudienceBadge } from "./AudienceBadge";
import { audienceMark } from "./listWords";
import { WishCard } from "./WishCard";
import { WishScroller, type ListSurround } from "./WishScroller";

/** A list as its owner sees it. Neither its type nor its rows have a place for a claim. */
export function OwnerRows({ list, ...surround }: ListSurround & { list: OwnerList }): ReactNode {
  const largeText = useIsLargeText();
  return (
    <WishScroller
      {...surround}
      rows={list.items}
      renderRow={(wish) => (
        <WishCard
          wish={wish}
          badges={audienceMark(wish) && <AudienceBadge audience={wish} />}
          state={audienceMark(wish)}
          press={{ onPress: () => openEditor({ ownerId: list.owner.id, itemId: wish.id }) }}
          mark={!largeText && <Icon name="chevron-forward" size={18} ink="muted" />}
        />
      )}
    />
  );
}
