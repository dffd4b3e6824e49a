/** How people write each currency, in lower case, besides its ISO 4217 code. */
const SPELLINGS: Record<string, string> = {
  USD: "$ us$ u$s $us dollar dollars bucks",
  EUR: "€ euro euros",
  GBP: "£ pound pounds quid",
  JPY: "¥ 円 yen",
  CNY: "cn¥ 元 rmb yuan",
  CAD: "ca$ c$ cdn$ can$",
  AUD: "a$ au$",
  NZD: "nz$",
  HKD: "hk$",
  SGD: "s$ sg$",
  TWD: "nt$",
  MXN: "mx$",
  BRL: "r$",
  DOP: "rd$",
  BZD: "bz$",
  JMD: "j$",
  TTD: "tt$",
  UYU: "$u",
  CHF: "fr sfr",
  PLN: "zł zl",
  CZK: "kč kc",
  HUF: "ft",
  RON: "lei",
  BGN: "лв",
  RSD: "din dinara дин",
  RUB: "₽ руб рублей р",
  UAH: "₴ грн",
  KZT: "₸ тг",
  TRY: "₺ tl",
  ILS: "₪ nis",
  INR: "₹",
  KRW: "₩ 원",
  THB: "฿ baht บาท",
  VND: "₫ đ",
  PHP: "₱",
  IDR: "rp",
  MYR: "rm",
  NGN: "₦",
  ZAR: "r rand",
  // Several countries write these, so they get no code.
  kr: "kr kroner kronor",
  Rs: "rs",
};

/** A dinar or rial of a thousand parts, in which "12.500" is twelve and a half. */
export const THOUSANDTHS = ["BHD", "JOD", "KWD", "OMR", "TND"];

const OTHER_CODES = "AED ARS BDT BYN CLP COP DKK EGP GEL ISK KES LKR MAD NOK PEN PKR QAR SAR SEK".split(" ");

const CURRENCY_OF = new Map([
  ...[...OTHER_CODES, ...THOUSANDTHS, ...Object.keys(SPELLINGS)].flatMap((code) =>
    // "SGD$4.90" has both.
    [code, `${code}$`].map((spelling) => [spelling.toLowerCase(), code] as const),
  ),
  ...Object.entries(SPELLINGS).flatMap(([code, all]) => all.split(" ").map((one) => [one, code] as const)),
]);

/** Takes lower case. */
export const currencyNamed = (spelling: string): string | null => CURRENCY_OF.get(spelling) ?? null;
