import type { LinkDetails, LinkPreview } from "@shared/api";
import { readLink } from "@shared/input/link";
import { accept, reject, type Reader } from "@shared/input/reading";
import { LIMITS } from "@shared/limits";
import { z } from "zod";
import { fillFromLink } from "../services/link-details";
import { previewLink } from "../shop-pages";
import { route } from "./route";
import { priceReply, wishReply, wishTextFields } from "./schemas/items";
import * as reply from "./schemas/reply";
import * as request from "./schemas/request";

const readRequiredLink: Reader<string> = (typed) => {
  const link = readLink(typed);
  if (!link.ok) return link;
  return link.value ? accept(link.value) : reject("Enter a link.");
};
const url = request.typed(readRequiredLink, "An http(s) link, or text that holds one.");

const NOT_AN_IMAGE_LINK = `Must be an http(s) link of up to ${LIMITS.link} characters.`;

const detailsBody = request.body<LinkDetails>({
  url,
  title: request.title.nullish().describe("Replaces only a title that is made of the link's words or host."),
  priceText: wishTextFields.priceText,
  imageUrl: z
    .url({ protocol: /^https?$/, error: NOT_AN_IMAGE_LINK })
    .max(LIMITS.link, NOT_AN_IMAGE_LINK)
    .nullish(),
});

const previewReply = reply.object<LinkPreview>("LinkPreview", {
  title: reply.optionalText,
  priceText: reply.optionalText,
  price: priceReply.nullable(),
  imageUrl: reply.optionalText.describe(
    "The photo's address at the shop, for `PUT /items/{id}/link-details`.",
  ),
});

// Neither answers a handed-over session: a child should not be able to bring any picture of the web onto the phone.
export const linkPreviewRoutes = [
  route(
    "POST /link-previews",
    {
      summary: "Read a shop's page. Every field is null if it cannot be read",
      body: request.fields({ url }),
      reply: previewReply,
    },
    (caller, { body }) => previewLink(caller, body.url),
  ),
  route(
    "PUT /items/:id/link-details",
    {
      summary: "Fill in what an item still lacks from a preview, if it still has that link",
      body: detailsBody,
      reply: wishReply,
    },
    (caller, { params, body }) => fillFromLink(caller, params.id, body),
  ),
];
