import { accept, reject, type Reader } from "./reading";
import { asPlainLine } from "./text";

export const PIN_FORM = "4 to 8 digits";

export const readPin: Reader<string> = (typed) => {
  const pin = asPlainLine(typed).replaceAll(" ", "");
  return /^\d{4,8}$/.test(pin) ? accept(pin) : reject(`Enter a PIN of ${PIN_FORM}.`);
};
