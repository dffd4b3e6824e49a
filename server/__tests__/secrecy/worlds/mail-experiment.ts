/** The owner's two worlds again, with the server's own mail switched on for everyone. */
import assert from "node:assert/strict";
import type { QueuedLetter } from "../../../lib/mail";
import { runMailRound } from "../../../mail/rounds";
import type { TestServer } from "../../support/server";
import { ANN } from "../histories/cast";
import { stepOf } from "../histories/lines";
import { withGiverAdded, type History } from "../histories/turns";
import type { State, Step } from "../model/state";
import { withoutSecretsOn } from "./owner-experiment";
import { writeScript } from "./script";
import { World } from "./world";

const MINUTE = 60_000;
const STEPS_BETWEEN_ROUNDS = 4;

/** Where it is about noon, so that no morning comes while a history plays. */
function zoneAtNoon(moment: number) {
  const hoursBehind = new Date(moment).getUTCHours() - 12;
  return { name: `Etc/GMT${hoursBehind < 0 ? "" : "+"}${hoursBehind}`, utcHour: 12 + hoursBehind };
}

/** Histories dwell on the owner's list, and would leave her digest empty. */
const newsFrom = ({ actor, number }: Step): Step => ({
  ...stepOf([actor, `POST /lists/${actor}/items`, { title: "News" }]),
  number,
});

async function mailOf(server: TestServer, cast: State, steps: (Step | null)[], start: number) {
  const { pool } = server.backend;
  // Rounds serve the whole database, so earlier worlds must be silent.
  await pool.query(`update users set email_proven = false where email_proven;
    update notices set awaited_mail = null where awaited_mail is not null`);
  const world = await World.of(server, cast);
  const zone = zoneAtNoon(start);
  await pool.query(
    "update users set email_proven = true, mail_digest = true, time_zone = $2 where id = any($1)",
    [cast.users.map(world.names.of), zone.name],
  );

  const [owners, others] = [[] as string[], [] as string[]];
  async function round(name: string, moment: number) {
    const letters: QueuedLetter[] = [];
    const courier = async (letter: QueuedLetter) => (letters.push(letter), "sent" as const);
    await runMailRound(server.backend, { courier, clock: () => new Date(moment) });
    for (const letter of letters.sort((a, b) => a.messageId.localeCompare(b.messageId))) {
      const text = `${name}: ${JSON.stringify(letter)}`.replace(/\b[\da-f]{32}\b/g, "a signature");
      if (letter.messageId.includes(world.names.of(ANN))) owners.push(world.blank(text));
      else others.push(text);
    }
  }

  for (const [index, step] of steps.entries()) {
    if (step) await world.perform(step);
    if (step?.route.endsWith("/nudge")) await world.perform(newsFrom(step));
    if (index % STEPS_BETWEEN_ROUNDS === 0) await round(`after write ${index}`, Date.now() + 11 * MINUTE);
  }
  await round("the next day", start + 24 * 60 * MINUTE);
  await round("a week before the cast's events", Date.UTC(2050, 11, 17, zone.utcHour));
  return { owners, others };
}

const kindsIn = (letters: string[]) => letters.map((letter) => /"messageId":"<(\w+)/.exec(letter)![1]);

/** Fails if the owner's mail tells the worlds apart, and gives what the history covered. */
export async function compareOwnersMail(server: TestServer, history: History) {
  const { cast, entries } = writeScript(withoutSecretsOn(ANN, ANN), withGiverAdded(history), false);
  const writes = entries.filter(({ step }) => !step.route.startsWith("GET"));
  const start = Date.now();
  const first = await mailOf(
    server,
    cast,
    writes.map(({ step }) => step),
    start,
  );
  const second = await mailOf(
    server,
    cast,
    writes.map(({ counterpart }) => counterpart),
    start,
  );
  assert.deepEqual(first.owners, second.owners);
  return [
    ...kindsIn(first.owners).map((kind) => `the owner gets ${kind}`),
    ...(first.others.length === second.others.length ? [] : ["the givers' mail differs"]),
  ];
}
