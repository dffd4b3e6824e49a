import assert from "node:assert/strict";
import { it } from "node:test";
import { isTitledByLink, titleFromLink } from "../input/link-title";
import { readTitle } from "../input/text";

it("titles a wish from the words in its link", () => {
  const titles = {
    "Cast-Iron-Skillet-12-Inch/dp/B000?tag=a": "Cast Iron Skillet 12 Inch",
    "Cast-Iron-Skillet/dp/B00006JSUA/ref=sr_1_3": "Cast Iron Skillet",
    "en-gb/home-and-garden/wool_socks-p-1234567.html": "Wool socks",
    "listing/123456789/hand-made-mug": "Hand made mug",
    "products/4711081-tea+towel/blue": "Tea towel",
    "p/caf%C3%A9-cups-500ml/": "Café cups 500ml",
    "iPad-mini-case": "iPad mini case",
    "【限定】マグ/dp/B0123": "【限定】マグ",
    kettle: "Kettle",
  };
  for (const [path, title] of Object.entries(titles))
    assert.equal(titleFromLink(`https://shop.example/${path}`), title);
});

it("falls back on the host when a link holds no words", () => {
  const paths = [
    "",
    "d/9xQ",
    "d/xQbT",
    "gp/product/B00006JSUA",
    "de/product_info.php?id=7",
    "%E9t%E9",
    "%00",
  ];
  for (const path of [...paths, "item/0b9e4c1a-face-4bad-beef-1234567890ab"])
    assert.equal(titleFromLink(`https://www.shop.example/${path}`), "shop.example");
});

it("always gives a title that can be saved", () => {
  const title = titleFromLink(`https://shop.example/${"very-long-".repeat(300)}`);
  assert.deepEqual(readTitle(title), { ok: true, value: title });
  assert.match(title, /^Very long .*…$/);
});

it("lets a shop replace only a title that nobody typed", () => {
  const url = "https://shop.example/Kettle";
  assert.equal(isTitledByLink("Kettle", url, `${url} £35`), true);
  assert.equal(isTitledByLink("Kettle", url, `Kettle ${url}`), false);
  assert.equal(isTitledByLink("Kettle", url, undefined), false);
  assert.equal(isTitledByLink("The red one", url, url), false);
  assert.equal(isTitledByLink("shop.example", "https://shop.example/d/9xQ", undefined), true);
});
