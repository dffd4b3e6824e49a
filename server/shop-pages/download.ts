import { create } from "axios";
import type { LinkReading } from "../settings";
import { guardedAgents, mayFetch } from "./guard";
import type { Download } from "./page";

const MOST_REDIRECTS = 5;
/** Once unpacked. */
const MOST_BYTES = 5 * 1024 * 1024;
const DEADLINE_MS = 8000;

const KINDS = {
  page: { accept: "text/html,application/xhtml+xml", type: /^$|html/i },
  // Stores of photos often give them no type. The decoder goes by the content.
  photo: { accept: "image/jpeg,image/png,image/webp", type: /^(?!text)/i },
};

const client = create({
  adapter: "http",
  // Through a proxy from the environment, the guard would see only the proxy's address.
  proxy: false,
  responseType: "arraybuffer",
  maxRedirects: MOST_REDIRECTS,
  maxContentLength: MOST_BYTES,
  headers: { "User-Agent": "Mozilla/5.0 (compatible; GiftList link preview)" },
});

/** Null for whatever goes wrong. The request carries nothing about the person who asked. */
export async function download(
  link: string,
  kind: keyof typeof KINDS,
  reading: LinkReading,
): Promise<Download | null> {
  if (!mayFetch(link, reading)) return null;
  let url = new URL(link).href;
  const response = await client
    .get<Buffer>(url, {
      ...guardedAgents(reading),
      headers: { Accept: KINDS[kind].accept },
      signal: AbortSignal.timeout(DEADLINE_MS),
      beforeRedirect: ({ href }) => {
        url = String(href);
        if (!mayFetch(url, reading)) throw new Error("The redirect is not allowed.");
      },
    })
    .catch(() => null);
  const type = String(response?.headers["content-type"] ?? "");
  if (!response || !KINDS[kind].type.test(type)) return null;
  return { url, bytes: response.data, charset: /charset="?([\w-]+)/i.exec(type)?.[1] };
}
