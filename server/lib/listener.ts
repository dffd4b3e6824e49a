import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import { SetupError } from "./setup-error";

const DRAIN_MS = 10_000;
const IDLE_SWEEP_MS = 20;

export interface Listener {
  httpServer: Server;
  url: string;
}

export function listeningUrl(host: string, port: number): string {
  const shownHost = host === "0.0.0.0" || host === "::" ? "localhost" : isIPv6(host) ? `[${host}]` : host;
  return `http://${shownHost}:${port}`;
}

export async function listenOn(host: string, port: number): Promise<Listener> {
  // Longer than a proxy keeps an idle connection, so that it never reuses one that was just closed.
  const httpServer = createServer({ keepAliveTimeout: 125_000 }).listen(port, host);
  await once(httpServer, "listening").catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      code === "EADDRINUSE"
        ? `PORT ${port} is in use. Stop what is using it, or set another PORT.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${code}).`,
    );
  });
  return { httpServer, url: listeningUrl(host, (httpServer.address() as AddressInfo).port) };
}

/** Lets running requests finish while `close` waits for them, and ends each connection as it falls idle. */
export async function drain(httpServer: Server, close: () => Promise<void>): Promise<void> {
  httpServer.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
  const sweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), DRAIN_MS);
  await close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
