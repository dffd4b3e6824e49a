// Cuts Ionicons (MIT licence) down to the glyphs that the app names, and Inter (SIL Open Font License) down
// to European scripts for the web. Whole, the four files are 1.4 MB.
// To add icons: npx tsx scripts/subset-fonts.ts rocket rocket-outline
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { resolve } from "node:path";
import { INTER_PARTS, INTER_WEIGHTS } from "./build/fonts";

type Glyphs = Record<string, number>;
type Subset = (
  font: Buffer,
  text: string,
  options: { targetFormat: "truetype" | "woff2"; keepFeatures?: string[]; noHinting?: boolean },
) => Promise<Buffer>;

const VENDOR = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const GLYPHS_IN_USE = "constants/iconGlyphs.json";
// The package has no types.
const subsetFont = createRequire(resolve("package.json"))("subset-font") as Subset;

const readGlyphs = async (path: string): Promise<Glyphs> =>
  JSON.parse(await readFile(path, "utf8")) as Glyphs;

async function writeIconFont(added: string[]): Promise<void> {
  const ionicons = await readGlyphs(`${VENDOR}/glyphmaps/Ionicons.json`);
  const kept: Glyphs = {};
  for (const name of [...Object.keys(await readGlyphs(GLYPHS_IN_USE)), ...added].sort()) {
    const codePoint = ionicons[name];
    if (codePoint === undefined) throw new Error(`Ionicons has no icon named "${name}".`);
    kept[name] = codePoint;
  }
  const whole = await readFile(`${VENDOR}/Fonts/Ionicons.ttf`);
  const text = String.fromCodePoint(...Object.values(kept));
  await writeFile(
    "assets/fonts/GiftListIcons.ttf",
    await subsetFont(whole, text, { targetFormat: "truetype" }),
  );
  await writeFile(
    "assets/fonts/GiftListIcons.woff2",
    await subsetFont(whole, text, { targetFormat: "woff2" }),
  );
  await writeFile(GLYPHS_IN_USE, `${JSON.stringify(kept, null, 2)}\n`);
}

/** Kerning and accents. The rest are alternative glyphs, which are most of the font. */
const FEATURES = ["kern", "ccmp", "locl", "mark", "mkmk"];

async function writeWebFont(family: string): Promise<void> {
  const whole = await readFile(
    `node_modules/@expo-google-fonts/inter/${family.replace("Inter_", "")}/${family}.ttf`,
  );
  for (const [part, ranges] of Object.entries(INTER_PARTS)) {
    const codePoints = ranges.flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, at) => first + at),
    );
    const subset = await subsetFont(whole, String.fromCodePoint(...codePoints), {
      targetFormat: "woff2",
      keepFeatures: FEATURES,
      noHinting: true,
    });
    await writeFile(`assets/fonts/${family}-${part}.woff2`, subset);
  }
}

void Promise.all(INTER_WEIGHTS.map(({ family }) => writeWebFont(family)));
void writeIconFont(process.argv.slice(2));
