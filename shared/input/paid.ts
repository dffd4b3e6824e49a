import { priceIn } from "../prices";
import { reject, type Reader } from "./reading";
import { readPrice } from "./text";

/** Unlike a wish's price, it is there only to be added up, so it must hold an amount. */
export const readPaid: Reader<string | null> = (typed) => {
  const reading = readPrice(typed);
  return reading.ok && reading.value !== null && !priceIn(reading.value)
    ? reject("Enter an amount, such as 24.50.")
    : reading;
};
