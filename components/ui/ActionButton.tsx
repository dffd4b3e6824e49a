import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { SPACE } from "@/constants/metrics";
import type { Ink, Palette } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

type ButtonLook = "filled" | "tinted" | "outline" | "quiet" | "neutral" | "destructive" | "quietDestructive";

interface ActionButtonProps {
  title: string;
  /** For screen readers, when the title alone is unclear: "Claim Blue mug". */
  label?: string;
  onPress: () => void;
  look?: ButtonLook;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const buttonLooks = (palette: Palette): Record<ButtonLook, { ink: Ink | "onFill"; box?: ViewStyle }> => ({
  filled: { ink: "onFill", box: { backgroundColor: palette.fill } },
  tinted: { ink: "accent", box: { backgroundColor: palette.tint.accent } },
  outline: { ink: "accent", box: { borderWidth: 1.5, borderColor: palette.fill } },
  quiet: { ink: "accent" },
  neutral: { ink: "text" },
  destructive: { ink: "onFill", box: { backgroundColor: palette.danger } },
  quietDestructive: { ink: "danger" },
});

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { title, label = title, onPress, look = "filled", icon, compact, busy, disabled, style } = props;
  const palette = usePalette();
  const { ink, box } = buttonLooks(palette)[look];
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled}
      // Not disabled while busy, which would drop the keyboard's focus.
      onPress={() => !busy && onPress()}
      style={[styles.button, compact ? styles.compact : styles.regular, box, style]}
    >
      {icon && (
        <Icon name={icon} size={compact ? 18 : 20} ink={ink} color={busy ? "transparent" : undefined} />
      )}
      <AppText
        kind={compact ? "label" : "strong"}
        ink={ink}
        centered
        style={[styles.title, busy && styles.unseen]}
      >
        {title}
      </AppText>
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} style={StyleSheet.absoluteFill} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6, maxWidth: "100%" },
  regular: { minHeight: 50, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  compact: { paddingHorizontal: 14, paddingVertical: SPACE.xs },
  title: { flexShrink: 1 },
  unseen: { opacity: 0 },
});
