import { preloadable } from "@/components/ui/preloadable";

// Several routes show a list, and Metro would move all that they share into the web's first download.
const pane = preloadable(() => import("./ListPane"));

/** Anyone's list under its own header. It fills a `Page`, or one pane of it. */
export const PersonList = pane.Component;
export const preloadPersonList = pane.preload;
