import { StyleSheet } from "react-native";
import { SPACE, WIDTH } from "@/constants/metrics";

export const column = StyleSheet.create({
  /** Centred, with gutters and a maximum width. */
  content: { width: "100%", maxWidth: WIDTH.content, alignSelf: "center", paddingHorizontal: SPACE.gutter },
  form: { width: "100%", maxWidth: WIDTH.form, alignSelf: "center", paddingHorizontal: SPACE.gutter },
  // Without a least width, one long word pushes its neighbours off a browser's screen.
  fill: { flex: 1, minWidth: 0 },
});
