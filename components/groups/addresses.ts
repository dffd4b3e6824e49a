import { router, type Href } from "expo-router";

export const backToGroups = (): void => router.dismissTo("/");

export const groupAddress = (groupId: string, person?: string): Href => ({
  pathname: "/groups/[groupId]",
  params: person ? { groupId, person } : { groupId },
});

export const groupPageAddress = (groupId: string, page: "activity" | "invite" | "settings"): Href => ({
  pathname: `/groups/[groupId]/${page}`,
  params: { groupId },
});
