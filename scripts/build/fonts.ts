// The web app's fonts. A browser downloads only the parts that the text on screen needs, and paints without waiting.
import { createHash } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { FONT } from "../../constants/fontFamilies";

/** First and last code points. Where parts overlap, the later one is used. Other scripts get the browser's font. */
export const INTER_PARTS: Record<string, [number, number][]> = {
  "greek-cyrillic": [[0x370, 0x4ff]],
  "latin-extended": [
    [0x100, 0x24f],
    [0x300, 0x36f],
    [0x1e9e, 0x1ef9],
    [0x2000, 0x2121],
  ],
  latin: [
    [0x20, 0xff],
    [0x152, 0x153],
    [0x2009, 0x202f],
    [0x20ac, 0x20ac],
    [0x2122, 0x2122],
  ],
};

/** The system's faces that stand in until Inter has arrived. Widths are a letter's average, in em, from Capsize. */
const STAND_INS = {
  regular: {
    Arial: { faces: ["Arial", "ArialMT", "Liberation Sans"], width: 0.4458 },
    Roboto: { faces: ["Roboto", "Roboto-Regular"], width: 0.4448 },
  },
  bold: {
    Arial: { faces: ["Arial Bold", "Arial-BoldMT", "Liberation Sans Bold"], width: 0.48 },
    Roboto: { faces: ["Roboto Bold", "Roboto-Bold"], width: 0.4521 },
  },
};

export const INTER_WEIGHTS = [
  { family: FONT.regular, width: 0.4775, standIns: STAND_INS.regular },
  { family: FONT.semibold, width: 0.4873, standIns: STAND_INS.bold },
  { family: FONT.bold, width: 0.4922, standIns: STAND_INS.bold },
];
const INTER_HEIGHT = { ascent: 0.9688, descent: 0.2412 };

const percent = (share: number): string => `${(100 * share).toFixed(1)}%`;

/** Scaled to take Inter's room, so that lines stay where they are when it arrives. */
const standInFaces = ({ family, width, standIns }: (typeof INTER_WEIGHTS)[number]): string[] =>
  Object.entries(standIns).map(([name, standIn]) => {
    const scale = width / standIn.width;
    return [
      `font-family:${family}_${name}`,
      `src:${standIn.faces.map((face) => `local("${face}")`).join()}`,
      `size-adjust:${percent(scale)}`,
      `ascent-override:${percent(INTER_HEIGHT.ascent / scale)}`,
      `descent-override:${percent(INTER_HEIGHT.descent / scale)}`,
      "line-gap-override:0%",
    ].join(";");
  });

/** Copies the fonts into the build, under names that can be cached for good, and gives the CSS that declares them. */
export async function publishFonts(folder: string): Promise<string> {
  await mkdir(`${folder}/assets/fonts`, { recursive: true });
  const publish = async (family: string, file: string): Promise<string> => {
    const font = await readFile(`assets/fonts/${file}.woff2`);
    const url = `/assets/fonts/${file}.${createHash("md5").update(font).digest("hex")}.woff2`;
    await writeFile(folder + url, font);
    return `font-family:${family};src:url(${url})`;
  };

  // No other font has the icons, so their places stay empty meanwhile.
  const faces = [`${await publish(FONT.icons, FONT.icons)};font-display:block`];
  for (const { family } of INTER_WEIGHTS) {
    for (const [part, ranges] of Object.entries(INTER_PARTS)) {
      const unicodeRange = ranges
        .map(([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`)
        .join();
      faces.push(
        `${await publish(family, `${family}-${part}`)};font-display:swap;unicode-range:${unicodeRange}`,
      );
    }
  }
  return [...faces, ...INTER_WEIGHTS.flatMap(standInFaces)].map((face) => `@font-face{${face}}`).join("");
}
