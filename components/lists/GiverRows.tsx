import type { GiverList } from "@shared/api";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PartnerSwitch } from "@/components/claims/PartnerSwitch";
import { useClaimActions } from "@/components/claims/useClaimActions";
import { usePartner } from "@/components/claims/usePartner";
import { AppText } from "@/components/ui/AppText";
import { Chips } from "@/components/ui/Chips";
import { column } from "@/components/ui/column";
import { EmptyView } from "@/components/ui/EmptyView";
import { SEARCH_FROM } from "@/components/ui/nameSearch";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Sheet } from "@/components/ui/Sheet";
import { quoted } from "@/components/wishes/quoted";
import { SPACE } from "@/constants/metrics";
import { useMyClaims } from "@/hooks/resources/claims";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { changePreferences, usePreferences } from "@/lib/session/preferences";
import { AboutText } from "./About";
import { ClaimStyleLine } from "./ClaimStyleLine";
import { FirstClaim } from "./FirstClaim";
import { GiftDetail } from "./GiftDetail";
import { GiftRow } from "./GiftRow";
import { giftsOf, isIdea, type Gift } from "./gifts";
import { doubleFinder } from "./likelyDoubles";
import { PastGifts } from "./PastGifts";
import { GIFT_FILTERS, useGiftFilter } from "./useGiftFilter";
import { usePriceControl } from "./usePriceControl";
import { WishScroller, type ListSurround } from "./WishScroller";

const NOTHING_UNDER = {
  available: (
    <EmptyView
      icon="checkmark-done"
      ink="success"
      title="Everything is claimed"
      message="You can still add an idea of your own."
    />
  ),
  mine: (
    <EmptyView
      icon="bag-outline"
      title="Nothing of yours here yet"
      message="Choose Available to see what is still free."
    />
  ),
};

interface GiverRowsProps extends ListSurround {
  list: GiverList;
  asParent?: boolean;
  besideFilters?: ReactNode;
}

/** Wishes and ideas with their claims, for a giver or for a parent. */
export function GiverRows(props: GiverRowsProps): ReactNode {
  const { list, asParent = false, besideFilters, header, empty, footer, ...surround } = props;
  const { owner } = list;
  const gifts = giftsOf(list);
  const doubleOf = doubleFinder(gifts).ofGift;
  const myClaims = new Map(useMyClaims().data?.map((held) => [held.item.id, held]));
  const [isUnfolded, setUnfolded] = useState(false);
  const given = gifts.filter(({ claim }) => claim?.given);
  const rest = gifts.filter(({ claim }) => !claim?.given);
  const filtered = useGiftFilter(isUnfolded ? [...rest, ...given] : rest);
  const { filter, chooseFilter } = filtered;
  const priced = usePriceControl(gifts, filtered);
  const actions = useClaimActions();
  const forOwner = (item: Gift) => ({ item, recipient: owner });
  const { partner, isOn } = usePartner(owner);
  const claimAs = (gift: Gift, anonymous: boolean): void =>
    actions.claim(forOwner(gift), {
      anonymous,
      joins: gift.claim !== null,
      partner: isOn ? partner : undefined,
    });
  const { claimAnonymously } = usePreferences();
  // One sheet for both steps, because iOS cannot present a second while the first closes.
  const [sheet, setSheet] = useState<{ giftId: string; step: "detail" | "firstClaim" } | null>(null);
  const opened = gifts.find(({ id }) => id === sheet?.giftId);
  const close = (): void => setSheet(null);
  if (sheet && !opened) close();

  function claim(gift: Gift): void {
    if (claimAnonymously !== undefined) claimAs(gift, claimAnonymously);
    else if (!refuseIfOffline()) setSheet({ giftId: gift.id, step: "firstClaim" });
  }

  function claimFirst(gift: Gift, anonymous: boolean): void {
    changePreferences({ claimAnonymously: anonymous });
    close();
    claimAs(gift, anonymous);
  }

  // A parent has tools of their own above a short list.
  const offersFilters = filter !== "all" || gifts.length >= (asParent ? SEARCH_FROM : 1);
  return (
    <>
      <WishScroller
        {...surround}
        rows={priced.rows}
        total={gifts.length}
        empty={
          priced.empty ||
          (gifts.length === 0 && filter === "all"
            ? empty
            : NOTHING_UNDER[filter === "mine" ? filter : "available"])
        }
        footer={
          <>
            <PastGifts
              owner={owner}
              givenCount={given.length}
              isUnfolded={isUnfolded}
              onUnfold={setUnfolded}
            />
            {footer}
          </>
        }
        besideSearch={priced.button}
        aboveRows={priced.summary}
        header={
          <>
            {header}
            {!asParent && <AboutText owner={owner} about={list.about} />}
            {offersFilters && (
              <View style={styles.filters}>
                <View style={column.yielding}>
                  <Chips label="Show" options={GIFT_FILTERS} value={filter} onChange={chooseFilter} />
                </View>
                {besideFilters}
              </View>
            )}
            {gifts.length > 0 && <ClaimStyleLine owner={owner} asParent={asParent} />}
            {gifts.length > 0 && <PartnerSwitch recipient={owner} />}
          </>
        }
        renderRow={(gift, previous) => (
          <View>
            {isIdea(gift) && !(previous && isIdea(previous)) && (
              <View style={styles.ideas}>
                <SectionHeading title="Ideas from givers" />
                <AppText kind="detail" ink="muted">
                  {`Hidden from ${owner.name}.`}
                </AppText>
              </View>
            )}
            <GiftRow
              gift={gift}
              mayBeDouble={doubleOf(gift) !== undefined}
              changed={gift.claim?.mine === true && myClaims.get(gift.id)?.changed === true}
              busy={actions.isBusy(gift.id)}
              onClaim={claim}
              onPurchased={(bought, purchased) => actions.setPurchased(forOwner(bought), purchased)}
              onOpen={({ id }) => setSheet({ giftId: id, step: "detail" })}
            />
          </View>
        )}
      />
      {priced.sheet}
      {opened && (
        <Sheet
          visible
          title={sheet?.step === "detail" ? opened.title : `Claim ${quoted(opened.title)}`}
          onClose={close}
        >
          {sheet?.step === "detail" ? (
            <GiftDetail
              gift={opened}
              double={doubleOf(opened)}
              held={myClaims.get(opened.id)}
              owner={owner}
              asParent={asParent}
              actions={actions}
              onClaim={claim}
              onClose={close}
            />
          ) : (
            <FirstClaim owner={owner} onChoose={(anonymous) => claimFirst(opened, anonymous)} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  ideas: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
