import { readLink } from "./input/link";
import { findLink } from "./input/link-search";

export interface TextPiece {
  text: string;
  /** Set where the piece is a web link. */
  link?: string;
}

const MOST_SHOWN = 40;

/** Without its scheme, and a long one as its host. */
function shortened(link: string): string {
  const address = link.replace(/^https?:\/\/(?:www\.)?/, "");
  return address.length <= MOST_SHOWN ? address : address.replace(/[/?#].*/, "/…");
}

function piecesOfLine(line: string): TextPiece[] {
  const found = findLink(line);
  if (!found || !readLink(found.link).ok) return line ? [{ text: line }] : [];
  const { before, link, after } = found;
  return [...piecesOfLine(before), { text: shortened(link), link }, ...piecesOfLine(after)];
}

/** A note's words and its links, in order. */
export const splitAtLinks = (text: string): TextPiece[] => text.split(/(\n)/).flatMap(piecesOfLine);
