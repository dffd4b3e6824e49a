import { resolve } from "node:path";
import envPaths from "env-paths";
import { z } from "zod";
import { LOG_LEVELS, type LogLevel } from "./lib/log";
import { SetupError } from "./lib/setup-error";

const LINK_READING = ["public", "off", "loopback"] as const;
/** Which shop pages the server may fetch. `loopback` is for tests: literal loopback addresses, with no name lookup. */
export type LinkReading = (typeof LINK_READING)[number];

const SIGN_UP_RULES = ["open", "invited"] as const;
/** With `invited`, every account but the first needs an invitation. */
export type SignUpRule = (typeof SIGN_UP_RULES)[number];

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** Unset: the embedded database in `dataDir`. */
  databaseUrl?: string;
  /** How many to keep. */
  dailyBackups: number;
  /** Unset: the listening address. */
  publicUrl?: string;
  /** Unset: mail is written to the outbox in `dataDir`. */
  smtpUrl?: string;
  mailFrom: string;
  trustedProxyHops: number;
  signUp: SignUpRule;
  readLinks: LinkReading;
  rateLimitScale: number;
  writePaddingMs: number;
  logLevel: LogLevel;
}

const wholeNumber = (error: string, max: number): z.ZodType<number> =>
  z.coerce.number({ error }).int({ error }).min(0, { error }).max(max, { error });

const numberOrOff = (error: string, max: number): z.ZodType<number> =>
  z.preprocess((set) => (set === "off" || set === "false" ? 0 : set), wholeNumber(error, max));

const PUBLIC_URL_FORM = "must be an http(s) address without a path, such as https://gifts.example.com";
const SMTP_URL_FORM =
  "must look like smtps://user:password@host, with any / ? or # in the password percent-encoded";

const environment = z
  .object({
    PORT: wholeNumber("must be a number from 0 to 65535", 65535).default(3000),
    HOST: z.string().default("127.0.0.1"),
    DATA_DIR: z
      .string()
      // Quoted, or set in a service file, it would make a folder named "~".
      .refine((path) => !path.startsWith("~"), "must spell out the home folder, since only a shell expands ~")
      .default(envPaths("gift-list", { suffix: "" }).data),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database")
      .optional(),
    DAILY_BACKUPS: numberOrOff("must be the number of backups to keep, from 0 to 365", 365).default(7),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: PUBLIC_URL_FORM })
      .transform((address) => new URL(address))
      .refine(({ href, origin }) => href === `${origin}/`, PUBLIC_URL_FORM)
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: SMTP_URL_FORM }).optional(),
    MAIL_FROM: z
      .string()
      .regex(/[^\s<]@[^\s>]/, "must be a mail address, such as Gift List <gifts@example.com>")
      .optional(),
    TRUST_PROXY: numberOrOff("must be the number of proxies in front of the server, such as 1", 32).default(
      0,
    ),
    SIGN_UP: z.enum(SIGN_UP_RULES, `must be one of ${SIGN_UP_RULES.join(", ")}`).default("open"),
    READ_LINKS: z.enum(LINK_READING, `must be one of ${LINK_READING.join(", ")}`).default("public"),
    RATE_LIMIT_SCALE: z.coerce
      .number("must be a number above 0")
      .positive("must be a number above 0")
      .default(1),
    WRITE_PADDING_MS: wholeNumber("must be a number of milliseconds from 0 to 1000", 1000).default(30),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
  })
  .refine((set) => !set.SMTP_URL || set.MAIL_FROM, { path: ["MAIL_FROM"], error: "is needed with SMTP_URL" });

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const filled = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(filled));
  if (error)
    throw new SetupError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join("\n"));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    dailyBackups: data.DAILY_BACKUPS,
    publicUrl: data.PUBLIC_URL?.origin,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? "Gift List <gift-list@localhost>",
    trustedProxyHops: data.TRUST_PROXY,
    signUp: data.SIGN_UP,
    readLinks: data.READ_LINKS,
    rateLimitScale: data.RATE_LIMIT_SCALE,
    writePaddingMs: data.WRITE_PADDING_MS,
    logLevel: data.LOG_LEVEL,
  };
}
