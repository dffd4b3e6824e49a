import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/metrics";
import { SWITCH_THUMB, type Ink } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Hairline, Panel } from "./Panel";
import { CheckMark } from "./RoundCheck";
import { useIsLargeText } from "./screenSize";
import { Tappable, type TappableProps } from "./Tappable";

interface RowContent {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of an icon, such as a `PersonAvatar`. */
  leading?: ReactNode;
  disabled?: boolean;
}

type RowShellProps = RowContent &
  Pick<TappableProps, "role" | "checked" | "onPress" | "children" | "aria-busy"> & { ink?: Ink };
type ToggleRowProps = RowContent & { checked: boolean; onChange: (checked: boolean) => void };

function RowShell({ title, detail, icon, leading, ink, children, ...rest }: RowShellProps): ReactNode {
  const largeText = useIsLargeText();
  return (
    <Tappable label={detail ? `${title}, ${detail}` : title} style={styles.row} {...rest}>
      {!largeText && leading}
      {icon && <IconDisc icon={icon} ink={ink ?? "accent"} size={36} style={styles.tile} />}
      <View style={styles.words}>
        <AppText kind="strong" ink={ink}>
          {title}
        </AppText>
        {detail ? (
          <AppText kind="detail" ink="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </Tappable>
  );
}

/** A row that leads somewhere, or with `chevron={false}` does something. */
export function LinkRow(
  props: RowContent & { onPress: () => void; destructive?: boolean; chevron?: boolean; busy?: boolean },
): ReactNode {
  const { destructive, chevron = !destructive, busy, onPress, ...rest } = props;
  const palette = usePalette();
  return (
    <RowShell
      ink={destructive ? "danger" : undefined}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={palette.muted} />}
      {chevron && !busy && <Icon name="chevron-forward" size={18} ink="muted" />}
    </RowShell>
  );
}

export function CheckRow({
  onChange,
  role = "checkbox",
  ...rest
}: ToggleRowProps & { role?: "checkbox" | "radio" }): ReactNode {
  return (
    <RowShell role={role} onPress={() => onChange(role === "radio" || !rest.checked)} {...rest}>
      <CheckMark checked={rest.checked} />
    </RowShell>
  );
}

function SwitchTrack({ checked }: { checked: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.track,
        checked && styles.trackOn,
        { backgroundColor: checked ? palette.fill : palette.outline },
      ]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

/** The whole row is the switch, which makes one large target and one stop for a screen reader. */
export function SwitchRow({ onChange, ...rest }: ToggleRowProps): ReactNode {
  return (
    <RowShell role="switch" onPress={() => onChange(!rest.checked)} {...rest}>
      <SwitchTrack checked={rest.checked} />
    </RowShell>
  );
}

/** A switch on one slim line, for above a list. */
export function InlineSwitch({
  title,
  icon,
  checked,
  onChange,
}: Pick<ToggleRowProps, "title" | "icon" | "checked" | "onChange">): ReactNode {
  return (
    <Tappable
      role="switch"
      label={title}
      checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.inline}
    >
      {icon && <Icon name={icon} size={18} ink="muted" />}
      <AppText kind="label" style={styles.words}>
        {title}
      </AppText>
      <SwitchTrack checked={checked} />
    </Tappable>
  );
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Panel flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  inline: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  tile: { borderRadius: 10 },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: RADIUS.round },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: SWITCH_THUMB },
});
