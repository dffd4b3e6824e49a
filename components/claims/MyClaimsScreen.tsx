import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { ChipStrip } from "@/components/ui/ChipStrip";
import { EmptyView } from "@/components/ui/EmptyView";
import { Loaded } from "@/components/ui/Loaded";
import { TabScreen } from "@/components/ui/Screens";
import { Spinner } from "@/components/ui/Spinner";
import { SPACE } from "@/constants/metrics";
import { useMyGifts } from "@/hooks/resources/claims";
import { useGroupEvents } from "@/hooks/resources/events";
import { usePeople } from "@/hooks/resources/people";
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
    message="Claim a wish on someone's list and it lands here, as one shopping list for all your groups."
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

  function lines(): ReactNode {
    if (filter === "given") return <GivenLines />;
    return orderKnown ? <ShoppingLines key={filter} entries={entries} filter={filter} /> : <Spinner />;
  }

  return (
    <TabScreen title="My claims" subtitle={hasGifts ? leftToBuyInWords(entries) : undefined} scroll={isEmpty}>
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
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: SPACE.sm },
});
