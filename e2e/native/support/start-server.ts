import { forkServer } from "../../support/server";

/** One server for the whole run: tests make their own people. */
export default async function startServerForApp(): Promise<void> {
  const server = await forkServer();
  process.env.EXPO_PUBLIC_API_URL = server.url;
  process.env.TEST_SERVER = JSON.stringify(server);
  Object.assign(globalThis, { stopServer: server.close });
}
