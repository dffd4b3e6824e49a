import { accept, reject, type Reader } from "./reading";
import { asOneLine } from "./text";

/** No O, I, 0 or 1, which are easy to confuse. */
export const INVITE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
export const INVITE_LENGTH = 8;

const SEPARATORS = /[\s.,!"'“”‘’*_`‐-―-]/g;
const CODE = /^[A-Z0-9]{8}$/;
const IN_LINK = /\/join\/([a-z0-9]{8})(?![a-z0-9])/i;
const AFTER_LABEL = /\bcode(?: is:?|:)? [*"“'‘]?([a-hj-np-z2-9]{4}[ -]?[a-hj-np-z2-9]{4})(?![a-z0-9])/i;
const IN_CAPITALS = /\b[A-HJ-NP-Z2-9]{4}[ -]?[A-HJ-NP-Z2-9]{4}\b/g;

const compact = (text: string): string => text.replace(SEPARATORS, "").toUpperCase();

function codeInMessage(text: string): string | undefined {
  const capitals = text.match(IN_CAPITALS);
  return (
    IN_LINK.exec(text)?.[1] ??
    AFTER_LABEL.exec(text)?.[1] ??
    (capitals?.length === 1 ? capitals[0] : undefined)
  );
}

/** Reads a code in any case and spacing, or finds it in a pasted link or invitation. */
export const readInviteCode: Reader<string> = (typed) => {
  const text = asOneLine(typed.normalize("NFKC"));
  const code = compact(codeInMessage(text) ?? text);
  return CODE.test(code) ? accept(code) : reject(`An invite code has ${INVITE_LENGTH} letters and digits.`);
};

/** What the Join field shows while someone types: the code alone, in capitals, without spaces. */
export function tidyInviteCode(typed: string): string {
  const reading = readInviteCode(typed);
  return reading.ok ? reading.value : compact(typed);
}

/** `ABCD 2345`: easier to read aloud. */
export const spacedInviteCode = (code: string): string => `${code.slice(0, 4)} ${code.slice(4)}`;

export const invitePath = (code: string): string => `/join/${code}`;

export const invitationText = (groupName: string, code: string, link: string): string =>
  `Join ${groupName} on Gift List: ${link}\nOr enter this code in the app: ${spacedInviteCode(code)}`;
