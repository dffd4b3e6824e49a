import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, use, useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { LIGHT, paletteFor, SWATCHES, type Palette } from "@/constants/palette";
import { useSessionState } from "./session";

const PaletteScope = createContext<Palette>(LIGHT);

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const { me } = useSessionState();
  // A newer server may know swatches that this build does not.
  const swatch = me && me.background in SWATCHES ? me.background : "default";
  const palette = paletteFor(scheme, swatch, me?.christmasMode ?? false);
  const [rootColour] = palette.page;

  useEffect(() => {
    void setBackgroundColorAsync(rootColour);
  }, [rootColour]);

  return <PaletteScope value={palette}>{children}</PaletteScope>;
}

export function usePalette(): Palette {
  return use(PaletteScope);
}
