import { LIMITS } from "../limits";
import { accept, reject, type Reader } from "./reading";
import { asPlainLine } from "./text";

export const ANY_NUMBER = "Any number";

/** "How many" as typed. Nothing is one, and null is any number. */
export const readQuantity: Reader<number | null> = (typed) => {
  const text = asPlainLine(typed);
  if (text === "") return accept(1);
  if (/^any( number)?$/i.test(text)) return accept(null);
  const quantity = Number(/^[x×]? ?(\d+) ?[x×]?$/i.exec(text)?.[1]);
  return quantity >= 1 && quantity <= LIMITS.quantity
    ? accept(quantity)
    : reject(`Enter a number from 1 to ${LIMITS.quantity}, or choose Any.`);
};

export function quantityAsTyped(quantity: number | null): string {
  if (quantity === null) return ANY_NUMBER;
  return quantity === 1 ? "" : String(quantity);
}
