/**
 * What each kind of person gets from each route. The answers are in the order of `VIEWERS`: owner, claimer,
 * fellow member, admin, parent, colleague, removed member, stranger, nobody. `own` is 403 `OWN_ITEM`.
 */
import { EVENT } from "./scene";

const TITLE = { title: "New title" };
const NAME = { name: "New name" };
const NAMED = { anonymous: false };
const PASSWORD = "correct horse battery";

// prettier-ignore
export const ROWS: [answers: string, line: string, body?: unknown][] = [
  // Lists
  ["ok  ok  ok  ok  ok  ok  404 404 401", "GET /lists/@owner"],
  ["ok  ok  ok  ok  ok  404 404 404 401", "GET /lists/@kit"],
  ["ok  403 403 403 403 403 404 404 401", "GET /lists/@owner?view=owner"],
  ["403 403 403 403 ok  404 404 404 401", "GET /lists/@kit?view=owner"],
  ["ok  404 404 404 404 404 404 404 401", "GET /lists/@owner/received"],
  ["404 404 404 404 ok  404 404 404 401", "GET /lists/@kit/received"],
  ["ok  403 403 403 403 403 404 404 401", "POST /lists/@owner/items", TITLE],
  ["403 403 403 403 ok  404 404 404 401", "POST /lists/@kit/items", TITLE],
  ["404 403 403 403 403 403 404 404 401", "POST /lists/@owner/items", { ...TITLE, groupIds: ["@club"] }],
  ["own ok  ok  ok  ok  ok  404 404 401", "POST /lists/@owner/ideas", TITLE],
  ["ok  ok  ok  ok  ok  404 404 404 401", "POST /lists/@kit/ideas", TITLE],
  ["ok  403 403 403 403 403 404 404 401", "PUT /lists/@owner/order", { itemIds: ["@idea", "@claimed"] }],
  ["ok  403 403 403 403 403 404 404 401", "PUT /lists/@owner/received", { itemIds: ["@idea", "@claimed"] }],
  ["ok  ok  ok  ok  ok  404 404 404 401", "POST /lists/@kit/nudge", { groupId: "@family" }],
  ["403 404 404 404 404 ok  404 404 401", "POST /lists/@owner/nudge", { groupId: "@work" }],

  // Wishes and ideas
  ["ok  403 403 403 403 403 404 404 401", "PATCH /items/@claimed", TITLE],
  ["ok  403 403 403 403 404 404 404 401", "PATCH /items/@limited", TITLE],
  ["ok  404 404 404 404 404 404 404 401", "PATCH /items/@private", TITLE],
  ["403 403 403 403 ok  404 404 404 401", "PATCH /items/@toy", TITLE],
  ["404 403 ok  403 403 403 404 404 401", "PATCH /items/@idea", TITLE],
  ["403 ok  403 403 ok  404 404 404 401", "PATCH /items/@bought", TITLE],
  ["404 403 400 403 403 403 404 404 401", "PATCH /items/@idea", { groupIds: [] }],
  ["ok  403 403 403 403 403 404 404 401", "DELETE /items/@claimed"],
  ["404 403 ok  403 403 403 404 404 401", "DELETE /items/@idea"],
  ["ok  ok  ok  ok  ok  ok  404 404 401", "GET /items/@claimed/photo"],
  ["ok  ok  ok  ok  ok  404 404 404 401", "GET /items/@limited/photo"],
  ["ok  404 404 404 404 404 404 404 401", "GET /items/@private/photo"],
  ["ok  ok  404 404 404 404 404 404 401", "GET /items/@received/photo"],
  ["404 ok  ok  ok  ok  ok  404 404 401", "GET /items/@idea/photo"],
  ["ok  ok  ok  ok  ok  404 404 404 401", "GET /items/@toy/photo?size=thumb"],
  ["ok  403 403 403 403 403 404 404 401", "PUT /items/@claimed/photo"],
  ["404 403 ok  403 403 403 404 404 401", "PUT /items/@idea/photo"],
  ["ok  403 403 403 403 403 404 404 401", "DELETE /items/@claimed/photo"],
  ["404 403 ok  403 403 403 404 404 401", "DELETE /items/@idea/photo"],
  ["ok  403 403 403 403 403 404 404 401", "PUT /items/@claimed/received"],
  ["403 403 403 403 ok  404 404 404 401", "PUT /items/@toy/received"],
  ["403 ok  403 403 403 404 404 404 401", "PUT /items/@bought/received"],
  ["404 404 404 404 404 404 404 404 401", "PUT /items/@idea/received"],
  ["ok  403 404 404 404 404 404 404 401", "DELETE /items/@received/received"],
  ["ok  403 404 404 404 404 404 404 401", "POST /items/@received/wish-again"],
  ["403 403 403 403 403 403 404 404 401", "POST /items/@claimed/wish-again"],
  ["404 403 403 403 403 403 404 404 401", "POST /items/@idea/wish-again"],

  // Claims
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "GET /claims"],
  ["own ok  ok  ok  ok  ok  404 404 401", "POST /items/@free/claim", NAMED],
  ["own ok  409 409 409 409 404 404 401", "POST /items/@claimed/claim", NAMED],
  ["own ok  ok  ok  ok  404 404 404 401", "POST /items/@limited/claim", NAMED],
  ["own 404 404 404 404 404 404 404 401", "POST /items/@private/claim", NAMED],
  ["own ok  404 404 404 404 404 404 401", "POST /items/@received/claim", NAMED],
  ["409 ok  409 409 409 404 404 404 401", "POST /items/@toy/claim", NAMED],
  ["404 ok  ok  ok  ok  ok  404 404 401", "POST /items/@idea/claim", NAMED],
  ["own ok  403 403 403 403 404 404 401", "PATCH /items/@claimed/claim", NAMED],
  ["own 404 404 404 404 404 404 404 401", "PATCH /items/@free/claim", NAMED],
  ["403 ok  403 403 403 404 404 404 401", "PATCH /items/@toy/claim", NAMED],
  ["own ok  403 403 403 403 404 404 401", "DELETE /items/@claimed/claim"],
  ["own 404 404 404 404 404 404 404 401", "DELETE /items/@free/claim"],
  ["403 ok  403 403 403 404 404 404 401", "DELETE /items/@toy/claim"],
  ["404 ok  404 404 404 404 404 404 401", "PATCH /records/@claimer.record", { given: true }],
  ["404 ok  404 404 404 404 404 404 401", "DELETE /records/@claimer.record"],

  // Groups
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "GET /groups"],
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "POST /groups", NAME],
  ["404 404 404 404 ok  404 404 404 401", "POST /groups", { ...NAME, childIds: ["@kit"] }],
  ["409 409 409 409 409 ok  ok  ok  401", "POST /groups/join", { code: "@family.code" }],
  ["ok  ok  ok  ok  ok  404 404 404 401", "GET /groups/@family"],
  ["ok  404 404 404 404 ok  404 404 401", "GET /groups/@work"],
  ["ok  ok  ok  ok  ok  404 404 404 401", "GET /groups/@family/activity"],
  ["403 403 403 ok  403 404 404 404 401", "PATCH /groups/@family", NAME],
  ["403 403 403 ok  403 404 404 404 401", "DELETE /groups/@family"],
  ["403 403 403 409 403 404 404 404 401", "DELETE /groups/@family?ifAlone=true"],
  ["403 403 403 ok  403 404 404 404 401", "POST /groups/@family/invite-code"],
  ["403 403 403 ok  403 404 404 404 401", "PATCH /groups/@family/members/@fellow", { role: "admin" }],
  ["403 403 403 404 403 404 404 404 401", "PATCH /groups/@family/members/@kit", { role: "admin" }],
  ["403 403 ok  ok  403 404 404 404 401", "DELETE /groups/@family/members/@fellow"],
  ["403 403 403 409 403 404 404 404 401", "DELETE /groups/@family/members/@admin"],
  ["403 403 403 404 403 404 404 404 401", "DELETE /groups/@family/members/@stranger"],
  ["403 ok  403 ok  403 404 404 404 401", "GET /groups/@family/members/@claimer/losses"],
  ["403 403 403 404 403 404 404 404 401", "GET /groups/@family/members/@stranger/losses"],

  // People and children
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "GET /people"],
  ["ok  ok  ok  ok  ok  ok  404 404 401", "GET /people/@owner/avatar"],
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "GET /children"],
  ["ok  ok  ok  ok  ok  404 404 404 401", "POST /children", { ...NAME, groupIds: ["@family"] }],
  ["403 403 403 403 ok  404 404 404 401", "PATCH /children/@kit", NAME],
  ["403 403 403 403 ok  404 404 404 401", "DELETE /children/@kit"],
  ["403 403 403 403 403 403 404 404 401", "DELETE /children/@owner"],
  ["403 403 403 403 ok  404 404 404 401", "PUT /children/@kit/parents/@fellow"],
  ["403 403 403 403 404 404 404 404 401", "PUT /children/@kit/parents/@stranger"],
  ["403 403 403 403 ok  404 404 404 401", "DELETE /children/@kit/parents/@spouse"],

  // Events and notices
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "GET /events"],
  ["ok  ok  ok  ok  ok  404 404 404 401", "POST /events", EVENT],
  ["400 400 400 400 400 404 404 404 401", "POST /events", { ...EVENT, personId: "@stranger" }],
  ["403 403 ok  ok  403 404 404 404 401", "PATCH /events/@event", TITLE],
  ["403 403 404 404 403 404 404 404 401", "PATCH /events/@event", { groupId: "@work" }],
  ["403 403 ok  ok  403 404 404 404 401", "DELETE /events/@event"],
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "GET /notices"],
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "PUT /notices/read", { upToId: "@claimer.notice" }],
  ["ok  ok  ok  ok  ok  404 404 404 401", "PUT /groups/@family/mute"],
  ["ok  ok  ok  ok  ok  404 404 404 401", "DELETE /groups/@family/mute"],

  // One's own account
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "GET /me"],
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "PATCH /me", { displayName: "New name" }],
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "DELETE /me"],
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "PUT /me/password", { password: PASSWORD }],
  ["ok  403 403 403 403 403 403 403 401", "PUT /me/email", { email: "@owner.email" }],
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "PUT /me/avatar"],
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "DELETE /me/avatar"],
  ["ok  ok  ok  ok  ok  ok  ok  ok  401", "POST /auth/sign-out"],

  // Open to all, and a session is no shortcut
  ["ok  ok  ok  ok  ok  ok  ok  ok  ok ", "GET /health"],
  ["ok  ok  ok  ok  ok  ok  ok  ok  ok ", "GET /invitations/@family.code"],
  ["404 404 404 404 404 404 404 404 404", "GET /invitations/@unknown.code"],
  ["ok  ok  ok  ok  ok  ok  ok  ok  ok ", "POST /auth/revoke", { tokenHash: "0".repeat(64) }],
  ["409 409 409 409 409 409 409 409 409", "POST /auth/sign-up", { email: "@owner.email", password: PASSWORD }],
  ["401 401 401 401 401 401 401 401 401", "POST /auth/sign-in", { email: "@owner.email", password: PASSWORD }],
  ["ok  ok  ok  ok  ok  ok  ok  ok  ok ", "POST /auth/magic-link", { email: "@owner.email" }],
  ["401 401 401 401 401 401 401 401 401", "POST /auth/magic-link/redeem", { token: "@owner.link" }],
];
