/** The people of the access matrix, and the things that they try to reach. */
import type { Line } from "../histories/lines";
import type { State } from "../model/state";
import { SIGNED_OUT } from "../worlds/world";

/** The matrix's columns. The colleague shares Work with the owner, and the stranger shares nothing. */
export const VIEWERS = [
  ...["@owner", "@claimer", "@fellow", "@admin", "@parent", "@colleague", "@removed", "@stranger"],
  SIGNED_OUT,
];

const group = (id: string, members: string[], children: string[] = []) => {
  return { id, founder: members[0], members, admins: [members[0]], children };
};
const wish = (id: string, owner: string, audience: string[] | null = null) => {
  return { id, owner, title: `Title of ${id.slice(1)}`, audience };
};

export const CAST: State = {
  users: [...VIEWERS.filter((viewer) => viewer !== SIGNED_OUT), "@spouse"],
  parents: { "@kit": ["@parent", "@spouse"] },
  groups: [
    group("@family", ["@admin", "@owner", "@claimer", "@fellow", "@parent", "@spouse", "@removed"], ["@kit"]),
    group("@work", ["@colleague", "@owner"]),
    group("@club", ["@stranger"]),
  ],
  items: [
    wish("@free", "@owner"),
    wish("@claimed", "@owner"),
    wish("@limited", "@owner", ["@family"]),
    wish("@private", "@owner", []),
    wish("@received", "@owner"),
    wish("@deleted", "@owner"),
    wish("@joint", "@owner", ["@family"]),
    wish("@toy", "@kit"),
  ],
  events: [],
  nudges: [],
  purchases: [],
  toldOfLoss: [],
};

export const EVENT = {
  groupId: "@family",
  title: "Dinner",
  date: "2030-12-24",
  type: "other",
  yearly: false,
};

export const SETTING_UP: Line[] = [
  ["@claimer", "POST /items/@claimed/claim", { anonymous: true }],
  ["@claimer", "POST /items/@joint/claim", { anonymous: true, open: true }],
  ["@claimer", "PUT /items/@joint/claim/givers/@fellow"],
  ["@claimer", "POST /items/@toy/claim", { anonymous: true }],
  ["@claimer", "POST /items/@received/claim", { anonymous: true }],
  ["@owner", "PUT /items/@received/received"],
  ["@fellow", "POST /lists/@owner/ideas", { title: "An idea" }, "@idea"],
  [
    "@claimer",
    "POST /lists/@kit/ideas",
    { title: "Bought", claim: { anonymous: true, status: "claimed" } },
    "@bought",
  ],
  ["@claimer", "POST /items/@deleted/claim", { anonymous: true }],
  ["@claimer", "PATCH /items/@deleted/claim", { status: "purchased" }],
  ["@owner", "DELETE /items/@deleted"],
  ["@claimer", "GET /claims"],
  ["@parent", "POST /children/@kit/links", { kind: "own-account" }],
  ["@parent", "POST /children/@kit/links", { kind: "co-parent" }],
  ["@fellow", "POST /events", EVENT, "@event"],
  ["@removed", "POST /items/@free/claim", { anonymous: false }],
  ["@admin", "DELETE /groups/@family/members/@removed"],
];

export const ADDING_PHOTOS: Line[] = [
  ["@owner", "PUT /me/avatar"],
  ...["@claimed", "@limited", "@private", "@received"].map((id): Line => [
    "@owner",
    `PUT /items/${id}/photo`,
  ]),
  ["@fellow", "PUT /items/@idea/photo"],
  ["@parent", "PUT /items/@toy/photo"],
];
