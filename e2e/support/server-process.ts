// Runs in a process of its own, since the embedded database works in neither test runner's module loader.
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { startThrowawayServer } from "@/scripts/lib/throwaway-server";
import * as seeds from "./seeds";
import type { ServerAddress } from "./server";

void startThrowawayServer(JSON.parse(process.argv[2]!)).then(async ({ url, outbox, close, pool }) => {
  const seeder = createServer(async (request, response) => {
    try {
      const [name, ...args] = (await json(request)) as [keyof typeof seeds, ...unknown[]];
      response.end(JSON.stringify({ result: await Reflect.apply(seeds[name], null, [pool, ...args]) }));
    } catch (error) {
      response.end(JSON.stringify({ error: String(error) }));
    }
  });
  await once(seeder.listen(0, "127.0.0.1"), "listening");
  // The channel also closes when the test runner is killed, so no server is left behind.
  process.once("disconnect", () => seeder.close(close));
  const seedUrl = `http://127.0.0.1:${(seeder.address() as AddressInfo).port}`;
  process.send?.({ url, outbox, seedUrl } satisfies ServerAddress);
});
