import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { readProduct } from "../shop-pages/product";
import { UNREAD } from "../shop-pages/unread";

const read = (html: string | Buffer, url = "https://www.acme.example/p/1", charset?: string) =>
  readProduct({ url, bytes: Buffer.from(html), charset });
const jsonLd = (data: unknown) => `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
const product = (name: string, price: unknown) => ({
  "@type": "Product",
  name,
  offers: { price, priceCurrency: "EUR" },
});
const HEAD = "<title>Blue mug | Acme</title><h1>Blue mug</h1>";
const priceOn = (body: string) => read(HEAD + body).priceText;

describe("a page's price", () => {
  it("comes from JSON-LD, microdata or Open Graph", () => {
    assert.equal(priceOn(jsonLd({ "@graph": [product("Blue mug", 12.5)] })), "€12.50");
    assert.equal(priceOn(jsonLd(product("Blue mug", "1.299,00"))), "€1,299");
    const untidy = jsonLd(product("Blue mug", 9)).replace('"EUR"', '"EUR",').replace("Blue ", "Blue\n");
    assert.equal(priceOn(untidy), "€9");
    const offer = `<p itemprop="offers" itemscope><meta itemprop="priceCurrency" content="GBP"><b itemprop="price">8.99</b></p>`;
    assert.equal(priceOn(`<div itemscope itemtype="https://schema.org/Product">${offer}</div>`), "£8.99");
    const tags = `<meta property="product:price:amount" content="20"><meta property="product:price:currency" content="CAD">`;
    assert.deepEqual(read(HEAD + tags).price, { amount: 20, currency: "CAD" });
  });

  it("is the page's own product's, not a recommended one's", () => {
    assert.equal(priceOn(jsonLd([product("Red teapot", 40), product("Blue mug", 12)])), "€12");
    assert.equal(priceOn(`<div class="related"><span class="price">£40</span></div>`), null);
    assert.equal(priceOn(`<a href="/teapot"><span class="price">£40</span></a>`), null);
  });

  it("is what a visitor would pay", () => {
    const sale = `<p class="price"><del>€20.00</del> <ins>€15.00</ins></p>`;
    assert.equal(priceOn(sale), "€15");
    assert.equal(priceOn(sale + jsonLd(product("Blue mug", 20))), "€15");
    assert.equal(
      priceOn(`<p>Free delivery over £50</p><p class="price">£<b>19</b><sup>99</sup></p>`),
      "£19.99",
    );
  });

  it("is none when the page has none", () => {
    assert.equal(priceOn(jsonLd(product("Blue mug", "0.00"))), null);
    assert.equal(priceOn(`<p>Sold out</p><p>Delivery: £3.95</p><script>price = "£5"</script>`), null);
  });

  it("is in the country's currency where several write the same sign", () => {
    assert.equal(read(`${HEAD}<p class="price">$25</p>`, "https://acme.example.au/").price?.currency, "AUD");
  });
});

describe("a page's title", () => {
  it("loses the shop's name", () => {
    for (const title of ["Blue mug - Acme", "Acme.example: Blue mug", "Blue mug | Mugs | ACME UK"])
      assert.equal(read(`<title>${title}</title>`).title, "Blue mug");
    assert.equal(read("<title>Mug - blue - Acme</title><h1>Acme</h1>").title, "Mug - blue");
    assert.equal(read("<title>Acme</title>").title, null);
  });

  it("is plain text of a length that can be saved, in any encoding", () => {
    assert.equal(read(jsonLd(product("Salt &amp; <b>pepper</b>\u0000", 1))).title, "Salt & pepper");
    assert.equal(read(`<h1>${"long ".repeat(90)}</h1>`).title?.length, 120);
    assert.equal(read("<title>Café マグ</title>", undefined, "iso-8859-1").title, "Café マグ");
    const cyrillic = Buffer.from('<meta charset="windows-1251"><title>\xd7\xe0\xe9</title>', "latin1");
    assert.equal(read(cyrillic).title, "Чай");
  });

  it("is none on a robot check or an error page", () => {
    for (const title of [
      "Just a moment...",
      "One moment, please...",
      "Robot Check",
      "Access Denied",
      "Page not found | Acme",
    ])
      assert.deepEqual(read(`<title>${title}</title><h1>Sorry</h1><p class="price">£5</p>`), UNREAD);
    assert.equal(read("<title>One Moment in Time | Acme</title>").title, "One Moment in Time");
  });
});

it("a page's photo is the product's, never the logo", () => {
  const logo = `<meta property="og:image" content="/img/logo.png"><img src="/head.png" alt="Acme logo">`;
  assert.equal(read(HEAD + logo).imageUrl, null);
  const lazy = `<img src="data:," data-src="../mug.jpg" width="" alt="Blue mug">`;
  assert.equal(read(HEAD + logo + lazy).imageUrl, "https://www.acme.example/mug.jpg");
  assert.equal(read(`${HEAD}<meta property="og:image" content="file:///mug.jpg">`).imageUrl, null);
});
