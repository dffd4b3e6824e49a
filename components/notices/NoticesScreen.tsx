import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyView } from "@/components/ui/EmptyView";
import { Loaded } from "@/components/ui/Loaded";
import { LongList } from "@/components/ui/LongList";
import { PushedScreen } from "@/components/ui/Screens";
import { useNotices, type NoticeFeed } from "@/hooks/resources/notices";
import { useOlderPage, type OlderPage } from "@/hooks/ui/useOlderPage";
import { useToday } from "@/hooks/ui/useToday";
import { NoticeCard } from "./NoticeCard";
import { useNoticeVisit } from "./useNoticeVisit";

/** A notice counts as seen once this much of it has been in view. */
const SEEN_WHEN = { itemVisiblePercentThreshold: 50 };

const noNotices = (
  <EmptyView
    icon="notifications-outline"
    title="No notices yet"
    message="You'll hear here when something you claimed changes, and about news in your groups."
  />
);

interface NoticeCardsProps {
  feed: NoticeFeed;
  older: OlderPage | undefined;
}

function NoticeCards({ feed, older }: NoticeCardsProps): ReactNode {
  const today = useToday();
  const { rows, onShown } = useNoticeVisit(feed);
  return (
    <LongList
      data={rows}
      keyExtractor={({ notice }) => notice.id}
      viewabilityConfig={SEEN_WHEN}
      onViewableItemsChanged={({ viewableItems }) => onShown(viewableItems.map(({ index }) => index))}
      // A notice that arrives belongs in view, not above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <NoticeCard {...item} today={today} />}
      onEndReached={older?.fetch}
      ListFooterComponent={
        older && <ActionButton title="Show older" look="quiet" busy={older.isComing} onPress={older.fetch} />
      }
    />
  );
}

export function NoticesScreen(): ReactNode {
  const notices = useNotices();
  const older = useOlderPage(notices);
  const isEmpty = notices.data?.notices.length === 0;
  return (
    <PushedScreen title="Notices" scroll={isEmpty}>
      <Loaded query={notices}>
        {(feed) => (isEmpty ? noNotices : <NoticeCards feed={feed} older={older} />)}
      </Loaded>
    </PushedScreen>
  );
}
