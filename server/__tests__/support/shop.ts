/** A stand-in shop on loopback, which answers, redirects, refuses, stalls and sends too much. */
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { gzipSync } from "node:zlib";
import sharp from "sharp";

export const KETTLE = { title: "Stovetop Kettle, 2 litres", priceText: "£34.50" };

const PRODUCT_PAGE = `<!doctype html><title>${KETTLE.title} | Acme</title>
<meta property="og:site_name" content="Acme"><meta property="og:image" content="/logo.png">
<script type="application/ld+json">${JSON.stringify({
  "@type": "Product",
  name: KETTLE.title,
  image: "/photo.png",
  offers: { price: "34.50", priceCurrency: "GBP" },
})}</script><h1>${KETTLE.title}</h1>`;

const square = (side: number) =>
  sharp({ create: { width: side, height: side, channels: 3, background: "teal" } })
    .png()
    .toBuffer();

/** `?as=` says how it behaves, which leaves the path free for the words of a link. */
export async function startShop() {
  const requests: IncomingMessage[] = [];
  const held: (() => void)[] = [];
  let isHolding = true;
  const released = () => isHolding && new Promise<void>((resume) => held.push(resume));

  async function answer(request: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(request.url!, "http://127.0.0.1");
    const send = (body: string | Buffer, headers = {}, status = 200) =>
      void response.writeHead(status, { "Content-Type": "text/html", ...headers }).end(body);
    const hops = Number(searchParams.get("hops"));
    switch (searchParams.get("as") ?? pathname.slice(1)) {
      case "slow-photo":
        await released();
        return send(await square(300), { "Content-Type": "image/png" });
      case "photo.png":
        return send(await square(300), { "Content-Type": "image/png" });
      case "pixel.png":
        return send(await square(1), { "Content-Type": "image/png" });
      case "broken.png":
        return send("no image", { "Content-Type": "image/png" });
      case "redirect": {
        const Location = hops > 1 ? `/?as=redirect&hops=${hops - 1}` : (searchParams.get("to") ?? "/kettle");
        return send("", { Location, "Set-Cookie": "visitor=1" }, 302);
      }
      case "refusal":
        return send(PRODUCT_PAGE, {}, 403);
      case "robot-check":
        return send("<title>Just a moment...</title><h1>Checking your browser</h1>");
      case "slow":
        await released();
        return send(PRODUCT_PAGE);
      case "drip": {
        response.writeHead(200, { "Content-Type": "text/html" }).write(PRODUCT_PAGE);
        const drip = setInterval(() => response.write(" "), 200);
        return response.once("close", () => clearInterval(drip));
      }
      case "flood":
        return send(PRODUCT_PAGE.padEnd(6e6));
      case "packed-flood":
        return send(gzipSync(PRODUCT_PAGE.padEnd(6e6)), { "Content-Encoding": "gzip" });
      case "maze":
        return send("<div>".repeat(900_000));
      default:
        return send(gzipSync(PRODUCT_PAGE), { "Content-Encoding": "gzip" });
    }
  }

  const server = createServer((request, response) => {
    requests.push(request);
    void answer(request, response);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    requests,
    /** Resolves once this many slow requests are waiting. */
    async holds(count: number) {
      while (held.length < count) await once(server, "request");
    },
    release() {
      isHolding = false;
      for (const resume of held.splice(0)) resume();
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
