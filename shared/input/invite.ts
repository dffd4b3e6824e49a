import { MARKS } from "./marks";
import { accept, reject, type Reader } from "./reading";
import { asPlainLine } from "./text";

/** No O, I, 0 or 1, which are easy to confuse. */
export const INVITE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
export const INVITE_LENGTH = 8;

const SEPARATORS = new RegExp(`[${MARKS}]`, "g");
const CODE = /^[A-Z0-9]{8}$/;
const HALF = `[${INVITE_ALPHABET}]{4}`;
const HALVES = `(${HALF}(?: ?[-–] ?| )?${HALF})(?![A-Za-z0-9])`;

/** Where a code may be in a message, the surest first: two short words such as "they sent" also spell one. */
const CODE_PATTERNS = [
  // Mail filters wrap a link in their own, with its slashes escaped.
  /(?:\/|%2F)join(?:\/|%2F)([a-z0-9]{8})(?![a-z0-9])/gi,
  // After "code:", or the "app:" of our own invitation.
  new RegExp(`\\b(?:code|app): ?[*_"“'‘]?${HALVES}`, "gi"),
  // In capitals.
  new RegExp(`\\b${HALVES}`, "g"),
  // One word with a digit in it.
  new RegExp(`\\b(?=[a-z]{0,7}\\d)(${HALF}${HALF})\\b`, "gi"),
  // After "code" or "code is".
  new RegExp(`\\bcode(?: is:?)? [*_"“'‘]?${HALVES}`, "gi"),
];

const compact = (text: string): string => text.replace(SEPARATORS, "").toUpperCase();

function codeInMessage(text: string): string | undefined {
  for (const pattern of CODE_PATTERNS) {
    const [code, other] = new Set([...text.matchAll(pattern)].map(([, found = ""]) => compact(found)));
    if (code && !other) return code;
  }
  return undefined;
}

/** Reads a code in any case and spacing, or finds it in a pasted link or invitation. */
export const readInviteCode: Reader<string> = (typed) => {
  const text = asPlainLine(typed);
  const code = codeInMessage(text) ?? compact(text);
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
