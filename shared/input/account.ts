import { LIMITS } from "../limits";
import { HIDDEN, MARKS, WIDE_MARKS } from "./marks";
import { accept, reject, type Reader } from "./reading";
import { asOneLine, asPlainLine, characterCount } from "./text";

const ADDRESS = /^[^\s@<>(),;:"\\[\]]+@(?:[^\s@<>(),;:"\\[\]./]+\.)+[^\s@<>(),;:"\\[\]./]+$/;
// "Ann <ann@example.test>", or the address in round or square brackets or in quotes.
const IN_BRACKETS = /^[^<>]*<([^<>]+)>[.,;]?$|^[^@]*[(["]([^()[\]"]+)[)\]"][.,;]?$/;
// A dot at the start, doubled or before the @; ASCII punctuation after the @; any other punctuation or emoji.
const STRAY = new RegExp(`^\\.|\\.(?=[.@])|[!-,:-?^\`{-~](?!.*@)|[${WIDE_MARKS}][\\udc00-\\udfff]?`);
// Either a sentence goes on, as in "ann@example.test. Thanks", or a keyboard has split "example.co. uk".
const GOES_ON = /@[^\s.@]+(?:\.[^\s.@]+)+\. \S/;
// Turkish keyboards capitalise a first i as İ, whose lower case is i with an invisible extra dot.
const UNSEEN = new RegExp(`[${HIDDEN}]|i\\u0307`);

/**
 * One address in lower case, also from `Ann <ann@example.test>` or a `mailto:` link.
 * Accounts are stored under what this returns, so whatever matches `ADDRESS` must stay as it is.
 */
export const readEmail: Reader<string> = (typed) => {
  const text = asOneLine(typed.normalize("NFKC")).toLowerCase();
  if (!text) return reject("Enter your email address.");
  const [, angled, bracketed] = IN_BRACKETS.exec(text.slice(0, 4 * LIMITS.email)) ?? [];
  const address = (angled ?? bracketed ?? text)
    .replace(/^mailto:([^?]*).*/, "$1")
    .replace(/^(?:e-?mail|to|from): ?|[.,;]$/g, "")
    // Phone keyboards add a space after a full stop or a suggested word.
    .replace(/ ?([.@]) ?/g, "$1")
    .trim();
  return address.length <= LIMITS.email && ADDRESS.test(address)
    ? accept(address)
    : reject("Enter an email address, such as name@example.com.");
};

/** A new account's address must be one that mail reaches, and that its owner can type again. */
export const readNewEmail: Reader<string> = (typed) => {
  const address = readEmail(typed);
  if (!address.ok) return address;
  if (GOES_ON.test(asOneLine(typed.normalize("NFKC"))))
    return reject("The address has a space after a full stop. Remove the space, or the words after it.");
  if (UNSEEN.test(address.value))
    return reject("The address holds a hidden character. Type it again, in small letters.");
  const [stray] = STRAY.exec(address.value) ?? [];
  return stray ? reject(`The address has a stray ${stray} in it. Remove or retype it.`) : address;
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

// Six digits that stand alone, unlike the digits in a pasted mail's date, address or link.
const CODE_AMONG_WORDS = /(?:^|[\s:])["“'‘(*]?(\d{3}[ -]?\d{3})(?![\w@])/;
const BETWEEN_DIGITS = new RegExp(`[${MARKS}]`, "g");

/** The six digits from a sign-in mail, however they were spaced or whatever was copied with them. */
export const readSignInCode: Reader<string> = (typed) => {
  const text = asPlainLine(typed);
  const code = (CODE_AMONG_WORDS.exec(text)?.[1] ?? text).replace(BETWEEN_DIGITS, "");
  return /^\d{6}$/.test(code) ? accept(code) : reject("Enter the six digits from the email.");
};
