// `npm run demo`: the real server with sample people in it, on a database that is gone when it stops.
import { SetupError } from "@/server/lib/setup-error";
import { SAMPLE_PASSWORD } from "../lib/actor";
import { startThrowawayServer } from "../lib/throwaway-server";
import { seedSample } from "./seed";
import type { Giver } from "./wishes";

const WHO_IS_WHO: Record<Giver, string> = {
  maya: "start here: a parent of Lily and Ben, in all three groups",
  tom: "their other parent",
  rose: "their grandmother, who cannot see what has been claimed for her",
  jack: "their uncle, whose list could do with a nudge",
  priya: "runs the gift swap at Maya's work",
  daniel: "a colleague",
};

async function runDemo(): Promise<void> {
  const { PORT = "3000", HOST, PUBLIC_URL } = process.env;
  const server = await startThrowawayServer({ PORT, HOST, PUBLIC_URL, READ_LINKS: "off" });
  const stopAsked = new Promise((asked) => process.on("SIGINT", asked).on("SIGTERM", asked));
  const { people } = await seedSample(server.url);

  console.log(`The Gift List demo is ready at ${server.url}\n`);
  console.log(`Everyone's password is ${SAMPLE_PASSWORD}`);
  for (const [giver, role] of Object.entries(WHO_IS_WHO)) {
    console.log(`  ${people[giver as Giver].email.padEnd(21)}${role}`);
  }
  console.log(`\nMail is written to ${server.outbox}. Nothing is kept when the demo stops.`);

  await stopAsked;
  await server.close();
}

runDemo().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
