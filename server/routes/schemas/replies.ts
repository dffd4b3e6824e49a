/** The API's types as schemas. They make the API reference, and the tests hold every reply to them. */
import * as api from "@shared/api";
import { z } from "zod";

const id = z.uuid();
const text = z.string();
const optionalText = text.nullable();
const count = z.int().nonnegative();
const flag = z.boolean();
const time = z.iso.datetime({ precision: 3 });
const date = z.iso.date();
const role = z.enum(api.ROLES);
const status = z.enum(api.CLAIM_STATUSES);
const named = z.strictObject({ id, name: text });

/** The compiler checks the schema against the shared type; the name is its heading in the reference. */
const shape = <Shape>(name: string, schema: z.ZodType<Shape>): z.ZodType<Shape> => schema.meta({ id: name });
const object = <Shape>(
  name: string,
  fields: { [Key in keyof Shape]-?: z.ZodType<Shape[Key]> },
): z.ZodType<Shape> => shape(name, z.strictObject(fields) as z.ZodType<Shape>);

export const healthReply = object<api.Health>("Health", {
  ok: flag,
  mail: flag,
  problems: z.array(z.enum(["database", "storage", "mail"])),
});

export const errorReply = object<api.ErrorReply>("Error", {
  error: z.strictObject({
    code: z.enum(Object.keys(api.ERROR_STATUS) as api.ErrorCode[]),
    message: text,
    details: z.record(text, text).optional(),
  }),
});

export const meReply = object<api.Me>("Me", {
  id,
  email: text,
  hasPassword: flag,
  displayName: text,
  nameLocked: flag,
  avatarUrl: optionalText,
  background: z.enum(api.BACKGROUNDS),
  christmasMode: flag,
  notifyEvents: flag,
  notifyActivity: flag,
});
export const signedInReply = object<api.SignedIn>("SignedIn", { token: text, user: meReply });

const personFields = { id, type: z.enum(["user", "child"]), name: text, avatarUrl: optionalText };
const person = object<api.Person>("Person", personFields);
const summaryFields = {
  ...personFields,
  itemCount: count,
  availableCount: count.optional().describe("Never on the viewer's own row."),
  myClaimCount: count.optional().describe("Never on the viewer's own row. Includes claimed ideas."),
};
export const peopleReply = object<api.PeopleReply>("People", {
  people: z.array(object<api.Recipient>("Recipient", { ...summaryFields, groupIds: z.array(id) })),
});

export const childReply = object<api.Child>("Child", {
  id,
  name: text,
  birthday: date.nullable(),
  parentIds: z.array(id),
  parents: z.array(person),
  groupIds: z.array(id),
});
export const childrenReply = object<api.ChildrenReply>("Children", { children: z.array(childReply) });

const occasionFields = {
  id,
  groupId: id,
  groupName: text,
  title: text,
  date,
  type: z.enum(api.EVENT_TYPES),
  yearly: flag,
  personId: id.nullable(),
  personName: optionalText,
  canEdit: flag,
};
export const eventReply = object<api.GroupEvent>("Event", occasionFields);
export const eventsReply = object<api.EventsReply>("Events", { events: z.array(eventReply) });

export const groupReply = object<api.Group>("Group", {
  id,
  name: text,
  role,
  inviteCode: optionalText.describe("Null unless the viewer is an admin."),
  inviteUrl: optionalText,
  members: z.array(
    object<api.GroupMember>("Member", {
      ...summaryFields,
      role,
      joinedAt: time,
      children: z.array(object<api.Summary>("Summary", summaryFields)),
    }),
  ),
});
export const groupsReply = object<api.GroupsReply>("Groups", {
  groups: z.array(
    object<api.GroupOverview>("GroupOverview", {
      id,
      name: text,
      role,
      memberCount: count,
      nextEvent: object<api.UpcomingEvent>("UpcomingEvent", {
        ...occasionFields,
        nextDate: date,
      }).nullable(),
      coverage: z.strictObject({ covered: count, total: count }),
    }),
  ),
});
export const invitationReply = object<api.Invitation>("Invitation", { inviteCode: text, inviteUrl: text });

const wishFields = {
  id,
  title: text,
  url: optionalText,
  note: optionalText,
  priceText: optionalText,
  photoUrl: optionalText.describe("A path on this server. Append `&size=thumb` for the thumbnail."),
  position: count.describe("From 0, among what the viewer can see."),
  createdAt: time,
  updatedAt: time,
};
const audience = z.array(id).nullable().describe("Null: all groups. Empty: private.");
export const wishReply = object<api.Wish>("Wish", wishFields);
export const receivedReply = object<api.ReceivedReply>("Received", { items: z.array(wishReply) });
export const claimReply = object<api.Claim>("Claim", {
  status,
  anonymous: flag,
  mine: flag,
  claimer: named.nullable(),
});

const ownerList = object<api.OwnerList>("OwnerList", {
  owner: person,
  items: z.array(object<api.OwnWish>("OwnWish", { ...wishFields, groupIds: audience })),
});
const claimedFields = { ...wishFields, claim: claimReply.nullable() };
const giverList = object<api.GiverList>("GiverList", {
  owner: person,
  items: z.array(object<api.GiverWish>("GiverWish", { ...claimedFields, groupIds: audience.optional() })),
  ideas: z.array(object<api.Idea>("Idea", { ...claimedFields, canEdit: flag })),
});
export const listReply = shape<api.WishList>("List", z.union([ownerList, giverList]));

export const claimsReply = object<api.ClaimsReply>("MyClaims", {
  claims: z.array(
    object<api.MyClaim>("MyClaim", {
      item: wishReply,
      recipient: person,
      status,
      anonymous: flag,
      given: flag.describe("Purchased and received, or an idea marked as given."),
      noLongerNeeded: flag.describe("Received before it was purchased."),
      changed: flag.describe("Edited by someone else since it was claimed."),
      isIdea: flag,
      inSight: flag.describe(
        "False for a purchase whose wish is now hidden: only the title and name remain.",
      ),
    }),
  ),
});

export const activityReply = object<api.ActivityPage>("Activity", {
  entries: z.array(
    object<api.ActivityEntry>("ActivityEntry", {
      id,
      kind: z.enum(api.ACTIVITY_KINDS),
      actorName: text,
      subjectName: text,
      listOwner: named,
      createdAt: time,
    }),
  ),
  nextCursor: optionalText,
});
export const noticesReply = object<api.NoticePage>("Notices", {
  notices: z.array(
    object<api.Notice>("Notice", {
      id,
      kind: z.enum(api.NOTICE_KINDS),
      message: text,
      itemTitle: optionalText,
      recipientName: optionalText,
      listOwnerId: id.nullable(),
      read: flag,
      createdAt: time,
    }),
  ),
  nextCursor: optionalText,
  unreadCount: count.describe("Counted up to 100."),
});
