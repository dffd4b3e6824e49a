// Character classes for the readers. They are ranges, since Babel would expand `\p{…}` into kilobytes.

/** Fillers, joiners and selectors: part of some scripts and emoji, but nothing by themselves. */
export const HIDDEN =
  "\\u034f\\u061c\\u115f\\u1160\\u180e\\u200c\\u200d\\u2061-\\u2064\\u2800\\u3164\\ufe00-\\ufe0f\\uffa0";

/** Arrows, dingbats and the first halves of emoji. */
export const PICTURES = "\\u203c\\u2049\\u2190-\\u2bff\\ud83c-\\ud83e";

/** Punctuation and symbols beyond ASCII. */
export const WIDE_MARKS = `\\u00a1-\\u00bf\\u060c\\u061b\\u061f\\u0964\\u2010-\\u205e\\u3001-\\u3003\\u3008-\\u301f\\uff01-\\uff0f\\uff1a-\\uff1f${PICTURES}`;

/** Whatever is no letter or digit, in any script. */
export const MARKS = `\\s!-/:-@[-\`{-~${WIDE_MARKS}\\udc00-\\udfff${HIDDEN}`;
