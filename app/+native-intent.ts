import type { NativeIntent } from "expo-router";
import { noteOpenedLink } from "@/lib/session/pendingRedirect";

/** Sees every link that opens the phone app, before the guards can turn it away. */
const intent: Required<Pick<NativeIntent, "redirectSystemPath">> = {
  redirectSystemPath: ({ path }) => {
    noteOpenedLink(path);
    return path;
  },
};

export const { redirectSystemPath } = intent;
