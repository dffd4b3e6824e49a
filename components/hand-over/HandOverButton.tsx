import type { Child } from "@shared/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { column } from "@/components/ui/column";

export function HandOverButton({ child }: { child: Child }): ReactNode {
  return (
    <View style={column.content}>
      <ActionButton
        title={`Hand the phone to ${child.name}`}
        icon="happy-outline"
        look="quiet"
        compact
        style={styles.button}
        onPress={() => router.push({ pathname: "/hand-over", params: { childId: child.id } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", maxWidth: "100%", paddingHorizontal: 0 },
});
