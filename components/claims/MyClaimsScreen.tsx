import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChipStrip } from "@/components/lists/ChipStrip";
import { ActionButton } from "@/components/ui/ActionButton";
import { Blank } from "@/components/ui/Blank";
import { Loaded } from "@/components/ui/Loaded";
import { TabScreen } from "@/components/ui/Screens";
import { Spinner } from "@/components/ui/Spinner";
import { SPACE } from "@/constants/metrics";
import { useMyClaims } from "@/hooks/claims";
import { useOccasions } from "@/hooks/events";
import { usePeople } from "@/hooks/people";
import { leftToBuyInWords } from "./claimWords";
import { ShoppingLines } from "./ShoppingLines";
import type { ClaimFilter } from "./shoppingList";

const FILTERS: { value: ClaimFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "claimed", label: "Claimed" },
  { value: "purchased", label: "Purchased" },
  { value: "given", label: "Given" },
];

const nothingClaimed = (
  <Blank
    icon="bag-check-outline"
    title="Nothing claimed yet."
    message="Claim a wish on someone's list and it lands here, as one shopping list for all your groups."
  >
    <ActionButton title="Browse lists" onPress={() => router.navigate("/")} />
  </Blank>
);

export function MyClaimsScreen(): ReactNode {
  const claims = useMyClaims();
  const people = usePeople();
  const occasions = useOccasions();
  const [filter, setFilter] = useState<ClaimFilter>("all");
  // Events decide the order of people. Drawn before their first answer, the rows would move under a thumb.
  const orderKnown = [people, occasions].every(({ data, isFetched }) => data !== undefined || isFetched);

  return (
    <TabScreen
      title="My claims"
      subtitle={claims.data?.length ? leftToBuyInWords(claims.data) : undefined}
      scroll={claims.data?.length === 0}
    >
      <Loaded query={claims}>
        {(rows) =>
          rows.length === 0 ? (
            nothingClaimed
          ) : (
            <>
              <View style={styles.filters}>
                <ChipStrip
                  label="Show"
                  options={FILTERS}
                  value={filter}
                  onChange={(value) => setFilter(value as ClaimFilter)}
                />
              </View>
              {orderKnown ? <ShoppingLines key={filter} claims={rows} filter={filter} /> : <Spinner />}
            </>
          )
        }
      </Loaded>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ filters: { marginBottom: SPACE.sm } });
