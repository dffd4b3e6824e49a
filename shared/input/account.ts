import { LIMITS } from "../limits";
import { accept, reject, type Reader } from "./reading";
import { asOneLine, characterCount } from "./text";

const ADDRESS = /^[^\s@<>(),;:"\\[\]]+@(?:[^\s@<>(),;:"\\[\]./]+\.)+[^\s@<>(),;:"\\[\]./]+$/;

/** One address in lower case, also from `Ann <ann@example.test>` or a `mailto:` link. */
export const readEmail: Reader<string> = (typed) => {
  const text = asOneLine(typed.normalize("NFKC")).toLowerCase();
  if (!text) return reject("Enter your email address.");
  const address = (/^[^<>]*<([^<>]+)>$/.exec(text)?.[1] ?? text)
    .replace(/^mailto:|[.,;]$/g, "")
    // Phone keyboards add a space after a full stop or a suggested word.
    .replace(/ ?([.@]) ?/g, "$1")
    .trim();
  return address.length <= LIMITS.email && ADDRESS.test(address)
    ? accept(address)
    : reject("Enter an email address, such as name@example.com.");
};

/** Keyboards differ in how they compose an accent, so both forms are one password. */
export const readPassword: Reader<string> = (typed) =>
  typed ? accept(typed.normalize("NFC")) : reject("Enter your password.");

export const readNewPassword: Reader<string> = (typed) => {
  const length = characterCount(typed);
  if (length < LIMITS.passwordMin) return reject(`Use at least ${LIMITS.passwordMin} characters.`);
  if (length > LIMITS.passwordMax) return reject(`Use at most ${LIMITS.passwordMax} characters.`);
  return readPassword(typed);
};

/** The six digits from a sign-in mail, however they were spaced or whatever was copied with them. */
export const readSignInCode: Reader<string> = (typed) => {
  const text = asOneLine(typed.normalize("NFKC")).replace(/(\d)[ -](?=\d)/g, "$1");
  const code = /(?:^|\D)(\d{6})(?!\d)/.exec(text)?.[1];
  return code ? accept(code) : reject("Enter the six digits from the email.");
};
