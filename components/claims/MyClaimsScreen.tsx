import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { ChipStrip } from "@/components/ui/ChipStrip";
import { EmptyView } from "@/components/ui/EmptyView";
import { Loaded } from "@/components/ui/Loaded";
import { ScreenBody } from "@/components/ui/ScreenBody";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useIsNarrow, useIsWide } from "@/components/ui/screenSize";
import { Spinner } from "@/components/ui/Spinner";
import { SPACE } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { useMyGifts } from "@/hooks/resources/claims";
import { useGroupEvents } from "@/hooks/resources/events";
import { usePeople } from "@/hooks/resources/people";
import { ClaimsOverview } from "./ClaimsOverview";
import { leftToBuyInWords } from "./claimWords";
import { entriesOf } from "./giftEntries";
import { GivenLines } from "./GivenLines";
import { ShoppingLines } from "./ShoppingLines";
import type { ClaimFilter } from "./shoppingList";

type Shown = ClaimFilter | "given";

const FILTERS: { value: Shown; label: string }[] = [
  { value: "all", label: "All" },
  { value: "claimed", label: "Claimed" },
  { value: "purchased", label: "Purchased" },
  { value: "given", label: "Given" },
];

const nothingClaimed = (
  <EmptyView
    icon="bag-check-outline"
    title="Nothing claimed yet."
    message="What you claim, in any group, becomes your shopping list."
  >
    <ActionButton title="Browse lists" onPress={() => router.navigate("/")} />
  </EmptyView>
);

export function MyClaimsScreen(): ReactNode {
  const claims = useMyGifts();
  const entries = claims.data ? entriesOf(claims.data) : [];
  const people = usePeople();
  const events = useGroupEvents();
  const [filter, setFilter] = useState<Shown>("all");
  // Events decide what stands where. Drawn before their first answer, the rows would move under a thumb.
  const orderKnown = [people, events].every(({ data, isFetched }) => data !== undefined || isFetched);
  const hasGifts = entries.length > 0 || claims.data?.hasGiven === true;
  const isEmpty = claims.data !== undefined && !hasGifts;
  const leftToBuy = hasGifts ? leftToBuyInWords(entries) : undefined;
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();

  function lines(): ReactNode {
    if (filter === "given") return <GivenLines />;
    return orderKnown ? <ShoppingLines key={filter} entries={entries} filter={filter} /> : <Spinner />;
  }

  return (
    <ScreenFrame title="My claims">
      <View style={styles.panes}>
        <View style={styles.gifts}>
          <ScreenHeader
            large
            title="My claims"
            // Beside the title where it fits, which leaves its line to the gifts.
            subtitle={isNarrow ? leftToBuy : undefined}
            actions={
              !isNarrow && (
                <AppText kind="detail" ink="muted">
                  {leftToBuy}
                </AppText>
              )
            }
          />
          <ScreenBody scroll={isEmpty}>
            <Loaded query={claims}>
              {() =>
                isEmpty ? (
                  nothingClaimed
                ) : (
                  <>
                    <View style={styles.filters}>
                      <ChipStrip label="Show" options={FILTERS} value={filter} onChange={setFilter} />
                    </View>
                    {lines()}
                  </>
                )
              }
            </Loaded>
          </ScreenBody>
        </View>
        {isWide && hasGifts && (
          <View style={[styles.overview, { borderColor: palette.hairline }]}>
            <ClaimsOverview entries={entries} />
          </View>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  gifts: { flex: 7 },
  overview: { flex: 5, borderLeftWidth: 1 },
  filters: { marginBottom: SPACE.sm },
});
