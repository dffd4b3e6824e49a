import type { Person, Recipient } from "@shared/api";
import { useMe } from "@/context/session";
import { usePeople } from "@/hooks/resources/people";
import { usePreferences } from "@/lib/session/preferences";

interface FellowGivers {
  /** Adults who are with the viewer in one of the recipient's groups. */
  nearby: Recipient[];
  /** The remembered partner, except on their own list. They may see the list through a group of their own. */
  partner: Recipient | undefined;
}

/** Whom the viewer could give with. It uses only what they know already, and the server has the last word. */
export function useFellowGivers(recipient: Person): FellowGivers {
  const { partnerId } = useMe();
  const people = usePeople().data ?? [];
  const groupIds = people.find(({ id }) => id === recipient.id)?.groupIds ?? [];
  const adults = people.filter(({ id, type }) => type === "user" && id !== recipient.id);
  return {
    nearby: adults.filter((adult) => adult.groupIds.some((id) => groupIds.includes(id))),
    partner: adults.find(({ id }) => id === partnerId),
  };
}

/** The partner whom a list offers, and whether Claim adds them. */
export function usePartner(recipient: Person): { partner: Recipient | undefined; isOn: boolean } {
  const { nearby, partner } = useFellowGivers(recipient);
  const { givesWithPartner = false } = usePreferences();
  const offered = nearby.find((adult) => adult === partner);
  return { partner: offered, isOn: givesWithPartner && offered !== undefined };
}
