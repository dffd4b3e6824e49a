import type * as api from "@shared/api";
import { readPrice } from "@shared/input/text";
import { LIMITS } from "@shared/limits";
import type { FieldsOf } from "./fields";
import { priceReply } from "./items";
import * as reply from "./reply";
import * as request from "./request";

export const giftChangeFields: FieldsOf<api.GiftChanges> = {
  occasion: request
    .body<api.OccasionChoice>({ eventId: request.anyId, date: request.date })
    .nullish()
    .describe("One date of an event in a group of mine. Left out on a new claim: the recipient's next."),
  paid: request.typed(readPrice, `Only I see it. ${request.upTo(LIMITS.priceText)}`).nullish(),
  given: request.flag.optional(),
};

export const occasionReply = reply.object<api.Occasion>("Occasion", {
  eventId: reply.id.nullable().describe("Null once the event is gone, or is in none of my groups."),
  title: reply.text,
  date: reply.date,
});

export const giftFactFields: FieldsOf<api.GiftFacts> = {
  occasion: occasionReply.nullable(),
  paid: reply.optionalText,
  cost: priceReply.nullable().describe("What I paid, or else the wish's price for as many as I took."),
  since: reply.time.describe("When it was claimed. For a record, when it was purchased."),
};
