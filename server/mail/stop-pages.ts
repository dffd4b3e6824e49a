/** Plain HTML with no script, so that a scanner that opens the link changes nothing. No user's text is in it. */
import { MAIL_KINDS } from "@shared/api";
import { Router, type RequestHandler } from "express";
import { z } from "zod";
import type { Backend } from "../backend";
import { limitRequests } from "../middleware/request-limits";
import { noStore } from "../middleware/security-headers";
import { isGenuine, MAIL_NAMES, STOP_PAGES, stopMail, type StopLink } from "./stop-links";

const linkParts = z.object({ kind: z.enum(MAIL_KINDS), userId: z.guid(), signature: z.string() });

const page = (heading: string, body: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Emails · Gift List</title>
<style>
  main { max-width: 26rem; margin: 18vh auto 0; padding: 0 12px; font: 1rem/1.5 system-ui, sans-serif }
  h1 { font-size: 1.5rem; line-height: 1.25 }
  a { color: inherit }
  button { width: 100%; padding: 14px; border: 0; border-radius: 12px; background: #d34247; color: #fff;
    font: inherit; font-weight: 600; cursor: pointer }
  button:active { opacity: 0.8 }
</style>
<main><p>Gift List</p><h1>${heading}</h1>${body}</main>
</html>`;

const TO_SETTINGS = `<p>Choose which emails you get in <a href="/settings">Settings</a>.</p>`;
const STOP_BUTTON = `<form method="post"><button>Stop these emails</button></form>`;

export function stopPages(backend: Backend): Router {
  const answer =
    (respond: (link: StopLink) => Promise<string>): RequestHandler =>
    async (request, response) => {
      const link = linkParts.safeParse(request.params).data;
      if (link && (await isGenuine(backend.db, link))) response.send(await respond(link));
      else response.status(404).send(page("This link no longer works", TO_SETTINGS));
    };
  const ask = answer(async ({ kind }) => page(`Stop emails with ${MAIL_NAMES[kind]}?`, STOP_BUTTON));
  // The button, or a mail app's own one (RFC 8058).
  const stop = answer(async (link) => {
    await stopMail(backend, link);
    return page(`You will get no more emails with ${MAIL_NAMES[link.kind]}`, TO_SETTINGS);
  });
  const path = `${STOP_PAGES}/:kind/:userId/:signature`;
  return Router()
    .use(STOP_PAGES, noStore, limitRequests(backend.rateLimitScale))
    .get(path, ask)
    .post(path, stop);
}
