// Cuts Ionicons (MIT licence) down to the glyphs that the app names, since the whole font is 390 KB.
// To add icons: npx tsx scripts/subset-fonts.ts rocket rocket-outline
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { resolve } from "node:path";

type Glyphs = Record<string, number>;
type Subset = (font: Buffer, text: string, options: { targetFormat: "truetype" }) => Promise<Buffer>;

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
  await writeFile(GLYPHS_IN_USE, `${JSON.stringify(kept, null, 2)}\n`);
}

void writeIconFont(process.argv.slice(2));
