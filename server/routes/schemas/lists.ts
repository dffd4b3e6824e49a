import * as api from "@shared/api";
import { readAbout } from "@shared/input/text";
import { LIMITS } from "@shared/limits";
import { z } from "zod";
import { claimReply } from "./claims";
import { audienceFields, wishFields, wishReply, wishTextFields } from "./items";
import { person } from "./people";
import * as reply from "./reply";
import * as request from "./request";

export const ideaBody = request.body<api.IdeaInput>({
  ...wishTextFields,
  claim: request
    .body<NonNullable<api.IdeaInput["claim"]>>({
      anonymous: request.flag,
      status: request.oneOf(api.CLAIM_STATUSES).default("claimed"),
    })
    .nullish()
    .transform((claim) => claim ?? undefined),
});
export const itemIdsBody = request.fields({
  itemIds: z
    .array(z.string("Must be an id."), "Must be a list of ids.")
    .transform((list) => list.flatMap((id) => request.anyId.safeParse(id).data ?? [])),
});
export const audienceBody = request.body<api.AudienceChange>({ ...itemIdsBody.shape, ...audienceFields });
export const aboutBody = request.fields({
  about: request.typed(readAbout, request.upTo(LIMITS.about)).nullable(),
});
export const nudgeBody = request.fields({ groupId: request.anyId });

// Other values are ignored and not refused: no address may give an owner anything but the owner's view.
export const viewQuery = request.fields({
  view: z.unknown().optional().describe("`owner` gives a parent the child's list without claims and ideas."),
}) as z.ZodType<{ view?: unknown }, { view?: "owner" }>;

const groupIds = z
  .array(reply.id)
  .nullable()
  .describe("Null: all groups that see all of the owner's wishes. Empty, without `inOtherGroups`: private.");
const inOtherGroups = reply.flag
  .optional()
  .describe("True on a child's wish that is limited to a group that only another parent is in.");
const alsoGroupIds = z
  .array(reply.id)
  .optional()
  .describe("With null `groupIds`: the other groups that the wish is picked for, if any.");
export const ownerList = reply.object<api.OwnerList>("OwnerList", {
  owner: person,
  about: reply.optionalText,
  items: z.array(
    reply.object<api.OwnWish>("OwnWish", { ...wishFields, groupIds, alsoGroupIds, inOtherGroups }),
  ),
  namesake: z
    .enum(["unanswered", "yes"])
    .optional()
    .describe("Set on the list of a child who may be the viewer."),
});
const claimedFields = { ...wishFields, claim: claimReply.nullable() };
const giverList = reply.object<api.GiverList>("GiverList", {
  owner: person,
  about: reply.optionalText,
  items: z.array(
    reply.object<api.GiverWish>("GiverWish", {
      ...claimedFields,
      groupIds: groupIds.optional(),
      alsoGroupIds,
      inOtherGroups,
    }),
  ),
  ideas: z.array(reply.object<api.Idea>("Idea", { ...claimedFields, canEdit: reply.flag })),
});
export const listReply: z.ZodType<api.WishList> = z.union([ownerList, giverList]).meta({ id: "List" });
export const receivedReply = reply.object<api.ReceivedReply>("Received", { items: z.array(wishReply) });
