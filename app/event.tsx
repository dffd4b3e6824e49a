import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { signedInScreen } from "@/components/shell/signedInScreen";

const EventEditorScreen = signedInScreen((screens) => screens.EventEditorScreen);

export default function EventRoute(): ReactNode {
  const { eventId, groupId } = useLocalSearchParams<{ eventId?: string; groupId?: string }>();
  return <EventEditorScreen eventId={eventId} groupId={groupId} />;
}
