/** How a selected value is read, whether the driver parsed it or it comes as text from `packedRows`. */
import type { Decoder } from "./selection";

export const AS_TEXT: Decoder<string> = { mapFromDriverValue: String };

export const AS_NUMBER: Decoder<number> = { mapFromDriverValue: Number };

export const AS_BOOLEAN: Decoder<boolean> = {
  mapFromDriverValue: (value) => value === true || value === "t",
};

export const AS_IDS: Decoder<string[]> = {
  mapFromDriverValue: (value: string | string[]) => {
    if (typeof value !== "string") return value;
    return value === "{}" ? [] : value.slice(1, -1).split(",");
  },
};

/** From `2027-12-24 18:30:00.5+00`, as the session settings make every connection print a time. */
export const AS_ISO_TIME: Decoder<string> = {
  mapFromDriverValue: (text: string) =>
    `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, "0")}Z`,
};
