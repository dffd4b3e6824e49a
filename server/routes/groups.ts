import { calendarDate } from "@shared/occurrences";
import { deleteGroup } from "../services/group-deletion";
import { listGroups, readGroup } from "../services/group-views";
import { createGroup, editGroup, renewInviteCode } from "../services/groups";
import { previewInvitation } from "../services/invitations";
import { assignRole, endMembership, foreseeLosses, joinByCode } from "../services/members";
import { editMembership } from "../services/membership-choices";
import { limitInviteGuesses } from "../services/rate-limits";
import { readListInGroup } from "../visibility";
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
  membershipBody,
  newGroupBody,
  roleBody,
  todayQuery,
} from "./schemas/groups";
import { ownerList } from "./schemas/lists";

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
    { summary: "Change a group's name or description (admin)", body: groupChangesBody, reply: groupReply },
    (caller, { params, body }) => editGroup(caller, params.id, body),
  ),
  route(
    "PATCH /groups/:id/membership",
    {
      summary: "Choose what this group sees of my list, and whom I give to; unknown ids are ignored",
      body: membershipBody,
      reply: groupReply,
    },
    (caller, { params, body }) => editMembership(caller, params.id, body),
  ),
  route(
    "GET /groups/:id/lists/:ownerId",
    { summary: "Read my list, or my child's, as this group sees it, without claims", reply: ownerList },
    ({ db, userId }, { params }) => readListInGroup(db, userId, params.ownerId, params.id),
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
