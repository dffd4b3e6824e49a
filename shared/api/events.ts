export const OCCASION_TYPES = ["birthday", "holiday", "other"] as const;
export type OccasionType = (typeof OCCASION_TYPES)[number];

export interface OccasionInput {
  groupId: string;
  title: string;
  /** A calendar date, `YYYY-MM-DD`. */
  date: string;
  type: OccasionType;
  yearly: boolean;
  personId?: string | null;
}

/** What the API and the screens call an event. */
export interface Occasion extends Required<OccasionInput> {
  id: string;
  groupName: string;
  personName: string | null;
  canEdit: boolean;
}

export interface UpcomingOccasion extends Occasion {
  nextDate: string;
}

export interface EventsReply {
  events: Occasion[];
}
