import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readEmail, readNewEmail, readNewPassword, readSignInCode } from "../input/account";
import { readBirthday, readDate } from "../input/date";
import { invitationText, readInviteCode, tidyInviteCode } from "../input/invite";
import { hostOf, readLink } from "../input/link";
import {
  asSearchable,
  initialsOf,
  readGroupName,
  readNote,
  readPersonName,
  readPrice,
  readTitle,
} from "../input/text";

const FAMILY = "👨‍👩‍👧‍👦";

function reads(reader, cases: [typed: string, value: unknown][]) {
  for (const [typed, value] of cases)
    assert.deepEqual(reader(typed), { ok: true, value }, JSON.stringify(typed));
}

const all = (typed: string[], value: unknown) => typed.map((form): [string, unknown] => [form, value]);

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
    ["https://shop.example/?a=1&amp;b=2", "https://shop.example/?a=1&b=2"],
    [`<${link}|Blue mug>`, link],
    [`<${link}|shop.example/d/9xQ>`, link],
    ["<https://shop.example/?c=a|b>", "https://shop.example/?c=a|b"],
    ["(see https://shop.example/Mug_(blue))", "https://shop.example/Mug_(blue)"],
    ["https://bücher.example/größe", "https://bücher.example/größe"],
    ["  ", null],
  ]);
});

test("a link ends where the marks of a chat app or of another language begin", () => {
  const link = "https://shop.example/d/9xQ";
  const wrappers = ["__", "~~", "``", "||", "''", '""', "“”", "„“", "‹›", "（）", "『』", "👉👈"];
  const endings = [
    "？",
    "、これ",
    "،",
    "—so nice",
    "⭐",
    "‼️",
    "\u200d",
    "\u061c",
    link,
    ",https://b.example",
  ];
  const typed = [
    ...wrappers.flatMap(([open, close]) => [link, "shop.example/d/9xQ"].map((form) => open + form + close)),
    ...endings.map((ending) => link + ending),
    `[${link}](${link})`,
    `[https://shop.example/d…](${link})`,
    `[url=${link}]Blue mug[/url]`,
    `Blue mug${link}`,
    `Data: the book ${link}`,
    `${link} black/white, S/M or 39/40`,
  ];
  reads(readLink, all(typed, link));
});

test("a link that was typed or keyed oddly is the same link", () => {
  const typed = [
    "HTTPS://SHOP.EXAMPLE/mug",
    "https:// shop.example/mug",
    "https:/shop.example/mug",
    "https//shop.example/mug",
    "http://https://shop.example/mug",
    "Link:shop.example/mug",
    "ｈｔｔｐｓ：／／ｓｈｏｐ．ｅｘａｍｐｌｅ／ｍｕｇ",
  ];
  reads(readLink, all(typed, "https://shop.example/mug"));
  reads(readLink, all(["Shop.example.", "(shop.example)", "shop.example!"], "https://shop.example"));
  reads(readLink, [["Buch bücher.example/größe", "https://bücher.example/größe"]]);
});

test("a shop's name or a title before the link is not taken for it", () => {
  const link = "https://shop.example/d/9xQ";
  const typed = ["Blue mug (www.shop.example)", "Shop.example/Kitchen: Blue mug", "Learning Node.js/Express"];
  reads(
    readLink,
    all(
      typed.map((words) => `${words} ${link}`),
      link,
    ),
  );
});

test("the marks that belong to a link stay in it", () => {
  for (const link of [
    "https://video.example/abc_",
    "https://shop.example/men's-mug™–blue",
    "https://shop.example/?f[size]=M&c=a|b",
    "https://shop.example/商品/青いマグ（大）",
    "https://go.example/?u=https://shop.example/mug",
    "https://archive.example/2020/https://shop.example/mug",
    "http://nas:8080/mug",
  ])
    reads(readLink, [[link, link]]);
});

