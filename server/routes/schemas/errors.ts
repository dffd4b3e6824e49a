import * as api from "@shared/api";
import { z } from "zod";
import * as reply from "./reply";

export const errorReply = reply.object<api.ErrorReply>("Error", {
  error: reply.part<api.ErrorReply["error"]>({
    code: z.enum(Object.keys(api.ERROR_STATUS) as api.ErrorCode[]),
    message: reply.text,
    details: z.record(reply.text, reply.text).optional(),
  }),
});
