import {
  askAboutClaim,
  claimItem,
  editClaim,
  editRecord,
  giveWith,
  joinItem,
  removeRecord,
  stopGivingWith,
  unclaimItem,
} from "../services/claims";
import { readMyClaims } from "../visibility";
import { route, WithStatus } from "./route";
import {
  claimBody,
  claimChangesBody,
  claimReply,
  claimsQuery,
  claimsReply,
  recordChangesBody,
  shareBody,
} from "./schemas/claims";

export const claimRoutes = [
  route(
    "GET /claims",
    { summary: "List my claims across all groups", query: claimsQuery, reply: claimsReply },
    ({ db, userId }, { query }) => readMyClaims(db, userId, query),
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
      summary: "Change my share of a claim, its note, or whether it is open",
      body: claimChangesBody,
      reply: claimReply,
    },
    (caller, { params, body }) => editClaim(caller, params.id, body),
  ),
  route(
    "DELETE /items/:id/claim",
    { summary: "Unclaim an item that is not purchased, or step out of a joint gift" },
    (caller, { params }) => unclaimItem(caller, params.id),
  ),
  route(
    "PUT /items/:id/claim/share",
    { summary: "Join an open claim, or take some of a wish for several", body: shareBody, reply: claimReply },
    (caller, { params, body }) => joinItem(caller, params.id, body),
  ),
  route(
    "PUT /items/:id/claim/givers/:userId",
    { summary: "Add someone who shares a group with me to my part of a claim", reply: claimReply },
    (caller, { params }) => giveWith(caller, params.id, params.userId),
  ),
  route(
    "DELETE /items/:id/claim/givers/:userId",
    { summary: "Take back adding someone to my claim" },
    (caller, { params }) => stopGivingWith(caller, params.id, params.userId),
  ),
  route(
    "POST /items/:id/claim/ask",
    { summary: "Ask, without a name, whether an old claim is still being bought; once a week" },
    (caller, { params }) => askAboutClaim(caller, params.id),
  ),
  route(
    "PATCH /records/:id",
    { summary: "Change my record of a purchase", body: recordChangesBody },
    (caller, { params, body }) => editRecord(caller, params.id, body),
  ),
  route("DELETE /records/:id", { summary: "Remove my record of a purchase" }, (caller, { params }) =>
    removeRecord(caller, params.id),
  ),
];
