import { before } from "node:test";
import { Actor, freshEmail, SAMPLE_PASSWORD } from "@/scripts/lib/actor";
import { addAccount } from "./accounts";
import { startTestServer, type TestServer } from "./server";
import { afterAllFiles } from "./teardown";

async function startSharedServer(): Promise<TestServer> {
  const server = await startTestServer();
  afterAllFiles(server.close);

  async function person(name: string): Promise<Actor> {
    const email = freshEmail();
    const { id, token } = await addAccount(server.backend.pool, email, name);
    return new Actor(server.serverUrl, id, name, email, SAMPLE_PASSWORD, token);
  }
  return { ...server, people: (...names) => Promise.all(names.map(person)) } as TestServer;
}

let shared: Promise<TestServer> | undefined;

/**
 * Like `useTestServer`, for tests that look only at the people whom they make. The files of a process then start
 * one database and plan each statement once. `people` stores accounts without signing them up.
 */
export function useSharedServer(): TestServer {
  const server = {} as TestServer;
  before(async () => void Object.assign(server, await (shared ??= startSharedServer())));
  return server;
}
