import { type Notice, type NoticeKind } from "@shared/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { listAddress } from "@/components/lists/addresses";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconDisc } from "@/components/ui/IconDisc";
import { Panel } from "@/components/ui/Panel";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { useIsLargeText } from "@/components/ui/screenSize";
import { Tag } from "@/components/ui/Tag";
import { SPACE } from "@/constants/metrics";
import type { Ink } from "@/constants/palette";
import { useMe } from "@/context/session";
import { usePeople } from "@/hooks/resources/people";
import { pastDayInWords } from "@/lib/wording/dateWords";
import { changeInWords } from "./changeWords";

type KindLook = { icon: IconName; ink: Ink };

const KIND_LOOKS: Partial<Record<NoticeKind, KindLook>> = {
  claimed_item_removed: { icon: "trash-outline", ink: "warning" },
  claimed_item_changed: { icon: "create-outline", ink: "warning" },
  claimed_item_received: { icon: "checkmark-done", ink: "success" },
  claimed_item_restored: { icon: "arrow-undo-outline", ink: "success" },
  claimed_item_wished_again: { icon: "gift-outline", ink: "success" },
  claimed_item_doubled: { icon: "copy-outline", ink: "warning" },
  claim_asked: { icon: "hand-right-outline", ink: "warning" },
  claim_added_you: { icon: "people-outline", ink: "accent" },
  claim_removed_you: { icon: "people-outline", ink: "warning" },
  claim_giver_joined: { icon: "people-outline", ink: "accent" },
  claim_giver_left: { icon: "people-outline", ink: "warning" },
  claim_purchased: { icon: "bag-check-outline", ink: "success" },
  claim_unpurchased: { icon: "people-outline", ink: "warning" },
  claim_released: { icon: "lock-closed-outline", ink: "warning" },
  member_joined: { icon: "person-add-outline", ink: "child" },
  child_added: { icon: "happy-outline", ink: "child" },
  child_has_account: { icon: "happy-outline", ink: "child" },
  item_added: { icon: "gift-outline", ink: "accent" },
  member_removed: { icon: "person-remove-outline", ink: "warning" },
  member_promoted: { icon: "shield-checkmark-outline", ink: "child" },
  member_demoted: { icon: "shield-outline", ink: "muted" },
  group_renamed: { icon: "pencil-outline", ink: "child" },
  group_deleted: { icon: "trash-outline", ink: "warning" },
  made_parent: { icon: "happy-outline", ink: "child" },
  nudged: { icon: "hand-right-outline", ink: "accent" },
} satisfies Record<NoticeKind, KindLook>;
/** For kinds that a newer server sends. */
const PLAIN_LOOK: KindLook = { icon: "notifications-outline", ink: "muted" };

/** A message about a claim is safe for a lock screen, so the gift and the person are added here. */
function giftInWords({ kind, itemTitle, recipientName }: Notice): string | null {
  return itemTitle && recipientName && kind !== "item_added"
    ? `${itemTitle}, for ${recipientName}`
    : itemTitle;
}

interface NoticeCardProps {
  notice: Notice;
  isNew: boolean;
  today: string;
}

export function NoticeCard({ notice, isNew, today }: NoticeCardProps): ReactNode {
  const me = useMe();
  const { message, listOwnerId } = notice;
  const { icon, ink } = KIND_LOOKS[notice.kind] ?? PLAIN_LOOK;
  const largeText = useIsLargeText();
  const people = usePeople().data;
  const wisher = notice.kind === "item_added" && people?.find(({ id }) => id === listOwnerId);
  const gift = giftInWords(notice);
  const changes = (notice.changes ?? []).map(changeInWords);
  const day = pastDayInWords(notice.createdAt, today);
  const link = listOwnerId
    ? {
        label: [isNew && "New:", message, gift && `${gift}.`, ...changes, day].filter(Boolean).join(" "),
        onPress: (): void =>
          listOwnerId === me.id
            ? router.navigate("/my-list")
            : router.push(notice.kind === "child_has_account" ? "/children" : listAddress(listOwnerId)),
      }
    : {};
  return (
    <Panel {...link} style={styles.card}>
      {wisher && !largeText ? (
        <View style={styles.disc}>
          <PersonAvatar person={wisher} size={40} />
        </View>
      ) : (
        <IconDisc icon={icon} ink={ink} style={styles.disc} />
      )}
      <View style={styles.words}>
        <AppText kind={isNew ? "strong" : "body"}>{message}</AppText>
        {gift ? <AppText kind="detail">{gift}</AppText> : null}
        {changes.map((change) => (
          <AppText key={change} kind="detail" ink="muted">
            {change}
          </AppText>
        ))}
        <View style={styles.foot}>
          {isNew && <Tag text="New" ink="accent" />}
          <AppText kind="detail" ink="muted">
            {day}
          </AppText>
        </View>
      </View>
      {listOwnerId ? <Icon name="chevron-forward" size={18} ink="muted" /> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    marginBottom: SPACE.sm,
    padding: SPACE.md,
  },
  disc: { alignSelf: "flex-start" },
  words: { flex: 1, gap: 2 },
  foot: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm },
});
