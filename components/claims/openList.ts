import { router } from "expo-router";

export const openListOf = (ownerId: string): void =>
  router.push({ pathname: "/lists/[ownerId]", params: { ownerId } });
