import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OccasionScreen } from "@/components/events/OccasionScreen";

export default function EventRoute(): ReactNode {
  const { eventId, groupId } = useLocalSearchParams<{ eventId?: string; groupId?: string }>();
  return <OccasionScreen eventId={eventId} groupId={groupId} />;
}
