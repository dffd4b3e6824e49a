import type { ClaimsReply, GiftFacts, GiftRecord, MyClaim, Person, Recipient } from "@shared/api";
import type { PlannedGift } from "@shared/coverage";
import type { GiftRef } from "@/hooks/resources/gifts";

/** A claim or a record, in the terms that they have in common. */
export type GiftEntry = GiftFacts & {
  key: string;
  title: string;
  recipient: Person;
  purchased: boolean;
  given: boolean;
  /** False once the wish was received from elsewhere. */
  needed: boolean;
} & ({ claim: MyClaim; record?: never } | { record: GiftRecord; claim?: never });

const factsOf = ({ occasion, paid, cost, since }: GiftFacts): GiftFacts => ({ occasion, paid, cost, since });

/** A purchase keeps the title that it had when bought. */
export const titleOf = ({ purchasedAs, item }: MyClaim): string => purchasedAs ?? item.title;

export const claimEntry = (claim: MyClaim): GiftEntry => ({
  ...factsOf(claim),
  claim,
  key: claim.item.id,
  title: titleOf(claim),
  recipient: claim.recipient,
  purchased: claim.status === "purchased" || claim.given,
  given: claim.given,
  needed: !claim.noLongerNeeded,
});

export function recordEntry(record: GiftRecord): GiftEntry {
  const { id: key, title, given, recipientId, recipientName } = record;
  const name = recipientName ?? "Deleted profile";
  const recipient = { id: recipientId ?? "deleted", name, type: "user", avatarUrl: null } as const;
  return { ...factsOf(record), record, key, title, recipient, purchased: true, given, needed: true };
}

export const entriesOf = ({ claims, records }: Pick<ClaimsReply, "claims" | "records">): GiftEntry[] => [
  ...claims.map(claimEntry),
  ...records.map(recordEntry),
];

export const refOf = ({ claim, key, recipient }: GiftEntry): GiftRef =>
  claim ? { ownerId: recipient.id, itemId: key } : { recordId: key };

export const plannedFor = (person: Recipient, entries: GiftEntry[]): PlannedGift[] =>
  entries
    .filter(({ recipient, needed }) => needed && recipient.id === person.id)
    .map(({ occasion, since }) => ({ recipient: person, occasionDate: occasion?.date ?? null, since }));
