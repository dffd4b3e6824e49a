import * as api from "@shared/api";
import { z } from "zod";
import type { FieldsOf } from "./fields";
import * as reply from "./reply";
import * as request from "./request";

const childFields: FieldsOf<api.ChildInput> = {
  name: request.personName,
  birthday: request.birthday.nullish(),
  shareBirthday: request.flag.optional(),
  groupIds: request.ids
    .optional()
    .describe(
      "Which of the caller's groups show the child. Default on creation: those that see all of the caller's wishes.",
    ),
};
export const childBody = request.body<api.ChildInput>(childFields);
export const childChangesBody = request.partialBody<api.ChildInput>(childFields);

const personFields: FieldsOf<api.Person> = {
  id: reply.id,
  type: z.enum(["user", "child"]),
  name: reply.text,
  avatarUrl: reply.optionalText,
};
export const person = reply.object<api.Person>("Person", personFields);
export const summaryFields: FieldsOf<api.Summary> = {
  ...personFields,
  itemCount: reply.count,
  availableCount: reply.count.optional().describe("Never on the viewer's own row."),
  myClaimCount: reply.count.optional().describe("Never on the viewer's own row. Includes claimed ideas."),
};
export const peopleReply = reply.object<api.PeopleReply>("People", {
  people: z.array(
    reply.object<api.Recipient>("Recipient", { ...summaryFields, groupIds: z.array(reply.id) }),
  ),
});

export const childReply = reply.object<api.Child>("Child", {
  id: reply.id,
  name: reply.text,
  birthday: reply.date.nullable(),
  shareBirthday: reply.flag,
  parentIds: z.array(reply.id),
  parents: z.array(person),
  askedForBy: z.array(person),
  hasOpenLinks: reply.flag,
  groupIds: z.array(reply.id),
});
export const childrenReply = reply.object<api.ChildrenReply>("Children", { children: z.array(childReply) });
