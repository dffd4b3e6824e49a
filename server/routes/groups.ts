import { calendarDate } from "@shared/occurrences";
import { deleteGroup } from "../services/group-deletion";
import { listGroups, readGroup } from "../services/group-views";
import { createGroup, renameGroup, renewInviteCode } from "../services/groups";
import { previewInvitation } from "../services/invitations";
import { assignRole, endMembership, foreseeLosses, joinByCode } from "../services/members";
import { limitInviteGuesses } from "../services/rate-limits";
import { openRoute, route } from "./route";
import {
  deletionQuery,
  groupChangesBody,
  groupReply,
  groupsReply,
  invitationPreviewReply,
  invitationReply,
  joinBody,
  leavingQuery,
  lossesReply,
  newGroupBody,
  roleBody,
  todayQuery,
} from "./schemas/groups";

export const groupRoutes = [
  route(
    "GET /groups",
    { summary: "List my groups", query: todayQuery, reply: groupsReply },
    (caller, { query }) => listGroups(caller, query.today ?? calendarDate(new Date())),
  ),
  route(
    "POST /groups",
    { summary: "Create a group", body: newGroupBody, reply: groupReply, status: 201 },
    (caller, { body }) => createGroup(caller, body),
  ),
  openRoute(
    "GET /invitations/:code",
    {
      summary: "Name the group of an invite code; a wrong one counts as a guess",
      reply: invitationPreviewReply,
    },
    (visitor, { params }) => previewInvitation(visitor, params.code),
  ),
  route(
    "POST /groups/join",
    { summary: "Join a group by its code", body: joinBody, reply: groupReply },
    (caller, { body }) => limitInviteGuesses(caller, body.code, () => joinByCode(caller, body)),
  ),
  route(
    "GET /groups/:id",
    { summary: "Read a group with its people", reply: groupReply },
    (caller, { params }) => readGroup(caller, caller.db, params.id),
  ),
  route(
    "PATCH /groups/:id",
    { summary: "Rename a group (admin)", body: groupChangesBody, reply: groupReply },
    (caller, { params, body }) => renameGroup(caller, params.id, body.name),
  ),
  route(
    "DELETE /groups/:id",
    { summary: "Delete a group (admin)", query: deletionQuery },
    (caller, { params, query }) => deleteGroup(caller, params.id, query.ifAlone === "true"),
  ),
  route(
    "POST /groups/:id/invite-code",
    { summary: "Replace the invite code (admin)", reply: invitationReply },
    (caller, { params }) => renewInviteCode(caller, params.id),
  ),
  route(
    "PATCH /groups/:id/members/:userId",
    { summary: "Promote or demote a member (admin)", body: roleBody },
    (caller, { params, body }) => assignRole(caller, params.id, params.userId, body.role),
  ),
  route(
    "DELETE /groups/:id/members/:userId",
    { summary: "Remove a member (admin), or leave", query: leavingQuery },
    (caller, { params, query }) =>
      endMembership(caller, params.id, params.userId, query.purchases === "release"),
  ),
  route(
    "GET /groups/:id/members/:userId/losses",
    {
      summary:
        "What I would lose by removing this member (admin) or, with my own id, by leaving or deleting the group",
      reply: lossesReply,
    },
    (caller, { params }) => foreseeLosses(caller, params.id, params.userId),
  ),
];
