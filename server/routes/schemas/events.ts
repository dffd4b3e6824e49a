import * as api from "@shared/api";
import { NO_YEAR, readYearlyDate } from "@shared/input/date";
import { z } from "zod";
import type { FieldsOf } from "./fields";
import * as reply from "./reply";
import * as request from "./request";

const inputFields: FieldsOf<api.GroupEventInput> = {
  groupId: request.anyId,
  title: request.title,
  date: request.typed(readYearlyDate, `YYYY-MM-DD. A day and month alone are stored in the year ${NO_YEAR}.`),
  type: request.oneOf(api.EVENT_TYPES),
  yearly: request.flag,
  personId: request.anyId.nullish(),
};
export const eventBody = request.body<api.GroupEventInput>(inputFields);
export const eventChangesBody = request.partialBody<api.GroupEventInput>(inputFields);

export const eventFields: FieldsOf<api.GroupEvent> = {
  id: reply.id,
  groupId: reply.id,
  groupName: reply.text,
  title: reply.text,
  date: reply.date,
  type: z.enum(api.EVENT_TYPES),
  yearly: reply.flag,
  personId: reply.id.nullable(),
  personName: reply.optionalText,
  fromProfile: reply.flag.describe(`A birthday shared from a profile. Its year is always ${NO_YEAR}.`),
  canEdit: reply.flag,
};
export const eventReply = reply.object<api.GroupEvent>("Event", eventFields);
export const eventsReply = reply.object<api.EventsReply>("Events", { events: z.array(eventReply) });
