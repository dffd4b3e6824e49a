import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { LIMITS } from "../limits";
import { HIDDEN, MARKS } from "./marks";
import { accept, reject, type Reader, type Reading } from "./reading";

// Control codes, and the marks that chat apps wrap around copied text. Joiners stay: emoji need them.
const INVISIBLE =
  /[\0-\b\x0e-\x1f\x7f-\x9f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const ONLY_BLANKS = new RegExp(`^[\\s${HIDDEN}]*$`);
const BEFORE_INITIAL = new RegExp(`^[${MARKS}]+`);
// A family emoji takes 11 code units. Endless stacked accents would otherwise count as one character.
const CODE_UNITS_PER_CHARACTER = 16;

/** Drops what cannot be seen or stored. */
const withoutInvisibles = (typed: string): string =>
  typed.replace(INVISIBLE, "").replace(SURROGATES, (found) => (found.length === 2 ? found : ""));

export const asOneLine = (typed: string): string => withoutInvisibles(typed).replace(/\s+/g, " ").trim();

/** For codes and dates: full-width forms, and the digits of Arabic and Persian keypads, become ASCII. */
export const asPlainLine = (typed: string): string =>
  asOneLine(typed.normalize("NFKC")).replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );

const asParagraphs = (typed: string): string =>
  withoutInvisibles(typed)
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, "\n")
    .trim();

/** Without case, accents or curled apostrophes, so that "zoe d'arcy" finds "Zoë D’Arcy". */
export const asSearchable = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[‘’]/g, "'")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

export const characterCount = (text: string): number => countGraphemes(text);

export const firstCharacters = (text: string, count: number): string =>
  [...splitGraphemes(text)].slice(0, count).join("");

/** Up to two characters for an avatar: SW for "Sam (work) 🌹". Only a name without letters gives an emoji. */
export function initialsOf(name: string): string {
  const text = asOneLine(name);
  const words = text.split(" ").map((word) => word.replace(BEFORE_INITIAL, ""));
  const [first = text, ...rest] = words.filter(Boolean);
  return (firstCharacters(first, 1) + firstCharacters(rest.pop() ?? "", 1)).toUpperCase();
}

function withinLimit(text: string, label: string, limit: number): Reading<string> {
  const fits =
    text.length <= limit ||
    (text.length <= limit * CODE_UNITS_PER_CHARACTER && characterCount(text) <= limit);
  return fits ? accept(text) : reject(`Keep the ${label} to ${limit} characters or fewer.`);
}

const required =
  (label: string, limit: number): Reader<string> =>
  (typed) => {
    const text = asOneLine(typed);
    return ONLY_BLANKS.test(text) ? reject(`Enter a ${label}.`) : withinLimit(text, label, limit);
  };

const optional =
  (label: string, limit: number, tidy: (typed: string) => string): Reader<string | null> =>
  (typed) => {
    const text = tidy(typed);
    return ONLY_BLANKS.test(text) ? accept(null) : withinLimit(text, label, limit);
  };

export const readPersonName = required("name", LIMITS.personName);
export const readGroupName = required("name", LIMITS.groupName);
export const readGroupDescription = optional("description", LIMITS.groupDescription, asParagraphs);
export const readTitle = required("title", LIMITS.title);
export const readNote = optional("note", LIMITS.note, asParagraphs);
export const readClaimNote = optional("note", LIMITS.claimNote, asOneLine);
export const readAbout = optional("text", LIMITS.about, asParagraphs);
export const readPrice = optional("price", LIMITS.priceText, (typed) =>
  // A no-break space inside a price is kept, so that it comes back as typed.
  asParagraphs(typed).replace(/[\n\t]+/g, " "),
);
