import assert from "node:assert/strict";
import { test } from "node:test";
import { readLink } from "../input/link";
import { readTitle } from "../input/text";
import { isSeveralWishes, splitQuickWish } from "../input/wish-line";

const url = "https://shop.example/d/9xQ";
const splits = (typed, wish) =>
  assert.deepEqual(splitQuickWish(typed), { url: null, note: null, priceText: null, ...wish }, typed);

test("the words around a link are its title", () => {
  splits(`Look at this! Blue mug ${url}`, { title: "Look at this! Blue mug", url });
  for (const typed of [`Blue mug: ${url}`, `${url} - Blue mug`, `[Blue mug](${url})`, `Blue mug\n${url}`])
    splits(typed, { title: "Blue mug", url });
  for (const typed of [url, `"${url}"`, `*${url}*`, `👉 ${url}😍`])
    splits(typed, { title: "shop.example", url });
  const skillet = "https://shop.example/Cast-Iron-Skillet-12-Inch/dp/B000?tag=a";
  splits(skillet, { title: "Cast Iron Skillet 12 Inch", url: skillet });
  const long = "Very ".repeat(40).trim();
  const { title, note } = splitQuickWish(`${long} ${url}`);
  assert.deepEqual([readTitle(title).ok, note], [true, long]);
});

test("what follows the link is the note, and a faulty link is left to be refused", () => {
  for (const note of ["size M", "black-and-white-one please", "one-size-fits-all", "size=M", "S/M"])
    splits(`Wall clock ${url} ${note}`, { title: "Wall clock", url, note });
  splits(`Blue mug ${url}, size M`, { title: "Blue mug", url, note: "size M" });
  splits(`${url} ${url}2`, { title: "shop.example", url, note: `${url}2` });
  assert.match(readLink(splitQuickWish(`Blue mug ${url}…`).url).message, /cut short/);
});

test("a dot and a slash do not make a link of a title", () => {
  for (const title of [
    ...["Node.js", "Node.js/Express", "Mr.Men/Little Miss", "Socks 39/40", "AC/DC tickets"],
    ...["Knife set incl.block/sharpener", "Jeans 32.in/34", "Rug 120.cm/180", "Manual incl.de/en"],
  ])
    splits(title, { title });
  for (const address of ["shop.example/mug", "amzn.eu/d/9xQ", "shop.co.uk/mug", "a.co/d/9xQ"])
    splits(`Mug ${address}`, { title: "Mug", url: `https://${address}` });
});

test("brackets in a path are part of the link, and those around or after it are not", () => {
  for (const path of ["【限定】マグ/dp/B0123", "マグ「青」/dp/B0123", "s?k=【限定】"])
    splits(`Mug https://shop.example/${path}`, { title: "Mug", url: `https://shop.example/${path}` });
  for (const typed of [`【${url}】`, `${url}【送料無料】`]) assert.equal(splitQuickWish(typed).url, url);
});

test("a price beside the title is the price, as it was typed", () => {
  const title = "Blue kettle";
  for (const priceText of ["£35", "$1,299.99", "12,34 €", "35€", "£20-30", "about £35", "CHF 40", "200 kr"]) {
    for (const typed of [`${title} ${priceText}`, `${title} - ${priceText}`, `${title} (${priceText})`])
      splits(typed, { title, priceText });
    splits(`${title}, ${priceText}, the big one`, { title, priceText, note: "the big one" });
    splits(`${title} ${priceText} ${url}`, { title, priceText, url });
    splits(`${title} ${url} ${priceText}`, { title, priceText, url });
  }
  splits("PlayStation 5 £400", { title: "PlayStation 5", priceText: "£400" });
  for (const whole of [
    "£20 book token",
    "£50",
    "Ladder 6 ft",
    "Lego 10281",
    "A $5 bill frame",
    "Weights 5 pounds",
  ])
    splits(whole, { title: whole });
});

test("a list's marker is dropped, but not a number or a sign of the title", () => {
  for (const marker of ["- ", "-", "* ", "•\t", "1. ", "12) ", "☐ ", "- [ ] ", "[x] ", "a) "])
    splits(`${marker}Wool socks`, { title: "Wool socks" });
  for (const title of ["3.5mm cable", "-10° sleeping bag", "1984", "2 mugs", "J. K. Rowling box set"])
    splits(title, { title });
});

test("a shop's share text is one wish, and other lines are several", () => {
  for (const one of ["Mug\n", `Mug\n${url}`, `Mug\r\n\r\n£8\r\n${url}`, `${url}\nMug`, "Mug\t£8"])
    assert.equal(isSeveralWishes(one), false, one);
  for (const many of [
    "Mug\nKite",
    `${url}\n${url}2`,
    `- Mug\n- ${url}`,
    `Mug ${url}\nKite`,
    "Item\tPrice\nMug\t£8",
  ])
    assert.equal(isSeveralWishes(many), true, many);
});
