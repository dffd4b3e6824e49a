import { StyleSheet } from "react-native";
import { SPACE, WIDTH } from "@/constants/metrics";

export const column = StyleSheet.create({
  /** Centred, with gutters and a maximum width. */
  content: { width: "100%", maxWidth: WIDTH.content, alignSelf: "center", paddingHorizontal: SPACE.gutter },
  form: { width: "100%", maxWidth: WIDTH.form, alignSelf: "center", paddingHorizontal: SPACE.gutter },
  fill: { flex: 1 },
  /** In a row that wraps: a neighbour stays on its line while both fit, and otherwise moves beneath. */
  yielding: { flexGrow: 1, flexShrink: 1 },
});
