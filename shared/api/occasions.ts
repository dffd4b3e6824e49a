import type { Price } from "./lists";

/** One date of an event. */
export interface Occasion {
  /** Null once the event is gone, or in a group that the viewer has left. */
  eventId: string | null;
  title: string;
  date: string;
}

export interface OccasionChoice {
  eventId: string;
  date: string;
}

/** What a giver alone sets about their gift. */
export interface GiftChanges {
  occasion?: OccasionChoice | null;
  paid?: string | null;
  given?: boolean;
}

/** What a giver alone knows about their gift. */
export interface GiftFacts {
  occasion: Occasion | null;
  /** As typed. */
  paid: string | null;
  /** What was paid, or else the wish's price for as many as were taken. */
  cost: Price | null;
  /** When it was claimed. For a record, when it was purchased. */
  since: string;
}

/** Narrows My claims, which otherwise holds every gift of every year. */
export interface ClaimsQuery {
  /** Leaves out what is given, unless its occasion is on or after this date. */
  from?: string;
  /** Only what is given. */
  given?: "true";
  /** With `given`: only to this person. */
  recipientId?: string;
}

export interface GroupCoverage {
  covered: number;
  total: number;
  /** The group's next occasion for anyone whom the viewer gives to. */
  occasion: Occasion | null;
}
