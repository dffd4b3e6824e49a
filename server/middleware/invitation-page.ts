import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { tidyInviteCode } from "@shared/input/invite";
import { withInvitation } from "@shared/ready-page";
import { Router, type ErrorRequestHandler, type RequestHandler } from "express";
import type { Backend } from "../backend";
import { previewInvitation } from "../services/invitations";
import { limitRequests, networkOf } from "./request-limits";
import { noStore } from "./security-headers";

/** After any failure the plain page is sent. The app then asks for the group itself, and explains the answer. */
const sendPlainPage: ErrorRequestHandler = (_error, _request, _response, next) => next();

/** Names the group in an invitation's page, which saves a round trip. It is the API's look-up, with its limits. */
export function serveInvitationPage(backend: Backend, folder: string): Router {
  const sendNamedPage: RequestHandler = async (request, response) => {
    const code = String(request.params.code);
    const { groupName } = await previewInvitation({ ...backend, network: networkOf(request) }, code);
    const page = withInvitation(
      await readFile(join(folder, "index.html"), "utf8"),
      tidyInviteCode(code),
      groupName,
    );
    const packed = request.acceptsEncodings("gzip") && (await promisify(gzip)(page));
    if (packed) response.set("Content-Encoding", "gzip");
    response
      .vary("Accept-Encoding")
      .type("html")
      .send(packed || page);
  };
  return Router()
    .get("/join/:code", limitRequests(backend.rateLimitScale), noStore, sendNamedPage)
    .use(sendPlainPage);
}
