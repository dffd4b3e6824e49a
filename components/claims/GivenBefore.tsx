import type { Person } from "@shared/api";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Loaded } from "@/components/ui/Loaded";
import { Sheet } from "@/components/ui/Sheet";
import { useGivenGifts } from "@/hooks/resources/gifts";
import { moneyInWords } from "@/lib/wording/money";
import { entriesOf, type GiftEntry } from "./giftEntries";
import { latestFirst, yearOf } from "./givenHistory";

const whenAndWhat = (entry: GiftEntry): string =>
  [[entry.occasion?.title, yearOf(entry)].join(" ").trim(), entry.cost && moneyInWords(entry.cost)]
    .filter(Boolean)
    .join(" · ");

/** What the viewer gave one person, for while they choose the next gift. */
export function GivenBefore({ person, onClose }: { person: Person; onClose: () => void }): ReactNode {
  const given = useGivenGifts(person.id);
  const entries = given.data ? latestFirst(entriesOf(given.data)) : [];
  return (
    <Sheet visible title={`What you gave ${person.name}`} onClose={onClose}>
      <Loaded query={given}>
        {() =>
          entries.length === 0 ? (
            <AppText ink="muted">Nothing yet.</AppText>
          ) : (
            entries.map((entry) => (
              <View key={entry.key}>
                <AppText kind="strong">{entry.title}</AppText>
                <AppText kind="detail" ink="muted">
                  {whenAndWhat(entry)}
                </AppText>
              </View>
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}
