/**
 * A spreadsheet runs a cell that starts with = + - or @, unless an apostrophe comes first. One that expects
 * semicolons also starts a cell after a semicolon, a tab or a line break inside ours.
 */
const CELL_START = "(^|[;\\t\\n])";
// Apostrophes that were typed count too, so that taking one off again gives back the same text.
const FORMULA = `(?=['" ]*[=+\\-@＝＋－＠])`;
const BEFORE_FORMULA = new RegExp(CELL_START + FORMULA, "g");
const GUARDED_FORMULA = new RegExp(`${CELL_START}'${FORMULA}`, "g");

export const guardFormulas = (text: string): string => text.replace(BEFORE_FORMULA, "$1'");
export const unguardFormulas = (cell: string): string => cell.replace(GUARDED_FORMULA, "$1");
