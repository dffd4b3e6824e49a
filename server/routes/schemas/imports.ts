import type * as api from "@shared/api";
import { LIMITS } from "@shared/limits";
import { z } from "zod";
import { wishFields, wishTextFields } from "./items";
import * as reply from "./reply";
import * as request from "./request";

const QUANTITY = "How many are wished for. Null: any number. Left out: 1.";
const PRIVATE = "No group sees it. Left out: false.";
const HOW_MANY = `Send 1 to ${LIMITS.wishesPerList} wishes.`;

export const draftsBody = request.fields({
  text: z
    .string("Send the list as “text”, or a file in the multipart field “file”.")
    .describe("Lines, copied cells or CSV, up to 1 MB."),
});

const draft = request.body<api.WishDraft>({
  ...wishTextFields,
  quantity: request.count.nullish().describe(QUANTITY),
  private: request.flag.optional().describe(PRIVATE),
});

export const importBody = request.body<api.ImportInput>({
  wishes: z.preprocess(
    // Zod would read every element before it counts them.
    (sent) => (Array.isArray(sent) ? sent.slice(0, LIMITS.wishesPerList + 1) : sent),
    z.array(draft, HOW_MANY).min(1, HOW_MANY).max(LIMITS.wishesPerList, HOW_MANY),
  ),
});

const { title, url, note, priceText, quantity } = wishFields;

export const draftsReply = reply.object<api.DraftsReply>("Drafts", {
  drafts: z.array(
    reply.object<api.DraftsReply["drafts"][number]>("Draft", {
      title,
      url,
      note,
      priceText,
      quantity: quantity.optional().describe(QUANTITY),
      private: z.boolean().optional().describe(PRIVATE),
    }),
  ),
  titledByLink: z.array(reply.count).describe("Indexes of the drafts that had no title but their link."),
});

export const importReply = reply.object<api.ImportReply>("Import", {
  itemIds: z.array(reply.id).describe("In the order sent."),
});
