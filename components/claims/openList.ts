import { router } from "expo-router";

/** `from` tells the list, which lives in the Groups tab, where its Back button leads. */
export const openListOf = (ownerId: string): void =>
  router.push({ pathname: "/lists/[ownerId]", params: { ownerId, from: "claims" } }, { withAnchor: true });
