import type { NativeIntent } from "expo-router";
import { dispatchSession } from "@/lib/session/store";

/** Sees every link that opens the phone app, before the guards can turn it away. */
const intent: Required<Pick<NativeIntent, "redirectSystemPath">> = {
  redirectSystemPath: ({ path }) => {
    dispatchSession({ type: "linkOpened", link: path });
    return path;
  },
};

export const { redirectSystemPath } = intent;
