import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { signedInScreen } from "@/components/shell/signedInScreen";

const OccasionScreen = signedInScreen("OccasionScreen");

export default function EventRoute(): ReactNode {
  const { eventId, groupId } = useLocalSearchParams<{ eventId?: string; groupId?: string }>();
  return <OccasionScreen eventId={eventId} groupId={groupId} />;
}
