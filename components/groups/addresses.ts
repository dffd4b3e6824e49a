import { router, type Href } from "expo-router";

export const backToGroups = (): void => router.dismissTo("/");

export const groupAddress = (groupId: string, person?: string): Href => ({
  pathname: "/groups/[groupId]",
  params: person ? { groupId, person } : { groupId },
});

export const groupPageAddress = (
  groupId: string,
  page: "activity" | "give-to" | "invite" | "settings",
): Href => ({
  pathname: `/groups/[groupId]/${page}`,
  params: { groupId },
});

/** Left out, the list is the viewer's own. */
export const shownWishesAddress = (groupId: string, ownerId?: string): Href => ({
  pathname: "/shown/[groupId]",
  params: ownerId ? { groupId, ownerId } : { groupId },
});
