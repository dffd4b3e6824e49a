import { text } from "node:stream/consumers";
import { readNewEmail } from "@shared/input/account";
import { LIMITS } from "@shared/limits";
import type { Backend } from "../backend";
import { withExistingDatabase } from "../db/existing";
import { appliedMigrations, knownMigrations } from "../db/migrate";
import { locateDatabase } from "../db/open";
import { dbOn } from "../db/statement";
import { listeningUrl } from "../lib/listener";
import { createLog } from "../lib/log";
import { SetupError } from "../lib/setup-error";
import { createOperatorLink } from "../services/sign-in-mail";
import type { Settings } from "../settings";
import { askRunningServer } from "./control-socket";

/** Makes a link, and gives what the command prints. The first line is the link alone, for scripts. */
export async function issueSignInLink(
  backend: Pick<Backend, "db" | "publicUrl">,
  email: string,
): Promise<string> {
  const { url, code } = await createOperatorLink(backend, email);
  return [
    url,
    `Or, in the app: "Email me a link", ${email}, "I already have a code", ${code}.`,
    `Either works once, for ${LIMITS.signInLinkMinutes} minutes, for whoever holds it.`,
  ].join("\n");
}

const issueWithoutServer = (settings: Settings, email: string): Promise<string> =>
  withExistingDatabase(locateDatabase(settings), createLog(settings.logLevel), async ({ pool }) => {
    if ((await appliedMigrations(pool)).length !== knownMigrations().length)
      throw new SetupError(
        "This database was last used by another release of Gift List. Start this one first.",
      );
    const publicUrl = settings.publicUrl ?? listeningUrl(settings.host, settings.port);
    if (!settings.publicUrl)
      console.error(`PUBLIC_URL is not set here, so the link begins with ${publicUrl}.`);
    return issueSignInLink({ db: dbOn(pool), publicUrl }, email);
  });

export async function printSignInLink(settings: Settings, address: string): Promise<void> {
  const email = readNewEmail(address);
  if (!email.ok) throw new SetupError(email.message);
  const reply = await askRunningServer(locateDatabase(settings), "sign-in-link", email.value);
  console.log(await (reply ? text(reply) : issueWithoutServer(settings, email.value)));
}
