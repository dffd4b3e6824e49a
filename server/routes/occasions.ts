import { addOccasion, deleteOccasion, editOccasion, readOccasions } from "../services/occasions";
import { route } from "./route";
import { occasionReply, occasionsReply } from "./schemas/replies";
import { occasionBody } from "./schemas/requests";

export const occasionRoutes = [
  route(
    "GET /events",
    { summary: "List the events of my groups", reply: occasionsReply },
    async ({ db, userId }) => ({
      events: await readOccasions(db, userId),
    }),
  ),
  route(
    "POST /events",
    { summary: "Add an event to a group", body: occasionBody, reply: occasionReply, status: 201 },
    (caller, { body }) => addOccasion(caller, body),
  ),
  route(
    "PATCH /events/:id",
    { summary: "Edit an event (creator or admin)", body: occasionBody.partial(), reply: occasionReply },
    (caller, { params, body }) => editOccasion(caller, params.id, body),
  ),
  route("DELETE /events/:id", { summary: "Delete an event (creator or admin)" }, (caller, { params }) =>
    deleteOccasion(caller, params.id),
  ),
];
