import { router, type Href } from "expo-router";

export type EditorParams = {
  ownerId: string;
  /** Left out for a new one. */
  itemId?: string;
  kind?: "idea";
};

export const listAddress = (ownerId: string): Href => ({ pathname: "/lists/[ownerId]", params: { ownerId } });

/** `from` tells the list, which lives in the Groups tab, where its Back button leads. */
export const openListFromClaims = (ownerId: string): void =>
  router.push({ pathname: "/lists/[ownerId]", params: { ownerId, from: "claims" } }, { withAnchor: true });

export const openEditor = (params: EditorParams): void => router.push({ pathname: "/wish", params });

export const openReceived = (ownerId: string): void =>
  router.push({ pathname: "/received/[ownerId]", params: { ownerId } });
