import {
  acceptChildLink,
  createChildLink,
  previewChildLink,
  withdrawChildLinks,
} from "../services/child-links";
import { answerNamesake } from "../services/namesakes";
import { route } from "./route";
import {
  acceptedReply,
  answerBody,
  linkReply,
  newLinkBody,
  offerReply,
  tokenBody,
} from "./schemas/child-links";

export const childLinkRoutes = [
  route(
    "POST /children/:id/links",
    {
      summary: "Make a link, good once and for seven days, to move my child's list or add a co-parent",
      body: newLinkBody,
      reply: linkReply,
      status: 201,
    },
    (caller, { params, body }) => createChildLink(caller, params.id, body.kind),
  ),
  route("DELETE /children/:id/links", { summary: "Cancel my child's unused links" }, (caller, { params }) =>
    withdrawChildLinks(caller, params.id),
  ),
  // A POST, since addresses end up in proxies' logs.
  route(
    "POST /children/links/preview",
    { summary: "See what a child link would do", body: tokenBody, reply: offerReply },
    (caller, { body }) => previewChildLink(caller, body.token),
  ),
  route(
    "POST /children/links/accept",
    { summary: "Take over a child's list, or become a co-parent", body: tokenBody, reply: acceptedReply },
    (caller, { body }) => acceptChildLink(caller, body.token),
  ),
  route(
    "PUT /children/:id/namesakes/:userId",
    { summary: "Say whether a child with my first name is me. A parent may say no", body: answerBody },
    (caller, { params, body }) => answerNamesake(caller, params.id, params.userId, body.answer),
  ),
];