test("half a link is refused with its cause", () => {
  refuses(readLink, /cut short/, ["https://shop.example/blue-mug-with-a…", "shop.example/blue-m..."]);
  refuses(readLink, /split by a space or a line break/, [
    "https://shop.example/very-long-\npath/mug",
    "https://shop.example/mug?colour=\r\n> blue&size=2",
    "https://shop.example/a-big-bl ue-mug-with-dots",
    "https://www. shop.example/mug",
  ]);
});

test("the server reads a link, an address, a code or a date as the form has already read it", () => {
  const pieces = fc.constantFrom(
    ...["https://", "www.", "shop.example", "ann@", "mailto:", "ABCD", "2345", "2015", "9", "Dec", "é", "😍"],
    ..."/.,:?=_-*()[]<>'\"“…\u200d \n",
  );
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 8 }), (typed) => {
      for (const reader of [readLink, readNewEmail, readInviteCode, readSignInCode, readDate]) {
        const first = reader(typed);
        if (first.ok && first.value) assert.deepEqual(reader(first.value), first);
      }
    }),
    { seed: 1225, numRuns: 5000 },
  );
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
    "www.",
    "e.g.",
    "https://shop,example/mug",
  ]);
});

test("a long link is kept whole up to the limit, and shown as its host", () => {
  const link = `https://www.shop.example/?q=${"x".repeat(2000)}`;
  reads(readLink, [[link, link]]);
  assert.equal(hostOf(link), "shop.example");
  refuses(readLink, /4096/, [link + "x".repeat(2100)]);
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
    "L",
    "E\u0301",
    "",
  ]);
});

test("initials pass over brackets, quotes and emoji, and a search over accents and curled apostrophes", () => {
  assert.deepEqual(["Sam (work) 🌹", "“Bo” Lee", "❤️Mum & Dad", `${FAMILY} 🌹`].map(initialsOf), [
    "SW",
    "BL",
    "MD",
    FAMILY,
  ]);
  assert.deepEqual(["Zoë D’Arcy", "Zoe\u0308 Ｄ'Arcy"].map(asSearchable), ["zoe d'arcy", "zoe d'arcy"]);
});

test("text loses what cannot be seen or stored, and a note keeps its lines", () => {
  reads(readPersonName, [["\ufeff Ann\u00a0\n Lee\0\u202e \ud83d", "Ann Lee"]]);
  reads(readNote, [["Size M\r\nNot green ", "Size M\nNot green"]]);
  refuses(readPersonName, /Enter a name/, ["", " \u200b\u200d ", "\u3164", "\u061c\uffa0"]);
});

