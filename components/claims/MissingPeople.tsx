import type { Person } from "@shared/api";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { openListFromClaims } from "@/components/lists/addresses";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { SPACE } from "@/constants/metrics";

const AT_FIRST = 4;
const EACH_TIME = 20;

/** Who still has nothing from the viewer, on one line that scrolls sideways. Each name opens that list. */
export function MissingPeople({ people }: { people: Person[] }): ReactNode {
  const [most, setMost] = useState(AT_FIRST);
  const more = people.length - most;
  const name = { look: "quiet", compact: true, style: styles.name } as const;
  return (
    <ScrollView horizontal contentContainerStyle={styles.line}>
      <AppText kind="detail" ink="muted">
        Nothing yet for
      </AppText>
      {people.slice(0, most).map((person) => (
        <ActionButton
          key={person.id}
          title={person.name}
          label={`Nothing yet for ${person.name}`}
          onPress={() => openListFromClaims(person.id)}
          {...name}
        />
      ))}
      {more > 0 && (
        <ActionButton
          title={`${more.toLocaleString("en")} more`}
          onPress={() => setMost(most + EACH_TIME)}
          {...name}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "center", paddingHorizontal: SPACE.md },
  name: { paddingHorizontal: 6 },
});
