import type { Href } from "expo-router";
import type { SessionState } from "@/context/session";

/** The first screen that each state of the session allows. */
export const HOME_ADDRESS: Record<SessionState["status"], Href> = {
  loading: "/",
  signedOut: "/sign-in",
  needsName: "/welcome",
  ready: "/",
  handedOver: "/handed-over",
};
