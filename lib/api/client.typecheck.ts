/** Never run or bundled. The type check fails if one of these mistakes starts to compile. */
import { callApi } from "./client";

const params = { id: "" };

export const mistakes = (): unknown[] => [
  // @ts-expect-error -- no such route
  callApi("GET /wishes"),
  // @ts-expect-error -- no such method on this path
  callApi("PUT /groups/:id", { params }),
  // @ts-expect-error -- the parameter is missing
  callApi("GET /groups/:id"),
  // @ts-expect-error -- the parameter has another name
  callApi("GET /lists/:ownerId", { params }),
  // @ts-expect-error -- the body is missing
  callApi("POST /groups"),
  // @ts-expect-error -- a field of the wrong type
  callApi("PATCH /items/:id", { params, body: { title: 1 } }),
  // @ts-expect-error -- no such field
  callApi("PATCH /items/:id", { params, body: { name: "" } }),
  // @ts-expect-error -- the route takes no body
  callApi("DELETE /items/:id", { params, body: {} }),
  // @ts-expect-error -- no such value in the query
  callApi("GET /lists/:ownerId", { params: { ownerId: "" }, query: { view: "giver" } }),
  // @ts-expect-error -- the photo is missing
  callApi("PUT /me/avatar"),
  // @ts-expect-error -- no such field in the reply
  callApi("GET /groups").then((reply) => reply.people),
];
