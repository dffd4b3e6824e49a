import { addChild, deleteChild, editChild, readChildren } from "../services/children";
import { addCoParent, removeCoParent } from "../services/co-parents";
import { readPeople, readPhoto } from "../visibility";
import { route } from "./route";
import { sizeQuery } from "./schemas/items";
import { childBody, childChangesBody, childReply, childrenReply, peopleReply } from "./schemas/people";

export const peopleRoutes = [
  route(
    "GET /people",
    { summary: "List everyone else whose list I can see", reply: peopleReply },
    ({ db, userId }) => readPeople(db, userId),
  ),
  route(
    "GET /people/:id/avatar",
    { summary: "Fetch a person's avatar", query: sizeQuery, givesPhoto: true },
    ({ db, userId }, { params, query }) =>
      readPhoto(db, userId, { personId: params.id }, query.size === "thumb"),
  ),

  route("GET /children", { summary: "List my children", reply: childrenReply }, async ({ db, userId }) => ({
    children: await readChildren(db, userId),
  })),
  route(
    "POST /children",
    { summary: "Add a child", body: childBody, reply: childReply, status: 201 },
    (caller, { body }) => addChild(caller, body),
  ),
  route(
    "PATCH /children/:id",
    { summary: "Edit my child", body: childChangesBody, reply: childReply },
    (caller, { params, body }) => editChild(caller, params.id, body),
  ),
  route("DELETE /children/:id", { summary: "Delete my child with their list" }, (caller, { params }) =>
    deleteChild(caller, params.id),
  ),
  route(
    "PUT /children/:id/parents/:userId",
    { summary: "Add a co-parent who shares a group with me" },
    (caller, { params }) => addCoParent(caller, params.id, params.userId),
  ),
  route(
    "DELETE /children/:id/parents/:userId",
    { summary: "Remove a co-parent (longest-standing parent), or step down" },
    (caller, { params }) => removeCoParent(caller, params.id, params.userId),
  ),
];
