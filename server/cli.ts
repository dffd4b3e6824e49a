#!/usr/bin/env node
import { constants } from "node:os";
import { parseArgs } from "node:util";
import { version } from "../package.json";
import { serve } from "./commands/serve";
import { SetupError } from "./lib/setup-error";
import { readSettings } from "./settings";

const HELP = `Gift List ${version}: shared wish lists, with the web app and its server in one.

Usage
  gift-list                       Start the server
  gift-list backup <file>         Write everything, photos included, to a file, also while the server runs
  gift-list restore <file>        Read a backup into an empty database
  gift-list sign-in-link <email>  Print a link that signs that address in, or up, without mail
  gift-list --help, -h            Show this text
  gift-list --version, -v         Show the version

Settings, as environment variables
  PORT               Port to listen on (3000)
  HOST               Address to listen on (127.0.0.1; 0.0.0.0 lets other devices in)
  DATA_DIR           Folder of the embedded database, backups, outbox and uploads (your user's data folder)
  DATABASE_URL       PostgreSQL to use in place of the embedded database
  DAILY_BACKUPS      Number of daily backups to keep in DATA_DIR, or 0 for none (7)
  PUBLIC_URL         Address that links in mail and invites begin with (the listening address)
  SMTP_URL           Server to send mail through (none: mail is written to the outbox)
  MAIL_FROM          Sender of mail, needed with SMTP_URL
  TRUST_PROXY        Number of proxies in front of the server (off)
  SIGN_UP            open, or invited: after the first account, a new one needs an invitation (open)
  READ_LINKS         Shop pages that the server may fetch: public, off or loopback (public)
  RATE_LIMIT_SCALE   Multiplies every limit on the rate of requests (1)
  WRITE_PADDING_MS   Least time that an edit takes, so that its time gives no claim away (30)
  LOG_LEVEL          debug, info, warn, error or silent (info)`;

const misuse = (problem: string): SetupError => new SetupError(`${problem} See gift-list --help.`);

// Loaded on demand, so that a server's embedded database can begin to start before most code is read.
const COMMANDS = new Map([
  ["backup", { takes: "file", load: async () => (await import("./commands/backup")).backUp }],
  ["restore", { takes: "file", load: async () => (await import("./commands/backup")).restore }],
  [
    "sign-in-link",
    { takes: "email address", load: async () => (await import("./commands/sign-in-link")).printSignInLink },
  ],
]);

async function runCommand(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { help: { type: "boolean", short: "h" }, version: { type: "boolean", short: "v" } },
    strict: false,
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);
  const [unknownOption] = Object.keys(values);
  if (unknownOption) throw misuse(`There is no option "${unknownOption}".`);

  const [name, argument, ...extra] = positionals;
  if (name === undefined) return serve(readSettings(process.env));
  const command = COMMANDS.get(name);
  if (!command) throw misuse(`There is no command "${name}".`);
  if (!argument || extra.length > 0) throw misuse(`gift-list ${name} takes one ${command.takes}.`);
  // Left to Node, a signal would skip the exit handler that removes an unfinished backup.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const)
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  const run = await command.load();
  return run(readSettings(process.env), argument);
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
