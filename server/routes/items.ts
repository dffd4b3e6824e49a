import { deleteItem, editItem } from "../services/items";
import { setItemPhoto } from "../services/photos";
import { markReceived, restoreReceived } from "../services/received";
import { wishAgain } from "../services/wishing-again";
import { readPhoto } from "../visibility";
import { leavesAudience } from "./for-child";
import { route } from "./route";
import { sizeQuery, wishChangesBody, wishReply } from "./schemas/items";

export const itemRoutes = [
  route(
    "PATCH /items/:id",
    { summary: "Edit a wish or an idea", forChild: leavesAudience, body: wishChangesBody, reply: wishReply },
    (caller, { params, body }) => editItem(caller, params.id, body),
  ),
  route("DELETE /items/:id", { summary: "Delete a wish or an idea", forChild: true }, (caller, { params }) =>
    deleteItem(caller, params.id),
  ),
  route(
    "GET /items/:id/photo",
    { summary: "Fetch an item's photo", forChild: true, query: sizeQuery, givesPhoto: true },
    ({ db, userId }, { params, query }) =>
      readPhoto(db, userId, { itemId: params.id }, query.size === "thumb"),
  ),
  route(
    "PUT /items/:id/photo",
    { summary: "Set an item's photo", forChild: true, takesPhoto: true, reply: wishReply },
    (caller, { params, photo }) => setItemPhoto(caller, params.id, photo),
  ),
  route(
    "DELETE /items/:id/photo",
    { summary: "Remove an item's photo", forChild: true, reply: wishReply },
    (caller, { params }) => setItemPhoto(caller, params.id, null),
  ),
  route(
    "PUT /items/:id/received",
    { summary: "Mark a wish as received (owner or parent), or an idea as given (its claimer)" },
    (caller, { params }) => markReceived(caller, params.id),
  ),
  route(
    "DELETE /items/:id/received",
    { summary: "Put it back on the list, with its claim" },
    (caller, { params }) => restoreReceived(caller, params.id),
  ),
  route(
    "POST /items/:id/wish-again",
    { summary: "Add a fresh, unclaimed copy of a received wish", reply: wishReply, status: 201 },
    (caller, { params }) => wishAgain(caller, params.id),
  ),
];
