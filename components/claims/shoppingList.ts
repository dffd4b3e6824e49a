import type {
  ClaimsReply,
  GiftRecord,
  MyClaim,
  GroupEvent,
  Person,
  Recipient,
  UpcomingEvent,
} from "@shared/api";
import { upcomingEvents } from "@shared/occurrences";

export type ClaimFilter = "all" | "claimed" | "purchased" | "given";

export interface Progress {
  purchased: number;
  total: number;
}

export interface RecipientLine {
  kind: "recipient";
  key: string;
  recipient: Person;
  /** False when all that is left of them is a purchase out of sight. */
  hasList: boolean;
  /** Both are null among the gifts already given. */
  progress: Progress | null;
  nextEvent: UpcomingEvent | null;
}

export interface GiftLine {
  kind: "gift";
  key: string;
  claim: MyClaim;
  isLast: boolean;
}

export interface RecordLine {
  kind: "record";
  key: string;
  record: GiftRecord;
  isLast: boolean;
}

export type ShoppingLine = RecipientLine | GiftLine | RecordLine;

interface ShoppingSources extends ClaimsReply {
  filter: ClaimFilter;
  /** Ids of wishes that stay in view though they no longer match, so that a ticked row does not vanish. */
  lingering: string[];
  people: Recipient[];
  events: GroupEvent[];
  today: string;
}

/** What is given or no longer needed is not shopping any more. */
const isWanted = (claim: MyClaim): boolean => !claim.given && !claim.noLongerNeeded;

function matchesFilter(claim: MyClaim, filter: ClaimFilter): boolean {
  if (filter === "given") return claim.given;
  return filter === "all" ? !claim.given : isWanted(claim) && filter === claim.status;
}

const recordMatches = ({ given }: GiftRecord, filter: ClaimFilter): boolean =>
  given ? filter === "given" : filter === "all" || filter === "purchased";

export function progressOf({ claims, records }: ClaimsReply): Progress {
  const statuses = claims.filter(isWanted).map(({ status }) => status);
  const total = statuses.length + records.filter(({ given }) => !given).length;
  return { purchased: total - statuses.filter((status) => status === "claimed").length, total };
}

/** A birthday that names nobody is still somebody's, so it is no event for the whole group. */
function isEventFor(event: GroupEvent, personId: string, groupIds: string[]): boolean {
  if (event.personId) return event.personId === personId;
  return event.type !== "birthday" && groupIds.includes(event.groupId);
}

type Bundle = ClaimsReply & { recipient: Person };

function recipientOf({ recipientId, recipientName }: GiftRecord, people: Recipient[]): Person {
  const lastKnown = { id: recipientId ?? "deleted", name: recipientName ?? "Deleted profile" };
  return people.find(({ id }) => id === recipientId) ?? { ...lastKnown, type: "user", avatarUrl: null };
}

function byRecipient({ claims, records, people }: ShoppingSources): Bundle[] {
  const bundles = new Map<string, Bundle>();
  const bundleFor = (recipient: Person): Bundle => {
    const bundle = bundles.get(recipient.id) ?? { recipient, claims: [], records: [] };
    bundles.set(recipient.id, bundle);
    return bundle;
  };
  for (const claim of claims) {
    const bundle = bundleFor(claim.recipient);
    if (claim.inSight) bundle.recipient = claim.recipient;
    bundle.claims.push(claim);
  }
  for (const record of records) bundleFor(recipientOf(record, people)).records.push(record);
  return [...bundles.values()];
}

const NO_DEADLINE = "9999";
const deadlineOf = ({ nextEvent }: RecipientLine): string => nextEvent?.nextDate ?? NO_DEADLINE;

/** Each recipient followed by their gifts, the most urgent person first. Ticking changes no one's place. */
export function shoppingLines(sources: ShoppingSources): ShoppingLine[] {
  const { filter, lingering, people, events, today } = sources;
  const isPast = filter === "given";
  const upcoming = isPast ? [] : upcomingEvents(events, today);
  const sharedGroups = new Map(people.map(({ id, groupIds }) => [id, groupIds]));

  return byRecipient(sources)
    .flatMap(({ recipient, claims, records }) => {
      const shown = [
        ...claims
          .filter((claim) => matchesFilter(claim, filter) || lingering.includes(claim.item.id))
          .map((claim) => ({ kind: "gift" as const, key: claim.item.id, claim })),
        ...records
          .filter((record) => recordMatches(record, filter))
          .map((record) => ({ kind: "record" as const, key: record.id, record })),
      ];
      if (shown.length === 0) return [];
      const groupIds = sharedGroups.get(recipient.id) ?? [];
      const head: RecipientLine = {
        kind: "recipient",
        key: recipient.id,
        recipient,
        hasList: sharedGroups.has(recipient.id) || claims.some(({ inSight }) => inSight),
        progress: isPast ? null : progressOf({ claims, records }),
        nextEvent: upcoming.find((event) => isEventFor(event, recipient.id, groupIds)) ?? null,
      };
      return [{ head, shown }];
    })
    .sort((a, b) => deadlineOf(a.head).localeCompare(deadlineOf(b.head)))
    .flatMap(({ head, shown }): ShoppingLine[] => [
      head,
      ...shown.map((line, index) => ({ ...line, isLast: index === shown.length - 1 })),
    ]);
}
