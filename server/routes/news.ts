import { readActivity } from "../services/activity";
import { markNoticesRead, readNotices, setGroupMuted } from "../services/notices";
import { route } from "./route";
import { activityReply, cursorQuery, noticesReadBody, noticesReply } from "./schemas/news";

export const newsRoutes = [
  route(
    "GET /groups/:id/activity",
    { summary: "Read a group's feed, newest first", query: cursorQuery, reply: activityReply },
    (caller, { params, query }) => readActivity(caller, params.id, query.cursor),
  ),
  route(
    "GET /notices",
    { summary: "Read my notices, newest first", query: cursorQuery, reply: noticesReply },
    (caller, { query }) => readNotices(caller, query.cursor),
  ),
  route(
    "PUT /notices/read",
    { summary: "Mark a notice and all older ones as read", body: noticesReadBody },
    (caller, { body }) => markNoticesRead(caller, body),
  ),
  route("PUT /groups/:id/mute", { summary: "Get no notices of a group's feed" }, (caller, { params }) =>
    setGroupMuted(caller, params.id, true),
  ),
  route("DELETE /groups/:id/mute", { summary: "Get a group's notices again" }, (caller, { params }) =>
    setGroupMuted(caller, params.id, false),
  ),
];
