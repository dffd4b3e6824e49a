import { forkServer, serverAt, type TestServer } from "./server";

/** One server for the whole run: tests make their own people. Gives the function that stops it. */
export default async function startSharedServer(): Promise<() => Promise<void>> {
  // This one runs long enough to gain from an optimized database.
  const server = await forkServer({ nodeFlags: [] });
  process.env.TEST_SERVER = JSON.stringify(server);
  return server.close;
}

export const sharedServer = (): TestServer => serverAt(JSON.parse(process.env.TEST_SERVER!));
