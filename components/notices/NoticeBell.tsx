import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { useNotices } from "@/hooks/resources/notices";

export function NoticeBell(): ReactNode {
  const unread = useNotices().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? `Notices, ${unread} unread` : "Notices"}
      count={unread}
      onPress={() => router.push("/notices")}
    />
  );
}
