import { router } from "expo-router";
import type { ReactNode } from "react";
import { GlyphButton } from "@/components/ui/GlyphButton";
import { useNotices } from "@/hooks/notices";

export function NoticeBell(): ReactNode {
  const unread = useNotices().data?.unreadCount ?? 0;
  return (
    <GlyphButton
      icon="notifications-outline"
      label={unread > 0 ? `Notices, ${unread} unread` : "Notices"}
      count={unread}
      onPress={() => router.push("/notices")}
    />
  );
}
