import { setAbout } from "../services/about";
import { changeManyAudiences } from "../services/audiences";
import { addIdea } from "../services/ideas";
import { addWish, readList, reorderWishes } from "../services/lists";
import { nudgeOwner } from "../services/nudges";
import { markManyReceived } from "../services/received";
import { readReceived } from "../visibility";
import { addsOwnWish, isOwnList } from "./for-child";
import { route } from "./route";
import { wishBody, wishReply } from "./schemas/items";
import {
  aboutBody,
  audienceBody,
  ideaBody,
  itemIdsBody,
  listReply,
  nudgeBody,
  receivedReply,
  viewQuery,
} from "./schemas/lists";

export const listRoutes = [
  route(
    "GET /lists/:ownerId",
    {
      summary: "Read a list: my own without claims, another's with them",
      forChild: isOwnList,
      query: viewQuery,
      reply: listReply,
    },
    (caller, { params, query }) => readList(caller, params.ownerId, query.view === "owner"),
  ),
  route(
    "POST /lists/:ownerId/items",
    {
      summary: "Add a wish (owner or parent)",
      forChild: addsOwnWish,
      body: wishBody,
      reply: wishReply,
      status: 201,
    },
    (caller, { params, body }) => addWish(caller, params.ownerId, body),
  ),
  route(
    "POST /lists/:ownerId/ideas",
    { summary: "Add an idea that the owner never sees", body: ideaBody, reply: wishReply, status: 201 },
    (caller, { params, body }) => addIdea(caller, params.ownerId, body),
  ),
  route(
    "PUT /lists/:ownerId/order",
    {
      summary: "Reorder wishes; unknown ids are ignored, and wishes left out follow",
      forChild: isOwnList,
      body: itemIdsBody,
    },
    (caller, { params, body }) => reorderWishes(caller, params.ownerId, body.itemIds),
  ),
  route(
    "PUT /lists/:ownerId/audience",
    { summary: "Set which groups see several wishes; unknown ids are ignored", body: audienceBody },
    (caller, { params, body }) => changeManyAudiences(caller, params.ownerId, body),
  ),
  route(
    "PUT /lists/:ownerId/about",
    { summary: "Set the text about sizes and tastes (owner or parent)", body: aboutBody },
    (caller, { params, body }) => setAbout(caller, params.ownerId, body.about),
  ),
  route(
    "GET /lists/:ownerId/received",
    { summary: "List received wishes (owner or parent)", reply: receivedReply },
    ({ db, userId }, { params }) => readReceived(db, userId, params.ownerId),
  ),
  route(
    "PUT /lists/:ownerId/received",
    { summary: "Mark several wishes as received; unknown ids are ignored", body: itemIdsBody },
    (caller, { params, body }) => markManyReceived(caller, params.ownerId, body.itemIds),
  ),
  route(
    "POST /lists/:ownerId/nudge",
    { summary: "Ask for more wishes on a sparse list", body: nudgeBody },
    (caller, { params, body }) => nudgeOwner(caller, params.ownerId, body.groupId),
  ),
];
