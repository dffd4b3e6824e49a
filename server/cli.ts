#!/usr/bin/env node
import { constants } from "node:os";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { version } from "../package.json";
import { restoreBackup, writeBackup } from "./db/backup";
import { locateDatabase } from "./db/open";
import { createLog } from "./lib/log";
import { SetupError } from "./lib/setup-error";
import { readSettings, type Settings } from "./settings";
import { startServer } from "./start";

const HELP = `Gift List ${version}: shared wish lists, with the web app and its server in one.

Usage
  gift-list                  Start the server
  gift-list backup <file>    Write everything, photos included, to a file
  gift-list restore <file>   Read a backup into an empty database
  gift-list --help, -h       Show this text
  gift-list --version, -v    Show the version

Settings, as environment variables
  PORT               Port to listen on (3000)
  HOST               Address to listen on (127.0.0.1; 0.0.0.0 lets other devices in)
  DATA_DIR           Folder of the embedded database, the outbox and uploads (your user's data folder)
  DATABASE_URL       PostgreSQL to use in place of the embedded database
  PUBLIC_URL         Address that links in mail and invites begin with (the listening address)
  SMTP_URL           Server to send mail through (none: mail is written to the outbox)
  MAIL_FROM          Sender of mail, needed with SMTP_URL
  TRUST_PROXY        Number of proxies in front of the server (off)
  READ_LINKS         Shop pages that the server may fetch: public, off or loopback (public)
  RATE_LIMIT_SCALE   Multiplies every limit on the rate of requests (1)
  WRITE_PADDING_MS   Least time that an edit takes, so that its time gives no claim away (30)
  LOG_LEVEL          debug, info, warn, error or silent (info)`;

const misuse = (problem: string): SetupError => new SetupError(`${problem} See gift-list --help.`);

async function serve(settings: Settings): Promise<void> {
  const location = locateDatabase(settings);
  const server = await startServer(settings, location);
  // Ctrl+C under npm arrives twice, from the terminal and from npm, so the listeners stay on.
  const stopAsked = new Promise((asked) => process.on("SIGINT", asked).on("SIGTERM", asked));

  console.log(`Gift List is ready at ${server.url}`);
  console.log(`Data: ${location.kind === "embedded" ? location.folder : "the PostgreSQL of DATABASE_URL"}`);
  if (!settings.smtpUrl) console.log(`Mail: not sent, but written to ${join(settings.dataDir, "outbox")}`);
  if (!settings.publicUrl && ["0.0.0.0", "::"].includes(settings.host))
    console.log("Links: invitations and mail point to localhost. Set PUBLIC_URL for other devices.");

  await stopAsked;
  await server.close();
}

async function transfer(direction: "backup" | "restore", file: string, settings: Settings): Promise<void> {
  const move = direction === "backup" ? writeBackup : restoreBackup;
  // Left to Node, a signal would skip the exit handler that removes an unfinished backup.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const)
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  await move(locateDatabase(settings), file, createLog(settings.logLevel));
  console.log(direction === "backup" ? `Backed up to ${file}` : `Restored from ${file}`);
}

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

  const [command, file, ...extra] = positionals;
  if (command === undefined) return serve(readSettings(process.env));
  if (command !== "backup" && command !== "restore") throw misuse(`There is no command "${command}".`);
  if (!file || extra.length > 0) throw misuse(`gift-list ${command} takes one file.`);
  return transfer(command, resolve(file), readSettings(process.env));
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
