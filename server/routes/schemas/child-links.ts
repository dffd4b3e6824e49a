import * as api from "@shared/api";
import { z } from "zod";
import * as reply from "./reply";
import * as request from "./request";

const kind = z.enum(api.CHILD_LINK_KINDS);

export const newLinkBody = request.fields({ kind: request.oneOf(api.CHILD_LINK_KINDS) });
export const tokenBody = request.fields({
  token: z.string("Send the link's token.").trim().describe("What follows the # in the link."),
});
export const answerBody = request.fields({ answer: request.oneOf(["yes", "no"]) });

export const linkReply = reply.object<api.ChildLink>("ChildLink", { token: reply.text, url: reply.text });
export const offerReply = reply.object<api.ChildLinkOffer>("ChildLinkOffer", {
  kind,
  childName: reply.text,
  parentName: reply.text,
});
export const acceptedReply = reply.object<api.AcceptedChildLink>("AcceptedChildLink", {
  kind,
  listOwnerId: reply.id,
});
