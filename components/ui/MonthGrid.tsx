import { calendarDate } from "@shared/occurrences";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import DateTimePicker from "react-native-ui-datepicker";
import { RADIUS, SPACE } from "@/constants/metrics";
import { TYPE } from "@/constants/typography";
import { usePalette } from "@/context/appearance";
import { Glyph } from "./Glyph";

interface MonthGridProps {
  date: string | undefined;
  onPick: (date: string) => void;
}

/** A default export, because it is loaded lazily. */
export default function MonthGrid({ date, onPick }: MonthGridProps): ReactNode {
  const palette = usePalette();
  const plain = { ...TYPE.body, color: palette.text };
  const strong = { ...TYPE.strong, color: palette.text };
  const chosen = { backgroundColor: palette.fill, borderRadius: RADIUS.control };
  const onChosen = { ...TYPE.strong, color: palette.onFill };
  const control = { padding: SPACE.md };
  return (
    <DateTimePicker
      mode="single"
      date={date ? parseISO(date) : undefined}
      onChange={({ date: picked }) => picked && onPick(calendarDate(new Date(picked.valueOf())))}
      components={{ IconPrev: <Glyph name="chevron-back" />, IconNext: <Glyph name="chevron-forward" /> }}
      styles={{
        day_label: plain,
        month_label: plain,
        year_label: plain,
        month_selector_label: strong,
        year_selector_label: strong,
        weekday_label: { ...TYPE.badge, color: palette.muted },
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
