import * as api from "@shared/api";
import { z } from "zod";
import { wishReply } from "./items";
import { person } from "./people";
import * as reply from "./reply";
import * as request from "./request";

export const claimBody = request.fields({ anonymous: request.flag });
export const claimChangesBody = request.partialBody<api.ClaimChanges>({
  status: request.oneOf(api.CLAIM_STATUSES),
  anonymous: request.flag,
  changeSeen: z.literal(true, "Must be true."),
});

export const recordChangesBody = request.fields({ given: request.flag });

export const claimReply = reply.object<api.Claim>("Claim", {
  status: z.enum(api.CLAIM_STATUSES),
  anonymous: reply.flag,
  mine: reply.flag,
  claimer: reply.named.nullable(),
});

export const claimsReply = reply.object<api.ClaimsReply>("MyClaims", {
  claims: z.array(
    reply.object<api.MyClaim>("MyClaim", {
      item: wishReply,
      recipient: person,
      status: z.enum(api.CLAIM_STATUSES),
      anonymous: reply.flag,
      given: reply.flag.describe("Purchased and received, or an idea marked as given."),
      noLongerNeeded: reply.flag.describe("Received before it was purchased."),
      changed: reply.flag.describe("Edited by someone else since it was claimed."),
      isIdea: reply.flag,
      inSight: reply.flag.describe(
        "False for a purchase whose wish is now hidden: only the title and name remain.",
      ),
      purchasedAs: reply.optionalText.describe("The title that it had when it was purchased or given."),
    }),
  ),
  records: z
    .array(
      reply.object<api.GiftRecord>("GiftRecord", {
        id: reply.id,
        title: reply.text.describe("As it was when bought."),
        recipientId: reply.id.nullable(),
        recipientName: reply.optionalText.describe("Null once that person is deleted."),
        given: reply.flag,
      }),
    )
    .describe("Purchases whose claim is gone."),
});