test("an address is one address however it was typed or pasted", () => {
  const typed = [
    "Ann@Example.test ",
    "mailto:ann@example.test",
    "Ann Lee <ANN@example.test>",
    "ann@example.test.",
    '"Lee, Ann" <ann@example.test>,',
    "Ann Lee [mailto:ann@example.test]",
    "Ann (ann@example.test)",
    '"ann@example.test"',
    "mailto:ann@example.test?subject=Hi",
    "Email: ann@example.test",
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

test("sign-up names a stray mark in an address, while an account that has one can still sign in", () => {
  const stray = ["o’brien@example.test", "“ann@example.test”", "ann@example.test!", "ann..lee@example.test"];
  const hidden = ["ann@example.test\u200d", "İrem@example.test".toLowerCase()];
  refuses(readNewEmail, /stray ’/, stray.slice(0, 1));
  refuses(readNewEmail, /stray/, [...stray, "ann@example.test😀", ".ann@example.test"]);
  refuses(readNewEmail, /hidden character/, hidden);
  for (const stored of [...stray, ...hidden]) reads(readEmail, [[stored, stored]]);
  for (const good of ["o'brien@example.test", "ann_lee+gifts@my-mail.example.test", "zoë@bücher.example"])
    reads(readNewEmail, [[good, good]]);
});

test("sign-up does not guess whether words after a whole address belong to it", () => {
  const unclear = ["ann@example.test. Thanks", "ann@example.test.\nAnn", "ann@example.co. uk"];
  refuses(readNewEmail, /space after a full stop/, unclear);
  reads(readNewEmail, [
    ["ann. lee@example. co. uk", "ann.lee@example.co.uk"],
    ["ann@example.test. ", "ann@example.test"],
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

test("an invite code is told from the words and marks of a forwarded message", () => {
  const typed = [
    "(abcd – 2345)?",
    "abcd2345 🎄",
    "Code:abcd2345",
    "use abcd2345 to get in",
    "the code they sent was ABCD2345",
    "Here's the code that Mary sent: abcd2345",
    "Join BEST TEAM on Gift List: https://gifts.example/j…\nOr enter this code in the app: ABCD 2345",
    "https://filter.example/?url=https%3A%2F%2Fgifts.example%2Fjoin%2FABCD2345&data=05",
  ];
  reads(readInviteCode, all(typed, "ABCD2345"));
  refuses(readInviteCode, /8 letters/, ["ABCD2345 or WXYZ6789"]);
});

test("a sign-in code is six digits, however spaced", () => {
  reads(
    readSignInCode,
    ["012345", "012 345", "Type this code in Gift List: 012345"].map((form) => [form, "012345"]),
  );
  const mail = "Date: 6 Jan 2027 09:12\nTo: ann199001@example.test\nType this code in Gift List: 012345";
  reads(readSignInCode, all(["01 23 45", "012–345", "012.345", "０１２３４５", "٠١٢٣٤٥", mail], "012345"));
  refuses(readSignInCode, /six digits/, ["12345", "1234567", "https://gifts.example/sign-in/link#a123456b"]);
});

test("a date is read in any spelling that can mean only one day", () => {
  const named = ["9 Dec 2015", "December 9, 2015", "Wed, the 9th of Dec. 2015", "09-DEC-2015", "2015 Dec 9"];
  const yearFirst = ["2015-12-09", "2015–12–09", "2015. 12. 9.", "20151209", "2015年12月9日", "٢٠١٥/١٢/٠٩"];
  reads(readDate, all([...named, ...yearFirst], "2015-12-09"));
  reads(readDate, all(["25/12/2027", "12/25/2027", "25.12.2027"], "2027-12-25"));
  reads(readDate, [
    [" 2028/2/29", "2028-02-29"],
    ["5/5/2027", "2027-05-05"],
    ["1 Sept 2027", "2027-09-01"],
  ]);
});

test("a birthday needs no year, and is refused with its cause", () => {
  reads(readBirthday, [
    [" ", null],
    ["14 March 1990", "1990-03-14"],
    ...all(["14 March", "March 14th", "the 14th of mar.", "14/3", "3/14", "14.03."], "1904-03-14"),
    ["29 Feb", "1904-02-29"],
  ]);
  refuses(readBirthday, /could be 3 April or 4 March/, ["3/4"]);
  refuses(readBirthday, /day and month/, ["March", "March 1990", "soon"]);
  refuses(readBirthday, /not in the calendar/, ["31 April", "29 Feb 2023"]);
  refuses(readBirthday, /four digits/, ["14 March 90"]);
  refuses(readBirthday, /more than a year from now/, ["14 March 2119"]);
});

test("a date that is ambiguous, incomplete or impossible is refused with its cause", () => {
  refuses(readDate, /could be 1 February or 2 January/, ["01/02/2015"]);
  refuses(readDate, /year with four digits/, ["9/12/15", "9 Dec 15", "9 Dec"]);
  refuses(readDate, /day, month and year/, ["", "tomorrow", "Dec 2015", "9 Ju 2015", "2015-12-09T00:00:00Z"]);
  refuses(readDate, /not in the calendar/, ["2027-02-29", "2027-13-01", "31 Feb 2027", "13/13/2027"]);
  refuses(readDate, /year from 1900/, ["9 Dec 1015"]);
});

test("a shop's filters are kept whole, with their brackets", () => {
  const links = ["?ids[]=1&ids[]=2", "?f=[{%22brand%22:[%22a/b%22]}]&page=2"].map(
    (query) => `https://shop.example/${query}`,
  );
  reads(
    readLink,
    links.flatMap((link) => [link, `[${link}]`, `[url]${link}[/url]`].map((form) => [form, link])),
  );
});
