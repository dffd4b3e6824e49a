import { calendarDate } from "@shared/occurrences";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useWindowDimensions, type TextStyle } from "react-native";
import DateTimePicker from "react-native-ui-datepicker";
import { RADIUS, SPACE } from "@/constants/metrics";
import { MOST_SCALE, TYPE, type TypeStyle } from "@/constants/typography";
import { usePalette } from "@/context/appearance";
import { Icon } from "./Icon";
import { useIsNarrow } from "./screenSize";

interface MonthGridProps {
  date: string | undefined;
  onPick: (date: string) => void;
}

/** A default export, because it is loaded lazily. */
export default function MonthGrid({ date, onPick }: MonthGridProps): ReactNode {
  const palette = usePalette();
  const narrow = useIsNarrow();
  // The picker's texts take no limit, so their size is reduced by as much as the phone will overshoot.
  const shrink = Math.min(1, MOST_SCALE.frame / useWindowDimensions().fontScale);
  const lettering = (kind: TypeStyle, color: string): TextStyle => ({
    fontFamily: TYPE[kind].fontFamily,
    fontSize: TYPE[kind].fontSize * shrink,
    color,
  });
  const plain = lettering("body", palette.text);
  const strong = lettering("strong", palette.text);
  const chosen = { backgroundColor: palette.fill, borderRadius: RADIUS.control };
  const onChosen = lettering("strong", palette.onFill);
  const control = { padding: SPACE.md };
  return (
    <DateTimePicker
      mode="single"
      monthsFormat={narrow ? "short" : "full"}
      date={date ? parseISO(date) : undefined}
      onChange={({ date: picked }) => picked && onPick(calendarDate(new Date(picked.valueOf())))}
      components={{ IconPrev: <Icon name="chevron-back" />, IconNext: <Icon name="chevron-forward" /> }}
      styles={{
        day_label: plain,
        month_label: plain,
        year_label: plain,
        month_selector_label: strong,
        year_selector_label: strong,
        weekday_label: lettering("badge", palette.muted),
        button_prev: control,
        button_next: control,
        today: { borderWidth: 1, borderColor: palette.outline, borderRadius: RADIUS.control },
        selected: chosen,
        selected_month: chosen,
        selected_year: chosen,
        selected_label: onChosen,
        selected_month_label: onChosen,
        selected_year_label: onChosen,
      }}
    />
  );
}
