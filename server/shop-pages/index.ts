/** The only code that fetches from a shop. */
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { LinkPreview } from "@shared/api";
import type { Caller } from "../backend";
import { HttpError, TooManyRequests } from "../lib/http-error";
import { reencode, type Jpegs } from "../lib/images";
import { openImage } from "../lib/shrink";
import { drawOnQuotas } from "../services/rate-limits";
import type { Download } from "./page";
import { readInThread } from "./page-reader";
import { UNREAD } from "./unread";

/** The first bounds the memory, and the second keeps one person from taking every place. */
const AT_ONCE = { inAll: 16, perPerson: 4 };
/** Anything smaller is an icon or a tracking pixel. */
const SMALLEST_SIDE = 50;

/** For each fetch under way, the id of the person who asked. */
const underWay: string[] = [];

async function fetchFor<Result>(
  caller: Caller,
  link: string,
  kind: "page" | "photo",
  read: (download: Download) => Promise<Result>,
): Promise<Result | null> {
  const { userId, readLinks } = caller;
  if (readLinks === "off") return null;
  if (underWay.length >= AT_ONCE.inAll || underWay.filter((id) => id === userId).length >= AT_ONCE.perPerson)
    throw new TooManyRequests(new Date(Date.now() + 10_000));
  underWay.push(userId);
  try {
    await drawOnQuotas(caller, { shopFetches: userId });
    // Loaded with the first link, which keeps it out of the start-up time.
    const { download } = await import("./download");
    const fetched = await download(link, kind, readLinks);
    return fetched && (await read(fetched));
  } finally {
    underWay.splice(underWay.indexOf(userId), 1);
  }
}

export async function previewLink(caller: Caller, link: string): Promise<LinkPreview> {
  const preview = await fetchFor(caller, link, "page", (page) =>
    readInThread(page).catch((error: Error) => {
      caller.log.warn({ reason: error.message }, "A shop's page could not be parsed");
      return null;
    }),
  );
  return preview ?? UNREAD;
}

async function asJpegs({ bytes }: Download): Promise<Jpegs | null> {
  const folder = await mkdtemp(join(tmpdir(), "gift-list-photo-"));
  try {
    await writeFile(join(folder, "photo"), bytes);
    const jpegs = await reencode(join(folder, "photo"));
    const { width, height } = await (await openImage(jpegs.large)).metadata();
    return Math.min(width, height) < SMALLEST_SIDE ? null : jpegs;
  } catch (error) {
    if (error instanceof HttpError) return null;
    throw error;
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Re-encoded like an upload. Null when the shop gives no usable image. */
export const fetchShopPhoto = (caller: Caller, link: string): Promise<Jpegs | null> =>
  fetchFor(caller, link, "photo", asJpegs);
