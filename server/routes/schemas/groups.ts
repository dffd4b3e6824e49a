import * as api from "@shared/api";
import { readInviteCode } from "@shared/input/invite";
import { readGroupDescription, readGroupName } from "@shared/input/text";
import { LIMITS } from "@shared/limits";
import { z } from "zod";
import { eventFields } from "./events";
import type { FieldsOf } from "./fields";
import { occasionReply } from "./occasions";
import { summaryFields } from "./people";
import * as reply from "./reply";
import * as request from "./request";

const groupName = request.typed(readGroupName, request.upTo(LIMITS.groupName));
const description = request.typed(readGroupDescription, request.upTo(LIMITS.groupDescription)).nullish();
const SHOWS =
  "Whether the group sees all of the caller's wishes that are not limited, or only those picked for it.";
const GIVE_TO =
  "The people in the group whom the caller gives to. Null: everyone. Nobody else is shown this.";
const shows = request.oneOf(api.SHOWN_WISHES).optional().describe(SHOWS);
const entryFields: FieldsOf<api.GroupEntry> = {
  shows,
  childIds: request.ids
    .optional()
    .describe("The caller's children to show in the group. Default: all, or none with `shows: picked`."),
};

export const newGroupBody = request.body<api.NewGroup>({ name: groupName, description, ...entryFields });
export const groupChangesBody = request.body<api.GroupChanges>({ name: groupName.optional(), description });
export const membershipBody = request.body<api.MembershipChanges>({
  shows,
  pickIds: request.ids.optional().describe("The caller's wishes to pick for the group."),
  unpickIds: request.ids.optional().describe("The caller's wishes to take back from it."),
  giveToIds: request.ids.nullish().describe(GIVE_TO),
});
export const joinBody = request.body<api.JoinRequest>({
  code: request.typed(readInviteCode, "The code in any case or spacing, or a pasted invitation."),
  ...entryFields,
});
export const roleBody = request.fields({ role: request.oneOf(api.ROLES) });

export const todayQuery = request.fields({
  today: request.date.optional().describe("The device's date, for `nextEvent`. Default: the server's."),
});

export const leavingQuery = request.fields({
  purchases: request
    .oneOf(["keep", "release"])
    .optional()
    .describe("On leaving: `release` frees the caller's purchases that go out of view. Default: `keep`."),
});
export const deletionQuery = request.fields({
  ifAlone: request
    .oneOf(["true", "false"])
    .optional()
    .describe("`true` answers 409 `LAST_ADMIN` if the group has another member."),
});

const giftsAtStake = z.array(
  reply.object<api.GiftAtStake>("GiftAtStake", {
    id: reply.id,
    title: reply.text,
    recipientName: reply.text,
  }),
);
export const lossesReply = reply.object<api.Losses>("Losses", {
  claims: giftsAtStake.describe("The caller's claims that are released."),
  purchases: giftsAtStake.describe(
    "The caller's purchases that go out of view, and stay unless released on leaving.",
  ),
  wishes: z
    .array(
      reply.part<api.Losses["wishes"][number]>({
        id: reply.id,
        title: reply.text,
        becomesPrivate: reply.flag,
      }),
    )
    .describe("The caller's own wishes that nobody would see any more."),
});

const role = z.enum(api.ROLES);
const choiceFields: FieldsOf<api.MembershipChoices> = {
  shows: z.enum(api.SHOWN_WISHES).describe(SHOWS),
  giveToIds: z.array(reply.id).nullable().describe(GIVE_TO),
};
export const groupReply = reply.object<api.Group>("Group", {
  id: reply.id,
  name: reply.text,
  description: reply.optionalText,
  role,
  ...choiceFields,
  inviteCode: reply.optionalText.describe("Null unless the viewer is an admin."),
  inviteUrl: reply.optionalText,
  members: z.array(
    reply.object<api.GroupMember>("Member", {
      ...summaryFields,
      role,
      joinedAt: reply.time,
      children: z.array(reply.object<api.Summary>("Summary", summaryFields)),
    }),
  ),
});
export const groupsReply = reply.object<api.GroupsReply>("Groups", {
  groups: z.array(
    reply.object<api.GroupOverview>("GroupOverview", {
      id: reply.id,
      name: reply.text,
      role,
      ...choiceFields,
      memberCount: reply.count,
      nextEvent: reply
        .object<api.UpcomingEvent>("UpcomingEvent", {
          ...eventFields,
          nextDate: reply.date,
        })
        .nullable(),
      coverage: reply.part<api.GroupOverview["coverage"]>({
        covered: reply.count,
        total: reply.count,
        occasion: occasionReply.nullable().describe("What the counts are for."),
      }),
    }),
  ),
});
export const invitationReply = reply.object<api.Invitation>("Invitation", {
  inviteCode: reply.text,
  inviteUrl: reply.text,
});
export const invitationPreviewReply = reply.object<api.InvitationPreview>("InvitationPreview", {
  groupName: reply.text,
});
