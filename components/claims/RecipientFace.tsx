import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openListFromClaims } from "@/components/lists/addresses";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { Tappable } from "@/components/ui/Tappable";
import { TARGET } from "@/constants/metrics";
import type { GiftRecipient } from "./giftLines";

/** Stands beside a person's first gift, and opens their list. */
export function RecipientFace({ person, hasList }: GiftRecipient): ReactNode {
  const avatar = <PersonAvatar person={person} size={32} />;
  if (!hasList)
    return (
      <View accessible role="img" aria-label={`For ${person.name}`} style={styles.face}>
        {avatar}
      </View>
    );
  return (
    <Tappable
      label={`Open ${person.name}'s list`}
      onPress={() => openListFromClaims(person.id)}
      style={styles.face}
    >
      {avatar}
    </Tappable>
  );
}

const styles = StyleSheet.create({ face: { width: TARGET, alignItems: "center", justifyContent: "center" } });
