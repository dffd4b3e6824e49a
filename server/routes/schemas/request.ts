/** The parts of request schemas. Their messages are shown to users as they are. */
import { NO_YEAR, readBirthday, readDate } from "@shared/input/date";
import type { Reader } from "@shared/input/reading";
import { readPersonName, readTitle } from "@shared/input/text";
import { LIMITS } from "@shared/limits";
import { z } from "zod";
import type { FieldsOf } from "./fields";

/** A text field that is read by the same code as in the app's forms. */
export const typed = <Value>(read: Reader<Value>, description: string): z.ZodType<Value, string> =>
  z
    .string({
      error: ({ input }) => {
        const empty = read("");
        return input == null && !empty.ok ? empty.message : "Must be text.";
      },
    })
    .describe(description)
    .transform((text, context) => {
      const reading = read(text);
      if (reading.ok) return reading.value;
      context.addIssue(reading.message);
      return z.NEVER;
    });

export const upTo = (limit: number): string => `Up to ${limit} characters.`;

const COUNT_RANGE = `Must be a whole number from 1 to ${LIMITS.quantity}.`;

export const anyId = z.guid("Must be an id.").toLowerCase();
export const ids = z.array(anyId, "Must be a list of ids.");
export const flag = z.boolean("Must be true or false.");
export const count = z.int(COUNT_RANGE).min(1, COUNT_RANGE).max(LIMITS.quantity, COUNT_RANGE);
export const personName = typed(readPersonName, upTo(LIMITS.personName));
export const title = typed(readTitle, upTo(LIMITS.title));
export const date = typed(readDate, "YYYY-MM-DD");
export const birthday = typed(
  readBirthday,
  `YYYY-MM-DD, at most a year ahead. A day and month alone are stored in the year ${NO_YEAR}.`,
);

export const oneOf = <const Values extends readonly string[]>(
  values: Values,
): z.ZodType<Values[number], Values[number]> => z.enum(values, `Must be one of: ${values.join(", ")}.`);

/** For queries, and for bodies that have no type in `shared/api`. */
export const fields = <Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> =>
  z.object(shape, "Send a JSON object.");

/** A body of a type in `shared/api`. */
export const body = <Shape>(shape: FieldsOf<Shape>): z.ZodType<Shape> => fields(shape) as z.ZodType<Shape>;

/** The same for an edit, which may leave any field out. */
export const partialBody = <Shape>(shape: FieldsOf<Shape>): z.ZodType<Partial<Shape>> =>
  fields(shape).partial() as z.ZodType<Partial<Shape>>;
