import type { CDPSession, Page, Request } from "@playwright/test";
import reference from "@/docs/openapi.json";

export const SERVER_FAULT = "Something went wrong on the server.";

// The server cannot be loaded here, and openapi.test.ts holds the reference to its route table.
const ROUTES = Object.entries(reference.paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`),
);

const PATTERNS = ROUTES.filter((name) => !name.startsWith("GET ")).map((name) => ({
  name,
  pattern: new RegExp(`^${name.replace(" ", " /api").replace(/:\w+/g, "[^/]+")}$`),
}));

export const WRITE_ROUTES = PATTERNS.map(({ name }) => name);

const writeAt = (method: string, url: string): string | undefined =>
  PATTERNS.find(({ pattern }) => pattern.test(`${method} ${new URL(url).pathname}`))?.name;

/** The connection between one page and the server, which can spoil the next request to one route. */
export class Line {
  /** The routes of the writes sent, in order. */
  readonly sent: string[] = [];
  /** What the server said when it refused one. */
  readonly refusals: string[] = [];
  private readonly underWay = new Set<Request>();

  constructor(
    private readonly page: Page,
    private readonly route: string,
  ) {
    page.on("request", (request) => {
      const name = writeAt(request.method(), request.url());
      // The app renews its recovery cookies by itself, whatever is being tried.
      if (!name || name === "PUT /auth/recovery") return;
      this.sent.push(name);
      this.underWay.add(request);
    });
    page.on("requestfailed", (request) => this.underWay.delete(request));
    page.on("response", async (response) => {
      if (!this.underWay.has(response.request())) return;
      const body = response.status() >= 400 && (await response.json().catch(() => undefined));
      if (body) this.refusals.push(body.error.message);
      this.underWay.delete(response.request());
    });
  }

  get isQuiet(): boolean {
    return this.underWay.size === 0;
  }

  forget(): void {
    this.sent.length = 0;
    this.refusals.length = 0;
  }

  /**
   * Runs `send`, and pauses its request or the reply until `spoil` has dealt with it. Playwright's own routing
   * would turn the cache off, and cannot pass an upload on.
   */
  private async intercept(
    requestStage: "Request" | "Response",
    send: () => Promise<unknown>,
    spoil: (devtools: CDPSession, requestId: string) => Promise<unknown>,
  ): Promise<void> {
    const devtools = await this.page.context().newCDPSession(this.page);
    const paused = new Promise<string>((resolve) =>
      devtools.on("Fetch.requestPaused", ({ requestId, request }) => {
        if (writeAt(request.method, request.url) === this.route) resolve(requestId);
        else devtools.send("Fetch.continueRequest", { requestId }).catch(() => undefined);
      }),
    );
    const urlPattern = `*/api${this.route.split(" ")[1]!.replace(/:\w+/g, "*")}*`;
    await devtools.send("Fetch.enable", { patterns: [{ urlPattern, requestStage }] });
    await send();
    await spoil(devtools, await paused);
    await devtools.detach();
  }

  /** The server acts on the request, and its reply is lost. */
  loseReply(send: () => Promise<unknown>): Promise<void> {
    return this.intercept("Response", send, (devtools, requestId) =>
      devtools.send("Fetch.failRequest", { requestId, errorReason: "Failed" }),
    );
  }

  /** The request hangs until `meanwhile` is done, and then fails without reaching the server. */
  stallThenFail(send: () => Promise<unknown>, meanwhile: () => Promise<unknown>): Promise<void> {
    return this.intercept("Request", send, async (devtools, requestId) => {
      await meanwhile();
      await devtools.send("Fetch.fulfillRequest", {
        requestId,
        responseCode: 500,
        responseHeaders: [{ name: "Content-Type", value: "application/json" }],
        body: btoa(JSON.stringify({ error: { code: "INTERNAL", message: SERVER_FAULT } })),
      });
    });
  }
}
