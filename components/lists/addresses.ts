import { router } from "expo-router";

export type EditorParams = {
  ownerId: string;
  /** Left out for a new one. */
  itemId?: string;
  kind?: "idea";
};

export const openEditor = (params: EditorParams): void => router.push({ pathname: "/wish", params });

export const openReceived = (ownerId: string): void =>
  router.push({ pathname: "/received/[ownerId]", params: { ownerId } });
