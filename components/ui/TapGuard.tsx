import type { ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { guardLastTap, isGuarded, recordTap } from "@/lib/ui/tapGuard";
import { column } from "./column";

function takeIfGuarded({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): boolean {
  const guarded = isGuarded({ x, y });
  if (guarded) guardLastTap();
  else recordTap({ x, y });
  return guarded;
}

/** Is offered every touch before the app's controls, in sheets too, and keeps those on the guarded spot. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={column.fill} onStartShouldSetResponderCapture={takeIfGuarded}>
      {children}
    </View>
  );
}
