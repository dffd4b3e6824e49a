import * as api from "@shared/api";
import { readLink } from "@shared/input/link";
import { readNote, readPrice } from "@shared/input/text";
import { LIMITS } from "@shared/limits";
import { z } from "zod";
import type { FieldsOf } from "./fields";
import * as reply from "./reply";
import * as request from "./request";

export const wishTextFields: FieldsOf<api.WishText> = {
  title: request.title,
  url: request.typed(readLink, "An http(s) link, or text that holds one.").nullish(),
  note: request.typed(readNote, request.upTo(LIMITS.note)).nullish(),
  priceText: request.typed(readPrice, request.upTo(LIMITS.priceText)).nullish(),
};
export const audienceFields: FieldsOf<api.Audience> = {
  groupIds: request.ids
    .nullable()
    .describe("The groups that see the wish. Null: all that see all of the owner's wishes. Empty: private."),
  alsoGroupIds: request.ids
    .optional()
    .describe(
      "With null `groupIds`: the groups that see only picked wishes, and that it is picked for. Default: as before.",
    ),
  inOtherGroups: request.flag
    .optional()
    .describe(
      "With `groupIds` on a child's wish: whether it stays in the groups that only another parent is in. Default: true, unless `groupIds` is empty.",
    ),
};
const inputFields: FieldsOf<api.WishInput> = {
  ...wishTextFields,
  quantity: request.count.nullish().describe("How many are wished for. Null: any number. Default: 1."),
  ...audienceFields,
  groupIds: audienceFields.groupIds.optional(),
};
export const wishBody = request.body<api.WishInput>(inputFields);
export const wishChangesBody = request.partialBody<api.WishInput>(inputFields);

export const sizeQuery = request.fields({ size: request.oneOf(["large", "thumb"]).default("large") });

export const priceReply = reply.object<api.Price>("Price", {
  amount: z.number().nonnegative().describe("The low end of a range."),
  currency: reply.optionalText.describe(
    "An ISO 4217 code (a plain `$` is USD), or `kr` or `Rs`. Null when none was written.",
  ),
});

export const wishFields: FieldsOf<api.Wish> = {
  id: reply.id,
  title: reply.text,
  url: reply.optionalText,
  note: reply.optionalText,
  priceText: reply.optionalText,
  price: priceReply.nullable().describe("Read from `priceText`, where that is unambiguous."),
  quantity: reply.count.nullable().describe("How many are wished for. Null: any number."),
  photoUrl: reply.optionalText.describe("A path on this server. Append `&size=thumb` for the thumbnail."),
  position: reply.count.describe("From 0, among what the viewer can see."),
  createdAt: reply.time,
  updatedAt: reply.time,
};
export const wishReply = reply.object<api.Wish>("Wish", wishFields);
