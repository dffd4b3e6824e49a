import type { ReactNode } from "react";
import { View } from "react-native";
import { column } from "@/components/ui/column";
import { InlineSwitch } from "@/components/ui/Rows";
import { changePreferences, usePreferences } from "@/lib/session/preferences";
import { dismissToast } from "@/lib/ui/toast";

/** Lets a parent hand over the phone. It stays outside the list, which may fail to load in its other view. */
export function SurprisesSwitch({ childId }: { childId: string }): ReactNode {
  const { surprisesHiddenFor = [] } = usePreferences();

  function setHidden(hidden: boolean): void {
    const others = surprisesHiddenFor.filter((id) => id !== childId);
    // It may name a gift that was just claimed.
    dismissToast();
    changePreferences({ surprisesHiddenFor: hidden ? [...others, childId] : others });
  }

  return (
    <View style={column.content}>
      <InlineSwitch
        title="Hide surprises"
        icon="eye-off-outline"
        checked={surprisesHiddenFor.includes(childId)}
        onChange={setHidden}
      />
    </View>
  );
}
