import { addEvent, deleteEvent, editEvent, readEvents } from "../services/events";
import { route } from "./route";
import { eventBody, eventChangesBody, eventReply, eventsReply } from "./schemas/events";

export const eventRoutes = [
  route(
    "GET /events",
    { summary: "List the events of my groups", reply: eventsReply },
    async ({ db, userId }) => ({
      events: await readEvents(db, userId),
    }),
  ),
  route(
    "POST /events",
    { summary: "Add an event to a group", body: eventBody, reply: eventReply, status: 201 },
    (caller, { body }) => addEvent(caller, body),
  ),
  route(
    "PATCH /events/:id",
    { summary: "Edit an event (creator or admin)", body: eventChangesBody, reply: eventReply },
    (caller, { params, body }) => editEvent(caller, params.id, body),
  ),
  route("DELETE /events/:id", { summary: "Delete an event (creator or admin)" }, (caller, { params }) =>
    deleteEvent(caller, params.id),
  ),
];
