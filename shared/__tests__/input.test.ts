import assert from "node:assert/strict";
import { test } from "node:test";
import { readEmail, readNewPassword, readSignInCode } from "../input/account";
import { readDate, readOptionalDate } from "../input/date";
import { invitationText, readInviteCode, tidyInviteCode } from "../input/invite";
import { hostOf, readLink, splitQuickWish } from "../input/link";
import { initialsOf, readGroupName, readNote, readPersonName, readPrice, readTitle } from "../input/text";

const FAMILY = "👨‍👩‍👧‍👦";

function reads(reader, cases: [typed: string, value: unknown][]) {
  for (const [typed, value] of cases)
    assert.deepEqual(reader(typed), { ok: true, value }, JSON.stringify(typed));
}

function refuses(reader, message: RegExp, cases: string[]) {
  for (const typed of cases)
    assert.match(reader(typed).message ?? "accepted", message, JSON.stringify(typed));
}

test("a link is found in whatever a share sheet, a chat app or a keyboard put around it", () => {
  const link = "https://shop.example/d/9xQ";
  reads(readLink, [
    [`Look at this! Blue mug ${link}`, link],
    [`${link}\n\nSent from my phone`, link],
    [`I want this (${link}).`, link],
    [`[Blue mug](${link})`, link],
    [`<${link}>`, link],
    [`“${link}”`, link],
    [`*${link}*`, link],
    [`\u200e${link}\u200b `, link],
    [`${link}😍`, link],
    ["Https://shop.example/d/9xQ", link],
    ["shop.example/d/9xQ", link],
    ["Blue mug shop.example/d/9xQ", link],
    ["www.shop.example/mug", "https://www.shop.example/mug"],
    ["Www.shop.example/mug", "https://www.shop.example/mug"],
    ["http://shop.example/Mug_(blue)?a=1&b=2#top", "http://shop.example/Mug_(blue)?a=1&b=2#top"],
    ["(see https://shop.example/Mug_(blue))", "https://shop.example/Mug_(blue)"],
    ["https://bücher.example/größe", "https://bücher.example/größe"],
    ["  ", null],
  ]);
});

test("what is not a web link is refused", () => {
  refuses(readLink, /web link/, [
    "javascript:alert(1)",
    "JavaScript://shop.example/%0aalert(1)",
    "javascript:open('https://shop.example')",
    "data:text/html,<b>",
    "ftp://shop.example/mug",
    "mailto:ann@example.test",
    "ann@example.test",
    "any colour",
    "12.50",
    "https://",
  ]);
});

test("a long link is kept whole up to the limit, and shown as its host", () => {
  const link = `https://www.shop.example/?q=${"x".repeat(2000)}`;
  reads(readLink, [[link, link]]);
  assert.equal(hostOf(link), "shop.example");
  refuses(readLink, /4096/, [link + "x".repeat(2100)]);
});

test("quick add offers the words around a link as the title", () => {
  const url = "https://shop.example/d/9xQ";
  assert.deepEqual(splitQuickWish(`Look at this! Blue mug ${url}`), {
    title: "Look at this! Blue mug",
    url,
    note: null,
  });
  assert.deepEqual(splitQuickWish(`Blue mug: ${url}`), { title: "Blue mug", url, note: null });
  assert.deepEqual(splitQuickWish(`${url} - Blue mug`), { title: "Blue mug", url, note: null });
  assert.deepEqual(splitQuickWish(url), { title: "shop.example", url, note: null });
  for (const title of ["Node.js", "Socks 39/40", "AC/DC tickets"]) {
    assert.deepEqual(splitQuickWish(title), { title, url: null, note: null });
  }
  const long = "Very ".repeat(40).trim();
  const { title, note } = splitQuickWish(`${long} ${url}`);
  assert.deepEqual([readTitle(title).ok, note], [true, long]);
});

test("prices come back as typed, and an emptied price is none", () => {
  reads(readPrice, [
    ["12,34 €", "12,34 €"],
    ["12,34\u00a0€", "12,34\u00a0€"],
    ["£20-30", "£20-30"],
    ["0", "0"],
    [" ", null],
  ]);
});

test("limits and initials count what a person sees as one character", () => {
  reads(readGroupName, [
    ["🎄", "🎄"],
    [FAMILY.repeat(50), FAMILY.repeat(50)],
  ]);
  reads(readTitle, [[`Crème brûlée for ${FAMILY}`, `Crème brûlée for ${FAMILY}`]]);
  refuses(readGroupName, /50 characters/, [FAMILY.repeat(51), `a${"\u0301".repeat(5000)}`]);
  assert.deepEqual(["ann marie lee", "🎄", `${FAMILY} Lee`, "e\u0301mile", ""].map(initialsOf), [
    "AL",
    "🎄",
    `${FAMILY}L`,
    "E\u0301",
    "",
  ]);
});

test("text loses what cannot be seen or stored, and a note keeps its lines", () => {
  reads(readPersonName, [["\ufeff Ann\u00a0\n Lee\0\u202e \ud83d", "Ann Lee"]]);
  reads(readNote, [["Size M\r\nNot green ", "Size M\nNot green"]]);
  refuses(readPersonName, /Enter a name/, ["", " \u200b\u200d ", "\u3164"]);
});

test("an address is one address however it was typed or pasted", () => {
  const typed = [
    "Ann@Example.test ",
    "mailto:ann@example.test",
    "Ann Lee <ANN@example.test>",
    "ann@example.test.",
  ];
  reads(
    readEmail,
    [...typed, "ann＠example.test", "ann@example. test"].map((form) => [form, "ann@example.test"]),
  );
  refuses(readEmail, /email address/, [
    "",
    "ann",
    "ann@example",
    "a@b.test, c@d.test",
    "a@b.test\r\nBcc: c@d.test",
  ]);
});

test("a password keeps its spaces, and either form of an accent is the same", () => {
  reads(readNewPassword, [[" cafe\u0301 au lait ", " café au lait "]]);
  refuses(readNewPassword, /at least 8/, ["1234567", FAMILY]);
  refuses(readNewPassword, /at most 200/, ["x".repeat(201)]);
});

test("an invite code is read in any case and spacing, or out of a whole invitation", () => {
  const invitation = invitationText("WEEKENDS code club", "ABCD2345", "https://gifts.example/join/ABCD2345");
  const typed = ["abcd 2345", " ABCD-2345.", "ＡＢＣＤ２３４５", "giftlist://join/abcd2345?x=1", invitation];
  reads(
    readInviteCode,
    [...typed, "the code is abcd2345", "Use ABCD 2345 to get in"].map((form) => [form, "ABCD2345"]),
  );
  refuses(readInviteCode, /8 letters/, ["", "ABCD234", "ABCD23456"]);
  assert.deepEqual(["ab c", invitation].map(tidyInviteCode), ["ABC", "ABCD2345"]);
});

test("a sign-in code is six digits, however spaced", () => {
  reads(
    readSignInCode,
    ["012345", "012 345", "Type this code in Gift List: 012345"].map((form) => [form, "012345"]),
  );
  refuses(readSignInCode, /six digits/, ["12345", "1234567"]);
});

test("dates are year first, and an ambiguous one is refused", () => {
  reads(readDate, [
    ["2015-12-09", "2015-12-09"],
    [" 2028/2/29", "2028-02-29"],
  ]);
  reads(readOptionalDate, [["", null]]);
  refuses(readDate, /year-month-day/, ["01/02/2027", "2015-12-09T00:00:00Z"]);
  refuses(readDate, /not in the calendar/, ["2027-02-29", "2027-13-01"]);
});
