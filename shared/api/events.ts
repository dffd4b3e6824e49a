export const EVENT_TYPES = ["birthday", "holiday", "other"] as const;
export type GroupEventType = (typeof EVENT_TYPES)[number];

export interface GroupEventInput {
  groupId: string;
  title: string;
  /** A calendar date, `YYYY-MM-DD`. */
  date: string;
  type: GroupEventType;
  yearly: boolean;
  personId?: string | null;
}

/** Named so because `Event` is the DOM's. */
export interface GroupEvent extends Required<GroupEventInput> {
  id: string;
  groupName: string;
  personName: string | null;
  /** A birthday shared from a profile, and changed only there. */
  fromProfile: boolean;
  canEdit: boolean;
}

export interface UpcomingEvent extends GroupEvent {
  nextDate: string;
}

export interface EventsReply {
  events: GroupEvent[];
}
