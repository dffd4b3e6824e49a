import { claimItem, editClaim, editRecord, removeRecord, unclaimItem } from "../services/claims";
import { readMyClaims } from "../visibility";
import { route, WithStatus } from "./route";
import { claimBody, claimChangesBody, claimReply, claimsReply, recordChangesBody } from "./schemas/claims";

export const claimRoutes = [
  route(
    "GET /claims",
    { summary: "List my claims across all groups", reply: claimsReply },
    ({ db, userId }) => readMyClaims(db, userId),
  ),
  route(
    "POST /items/:id/claim",
    { summary: "Claim an item; 200 if it is mine already", body: claimBody, reply: claimReply, status: 201 },
    async (caller, { params, body }) => {
      const { claim, isNew } = await claimItem(caller, params.id, body);
      return isNew ? claim : new WithStatus(200, claim);
    },
  ),
  route(
    "PATCH /items/:id/claim",
    {
      summary: "Mark my claim purchased or not, named or anonymous",
      body: claimChangesBody,
      reply: claimReply,
    },
    (caller, { params, body }) => editClaim(caller, params.id, body),
  ),
  route(
    "DELETE /items/:id/claim",
    { summary: "Unclaim an item that is not purchased" },
    (caller, { params }) => unclaimItem(caller, params.id),
  ),
  route(
    "PATCH /records/:id",
    { summary: "Mark my record of a purchase as given or not", body: recordChangesBody },
    (caller, { params, body }) => editRecord(caller, params.id, body.given),
  ),
  route("DELETE /records/:id", { summary: "Remove my record of a purchase" }, (caller, { params }) =>
    removeRecord(caller, params.id),
  ),
];
