import { readDrafts } from "../lib/list-reading";
import { importWishes } from "../services/imports";
import { route } from "./route";
import { draftsBody, draftsReply, importBody, importReply } from "./schemas/imports";

export const importRoutes = [
  route(
    "POST /drafts",
    {
      summary: "Read wishes from a pasted list, or a CSV or text file; saves and fetches nothing",
      body: draftsBody,
      takesList: "or file",
      reply: draftsReply,
    },
    (_caller, { body }) => readDrafts(body.text),
  ),
  route(
    "POST /lists/:ownerId/imports",
    {
      summary: "Add many wishes, all or none (owner or parent)",
      body: importBody,
      takesList: true,
      reply: importReply,
      status: 201,
    },
    (caller, { params, body }) => importWishes(caller, params.ownerId, body.wishes),
  ),
];
