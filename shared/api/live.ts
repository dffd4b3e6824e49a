/**
 * What to fetch again. `groups` is the overview and every group; `lists` is every list, and
 * `list:<ownerId>` one list with its received wishes.
 */
export type ChangeKey =
  | "me"
  | "groups"
  | "people"
  | "children"
  | "claims"
  | "events"
  | "activity"
  | "notices"
  | "lists"
  | `list:${string}`;

export const listKey = (ownerId: string): ChangeKey => `list:${ownerId}`;

/** The Socket.IO messages that the server sends. They carry no data. */
export interface LiveMessages {
  changed: (signal: { keys: ChangeKey[] }) => void;
}
