import { readDate } from "@shared/input/date";
import { lazy, Suspense, useState, type ReactNode } from "react";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { dateAsTyped } from "@/lib/wording/dateWords";
import { IconButton } from "./IconButton";
import { Sheet } from "./Sheet";
import { Spinner } from "./Spinner";
import { TextField, type TextFieldProps } from "./TextField";

const MonthGrid = lazy(() => import("./MonthGrid"));

type CalendarFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

/** A date that is typed or picked. Its form reads it with a reader of `shared/input/date`. */
export function CalendarField(props: CalendarFieldProps): ReactNode {
  const [picking, setPicking] = useState(false);
  const typed = readDate(props.value);
  return (
    <>
      <TextField
        placeholder="25 Dec 2027"
        autoCorrect={false}
        trailing={
          // On the web the calendar is downloaded on first use, so it needs a connection.
          <IconButton
            icon="calendar-outline"
            label="Open the calendar"
            ink="accent"
            onPress={() => setPicking(!refuseIfOffline())}
          />
        }
        {...props}
      />
      <Sheet visible={picking} title={props.label} onClose={() => setPicking(false)}>
        <Suspense fallback={<Spinner />}>
          <MonthGrid
            date={typed.ok ? typed.value : undefined}
            onPick={(date) => {
              props.onChangeText(dateAsTyped(date));
              setPicking(false);
            }}
          />
        </Suspense>
      </Sheet>
    </>
  );
}
