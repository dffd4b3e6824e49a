import type { MyClaim, GroupEvent, Person, Recipient, UpcomingEvent } from "@shared/api";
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

export type ShoppingLine = RecipientLine | GiftLine;

interface ShoppingSources {
  claims: MyClaim[];
  filter: ClaimFilter;
  /** Ids of wishes that stay in view though they no longer match, so that a ticked row does not vanish. */
  lingering: string[];
  people: Recipient[];
  events: GroupEvent[];
  today: string;
}

function matchesFilter(claim: MyClaim, filter: ClaimFilter): boolean {
  if (claim.given || filter === "given") return claim.given && filter === "given";
  return filter === "all" || filter === claim.status;
}

/** What is given or no longer needed is not shopping any more. */
export function progressOf(claims: MyClaim[]): Progress {
  const wanted = claims.filter((claim) => !claim.given && !claim.noLongerNeeded);
  return { purchased: wanted.filter(({ status }) => status === "purchased").length, total: wanted.length };
}

/** A birthday that names nobody is still somebody's, so it is no event for the whole group. */
function isEventFor(event: GroupEvent, personId: string, groupIds: string[]): boolean {
  if (event.personId) return event.personId === personId;
  return event.type !== "birthday" && groupIds.includes(event.groupId);
}

function byRecipient(claims: MyClaim[]): { recipient: Person; gifts: MyClaim[] }[] {
  const bundles = new Map<string, { recipient: Person; gifts: MyClaim[] }>();
  for (const claim of claims) {
    const bundle = bundles.get(claim.recipient.id) ?? { recipient: claim.recipient, gifts: [] };
    if (claim.inSight) bundle.recipient = claim.recipient;
    bundle.gifts.push(claim);
    bundles.set(claim.recipient.id, bundle);
  }
  return [...bundles.values()];
}

const NO_DEADLINE = "9999";
const deadlineOf = ({ nextEvent }: RecipientLine): string => nextEvent?.nextDate ?? NO_DEADLINE;

/** Each recipient followed by their gifts, the most urgent person first. Ticking changes no one's place. */
export function shoppingLines(sources: ShoppingSources): ShoppingLine[] {
  const { claims, filter, lingering, people, events, today } = sources;
  const isPast = filter === "given";
  const upcoming = isPast ? [] : upcomingEvents(events, today);
  const sharedGroups = new Map(people.map(({ id, groupIds }) => [id, groupIds]));

  return byRecipient(claims)
    .flatMap(({ recipient, gifts }) => {
      const shown = gifts.filter((gift) => matchesFilter(gift, filter) || lingering.includes(gift.item.id));
      if (shown.length === 0) return [];
      const groupIds = sharedGroups.get(recipient.id) ?? [];
      const head: RecipientLine = {
        kind: "recipient",
        key: recipient.id,
        recipient,
        hasList: sharedGroups.has(recipient.id) || gifts.some(({ inSight }) => inSight),
        progress: isPast ? null : progressOf(gifts),
        nextEvent: upcoming.find((event) => isEventFor(event, recipient.id, groupIds)) ?? null,
      };
      return [{ head, shown }];
    })
    .sort((a, b) => deadlineOf(a.head).localeCompare(deadlineOf(b.head)))
    .flatMap(({ head, shown }): ShoppingLine[] => [
      head,
      ...shown.map((claim, index): GiftLine => ({
        kind: "gift",
        key: claim.item.id,
        claim,
        isLast: index === shown.length - 1,
      })),
    ]);
}
