import * as api from "@shared/api";
import { readClaimNote } from "@shared/input/text";
import { LIMITS } from "@shared/limits";
import { z } from "zod";
import type { FieldsOf } from "./fields";
import { wishReply } from "./items";
import { giftChangeFields, giftFactFields, occasionReply } from "./occasions";
import { person } from "./people";
import * as reply from "./reply";
import * as request from "./request";

const shareFields: FieldsOf<api.ShareInput> = {
  ...giftChangeFields,
  anonymous: request.flag,
  today: request.date
    .optional()
    .describe("The device's date, for a new claim's occasion. Default: the server's."),
  count: request.count.optional().describe("How many to take of a wish for several. Default: 1."),
};
const claimFields: FieldsOf<api.ClaimInput> = {
  ...shareFields,
  open: request.flag.optional().describe("Whether any giver may join. It applies to a wish for one."),
  note: request.typed(readClaimNote, `For other givers. ${request.upTo(LIMITS.claimNote)}`).nullish(),
};
export const shareBody = request.body<api.ShareInput>(shareFields);
export const claimBody = request.body<api.ClaimInput>(claimFields);
export const claimChangesBody = request.partialBody<api.ClaimChanges>({
  ...claimFields,
  status: request.oneOf(api.CLAIM_STATUSES),
  changeSeen: z.literal(true, "Must be true."),
});

export const recordChangesBody = request.body<api.GiftChanges>(giftChangeFields);

export const claimsQuery = request.body<api.ClaimsQuery>({
  from: request.date
    .optional()
    .describe("Leaves out what is given, unless its occasion is on or after this date."),
  given: request.oneOf(["true"]).optional().describe("Only what is given."),
  recipientId: request.anyId.optional().describe("With `given`: only to this person."),
});

export const claimReply = reply.object<api.Claim>("Claim", {
  status: z
    .enum(api.CLAIM_STATUSES)
    .describe("Of my own part. For anyone else, purchased once every part is."),
  anonymous: reply.flag,
  mine: reply.flag.describe("I am one of its givers."),
  claimer: reply.named.nullable().describe("I, if I am a giver, and otherwise the first giver."),
  open: reply.flag.describe("Others may join: it was opened, or some of several are left."),
  note: reply.optionalText,
  givers: z.array(
    reply.object<api.ClaimGiver>("ClaimGiver", {
      mine: reply.flag,
      count: reply.count.describe("How many they take. 0: they give together with the giver before them."),
      giver: reply.named.nullable(),
    }),
  ),
  given: reply.flag
    .optional()
    .describe("My share is given. For anyone else: all of it is. Left out if false."),
  oldSince: reply.text
    .optional()
    .describe(`\`YYYY-MM\`, on a claim that is unpurchased after ${LIMITS.oldClaimDays} days.`),
  occasion: occasionReply.optional().describe("Only in the reply to my own write."),
});

export const claimsReply = reply.object<api.ClaimsReply>("MyClaims", {
  claims: z.array(
    reply.object<api.MyClaim>("MyClaim", {
      ...giftFactFields,
      item: wishReply,
      recipient: person,
      status: z.enum(api.CLAIM_STATUSES),
      anonymous: reply.flag,
      given: reply.flag.describe("Marked so, or purchased and received."),
      received: reply.flag.describe("The wish has left its list."),
      noLongerNeeded: reply.flag.describe("Received before it was purchased."),
      changed: reply.flag.describe("Edited by someone else since it was claimed."),
      isIdea: reply.flag,
      inSight: reply.flag.describe(
        "False for a purchase whose wish is now hidden: only the title and name remain.",
      ),
      purchasedAs: reply.optionalText.describe("The title that it had when it was purchased or given."),
      claim: claimReply
        .nullable()
        .describe(
          "Set, until it is given, if it has other givers or a note, is open, or is on a wish for several.",
        ),
    }),
  ),
  records: z
    .array(
      reply.object<api.GiftRecord>("GiftRecord", {
        ...giftFactFields,
        id: reply.id,
        title: reply.text.describe("As it was when bought."),
        recipientId: reply.id.nullable(),
        recipientName: reply.optionalText.describe("Null once that person is deleted."),
        given: reply.flag,
      }),
    )
    .describe("Purchases whose claim is gone."),
  hasGiven: reply.flag.describe("Whether I have given anything, in this reply or not."),
});
