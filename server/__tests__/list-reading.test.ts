import assert from "node:assert/strict";
import { test } from "node:test";
import { decodeFile, readDrafts } from "../lib/list-reading";

const [K, S] = ["https://shop.example/kettle", "https://shop.example/scarf"];
const wish = (title, fields = {}) => ({ title, url: null, note: null, priceText: null, ...fields });
const TWO = [wish("Kettle", { priceText: "£35", url: K }), wish("Scarf", { priceText: "£20", url: S })];

async function gives(wanted, texts) {
  for (const text of texts) assert.deepEqual((await readDrafts(text)).drafts, wanted, JSON.stringify(text));
}
const refuses = (cause, text) => assert.rejects(readDrafts(text), cause, text.slice(0, 60));

test("markers, gaps and captions around lines make no difference", async () => {
  const titles = ["Wool socks", "Garden gloves", "Tea towel"];
  const marked = (marker, gap = "\n") =>
    titles.map((title, at) => marker.replace("N", at + 1) + title).join(gap);
  await gives(
    titles.map((title) => wish(title)),
    [
      ...["", "- ", "* ", "•\t", "N. ", "N)\t", "N ", "☐ ", "- [x] ", "  - "].map((marker) => marked(marker)),
      ...["\r\n", "\r", "\n\n\n", " \n---\n"].map((gap) => marked("- ", gap)),
      ...["Things I'd love", "# Ann", "Ideas:"].map((caption) => `${caption}\n${marked("- ")}`),
      ...["Ann's wish list", "Christmas 2026", "Item"].map((caption) => `\ufeff${caption}\n${marked("")}`),
      "Clothes\n- Wool socks\n- Garden gloves\n\nKitchen\n- Tea towel",
    ],
  );
  await gives(
    [wish("Socks, wool"), wish("Gloves, large")],
    ["Socks, wool\nGloves, large", '"Socks, wool"\n"Gloves, large"'],
  );
  await gives(
    [wish("Mug", { priceText: "12,50 €" }), wish("Kite", { priceText: "8,00 €" })],
    ["Mug 12,50 €\nKite 8,00 €", "Mug;12,50 €\nKite;8,00 €", 'Mug,"12,50 €"\nKite,"8,00 €"'],
  );
});

test("a link to a line is a wish each, and one beneath a title is that title's", async () => {
  const links = [K, S, "https://shop.example/teapot,123.html"];
  assert.deepEqual(
    (await readDrafts(links.join("\n"))).drafts.map(({ url }) => url),
    links,
  );
  await gives([wish("Blue mug", { url: K })], [`Blue mug\n${K}`, `Blue mug\n\n${K}\n`, `${K}\nBlue mug`]);
  await gives(TWO, [
    `Kettle £35 ${K}\nScarf - £20 - ${S}`,
    `Kettle\n£35\n${K}\n\nScarf\n£20\n${S}`,
    `- Kettle (£35)\n  - ${K}\n- Scarf (£20)\n  - ${S}`,
    `Item    Price  Link\nKettle  £35    ${K}\nScarf   £20    ${S}`,
  ]);
});

test("any separator, any order of columns, with a heading or none", async () => {
  const rows = [
    ["Item", "Price", "Link"],
    ["Kettle", "£35", K],
    ["Scarf", "£20", S],
  ];
  for (const separator of ["\t", ",", ";", "|", ", ", " | "]) {
    for (const order of [
      [0, 1, 2],
      [2, 0, 1],
      [1, 2, 0],
    ]) {
      const [heading, ...body] = rows.map((row) => order.map((at) => row[at]).join(separator));
      await gives(TWO, [
        [heading, ...body].join("\r\n"),
        ["Presents for Ann", "", heading, body[0], separator.repeat(2), heading, body[1], ""].join("\n"),
        ...[[], ["My wish list"], ["# Exported: today"]].map((above) => [...above, ...body].join("\n")),
        ["```csv", heading, ...body, "```"].join("\n"),
      ]);
    }
  }
  await gives(TWO, [
    `sep=;\n"Geschenk";"Preis (£)";"URL"\n"Kettle";"£35";"${K}"\n"Scarf";"£20";"${S}"\nTotal;£55;`,
    `| Gift | Cost | Link |\n|---|--:|---|\n| Kettle | £35 | ${K} |\n| Scarf | £20 | ${S} |`,
    `1\tFALSE\tKettle\t£35\t${K}\n2\tTRUE\tScarf\t£20\t${S}`,
  ]);
});

test("other columns go into the note, but never who gives what", async () => {
  await gives(
    [wish('"Dune" box set', { note: "Size: A5\nHardback\nplease\nany bookshop", quantity: 2 })],
    [
      'Gift\tSize\tBought by\tNotes\tLink\tQty\tStatus\n"""Dune"" box set"\tA5\tBo\t"Hardback\nplease"\tany bookshop\t2\tWrapped',
    ],
  );
  await gives(
    [wish('"Dune" box set', { priceText: "£30" }), wish('12" pan')],
    ['"Dune" box set\t£30\n12" pan\t'],
  );
});

test("a title that was made from a link is told from the same words typed", async () => {
  for (const text of [`Kettle\n${K}\n\n${S}`, `Item,Link\nKettle,${K}\n,${S}`]) {
    const { drafts, titledByLink } = await readDrafts(text);
    assert.deepEqual([drafts.map(({ title }) => title), titledByLink], [["Kettle", "Scarf"], [1]]);
  }
});

test("a file is UTF-8, or what its byte-order mark says", async () => {
  const text = `Item,Price,Link\nKettle,£35,${K}\nScarf,£20,${S}`;
  const utf16 = Buffer.from(`\ufeff${text}`, "utf16le");
  await gives(
    TWO,
    [Buffer.from(text), Buffer.from(`\ufeff${text}`), utf16, Buffer.from(utf16).swap16()].map(decodeFile),
  );
  await refuses(/not saved as UTF-8/, decodeFile(Buffer.from(text, "latin1")));
  for (const start of ["504b0304", "d0cf11e0a1b11ae1"])
    await refuses(/workbook.*copy its cells/, decodeFile(Buffer.from(`${start}0000`, "hex")));
});

test("what cannot be read is refused with its place and its cause", async () => {
  await refuses(/Row 2 has a quotation mark/, 'Item,Price\n"Kettle,£35\nScarf,£20');
  await refuses(/Row 3 has more cells/, "Item,Price\nKettle,35\nScarf,20,50");
  await refuses(/Row 2: Keep the note/, `Item,Note\nKettle,${"x".repeat(501)}`);
  await refuses(/Row 3 has no title/, "Item,Note\nKettle,\n,in blue");
  await refuses(/Line 2: The link is cut short/, `Mug\nKettle ${K}…`);
  await refuses(/Line 1 is too long/, "x".repeat(100_000));
  await refuses(/at most 1,000 wishes/, "Mug\n".repeat(1001));
  await refuses(/at most 20,000 lines/, "\n".repeat(500_000));
  for (const empty of ["", " \n-\n", "Item,Price\n,\n"]) await refuses(/No wishes/, empty);
});
