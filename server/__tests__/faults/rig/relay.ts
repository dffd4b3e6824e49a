import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import type { TestContext } from "node:test";

export interface Relay {
  /** The database's address by way of the relay. */
  url: string;
  /** Breaks every connection and refuses new ones, as a stopped PostgreSQL does. */
  cut(): Promise<void>;
  mend(): Promise<void>;
}

export async function relayTo(t: TestContext, databaseUrl: string): Promise<Relay> {
  const target = new URL(databaseUrl);
  const open = new Set<Socket>();
  const listener = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      open.add(from);
      from.on("error", () => {}).on("close", () => to.destroy());
      from.pipe(to);
    }
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  const { port } = listener.address() as AddressInfo;

  async function cut(): Promise<void> {
    open.forEach((socket) => socket.destroy());
    open.clear();
    await new Promise((closed) => listener.close(closed));
  }
  t.after(cut);

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    cut,
    mend: async () => void (await once(listener.listen(port, "127.0.0.1"), "listening")),
  };
}
