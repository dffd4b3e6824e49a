import { type ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { column } from "@/components/ui/column";
import { ScreenBody } from "@/components/ui/ScreenBody";
import { usePalette } from "@/context/appearance";

/** The frame of what is shown in place of the navigator, where `ScreenFrame` cannot be used. */
export function BareScreen({ children }: { children: ReactNode }): ReactNode {
  const [backgroundColor] = usePalette().page;
  return (
    <SafeAreaView role="main" style={[column.fill, { backgroundColor }]}>
      <ScreenBody>{children}</ScreenBody>
    </SafeAreaView>
  );
}
