import { thumbnailOf } from "@shared/api";
import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { FieldGroup } from "@/components/ui/FieldGroup";
import { IconButton } from "@/components/ui/IconButton";
import { ServerPhoto } from "@/components/ui/ServerPhoto";
import { RADIUS, SPACE } from "@/constants/metrics";
import { choosePhoto } from "@/lib/device/photoPicker";
import type { WishChoices } from "./useWishForm";

interface PhotoFieldProps {
  savedPath: string | null;
  choice: WishChoices["photo"];
  onChange: (choice: WishChoices["photo"]) => void;
}

export function PhotoField({ savedPath, choice, onChange }: PhotoFieldProps): ReactNode {
  const [problem, setProblem] = useState<{ text: string; ink: "danger" | "muted" }>();
  const keptPath = choice === undefined ? savedPath : null;
  const hasPhoto = Boolean(choice ?? keptPath);

  async function pick(): Promise<void> {
    setProblem(undefined);
    const result = await choosePhoto();
    if (result.outcome === "picked") onChange(result.uri);
    if (result.outcome === "unreadable") setProblem({ text: result.message, ink: "danger" });
    if (result.outcome === "denied")
      setProblem({ text: `${result.message} Until then, you can save without one.`, ink: "muted" });
  }

  return (
    <FieldGroup label="Photo">
      <View style={styles.row}>
        {choice && (
          <Image source={{ uri: choice }} accessibilityLabel="Chosen photo" style={styles.preview} />
        )}
        {keptPath && (
          <ServerPhoto path={thumbnailOf(keptPath)} label="Current photo" style={styles.preview} />
        )}
        <ActionButton
          title={hasPhoto ? "Change" : "Add a photo"}
          label={hasPhoto ? "Change photo" : undefined}
          icon="image-outline"
          look="outline"
          compact
          onPress={() => void pick()}
        />
        {hasPhoto && (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            ink="muted"
            onPress={() => onChange(savedPath ? null : undefined)}
          />
        )}
      </View>
      {problem && <Callout {...problem} />}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.md },
  preview: { width: 72, height: 72, borderRadius: RADIUS.control },
});
