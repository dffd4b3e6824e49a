import type { BrowserContext, Page } from "@playwright/test";

/** A failure that a test brings about on purpose: a status, or requests that get no answer at all. */
export type ExpectedFailure = number | "network";

function isReportOf(failure: ExpectedFailure, consoleText: string): boolean {
  return failure === "network"
    ? /^Failed to load resource: net::ERR_|^WebSocket connection to .* failed/.test(consoleText)
    : consoleText.startsWith(`Failed to load resource: the server responded with a status of ${failure}`);
}

interface Declaration {
  failure: ExpectedFailure;
  path: string;
}

const matches = ({ failure, path }: Declaration, text: string): boolean =>
  isReportOf(failure, text) && text.includes(path);

/** Collects what no page may ever do: log an error, throw, or contact another host. */
export class PageWatch {
  private readonly seen: string[] = [];
  private readonly expected: Declaration[] = [];
  private readonly allowed: Declaration[] = [];

  constructor(private readonly serverUrl: string) {}

  observe(context: BrowserContext): void {
    context.on("console", (message) => {
      if (message.type() === "error") this.seen.push(`${message.text()} (${message.location().url})`);
    });
    context.on("weberror", (thrown) => this.seen.push(`Uncaught ${thrown.error().stack}`));
    context.on("request", (request) => this.checkHost(request.url()));
    const watchSockets = (page: Page) => page.on("websocket", (socket) => this.checkHost(socket.url()));
    context.pages().forEach(watchSockets);
    context.on("page", watchSockets);
  }

  expectFailure(failure: ExpectedFailure, path = ""): void {
    this.expected.push({ failure, path });
  }

  allowFailure(failure: ExpectedFailure, path = ""): void {
    this.allowed.push({ failure, path });
  }

  get problems(): string[] {
    const declared = [...this.expected, ...this.allowed];
    return this.seen.filter((text) => !declared.some((declaration) => matches(declaration, text)));
  }

  /** The expected failures that have not happened. */
  get missing(): Declaration[] {
    return this.expected.filter((declaration) => !this.seen.some((text) => matches(declaration, text)));
  }

  private checkHost(url: string): void {
    // data: and blob: addresses have no host.
    const { host } = new URL(url);
    if (host && host !== new URL(this.serverUrl).host) this.seen.push(`Contacted another host: ${url}`);
  }
}
