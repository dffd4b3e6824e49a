import type { Locator, Page } from "@playwright/test";
import type { Group } from "@shared/api";
import type { RouteName } from "@/lib/api/client";
import type { Actor } from "../support";
import type { Mail } from "../support/outbox";

/** Made afresh for each pass. Ann is the admin of Family, and Bo a member. */
export interface Cast {
  page: Page;
  ann: Actor;
  bo: Actor;
  group: Group;
  person: (name: string) => Promise<Actor>;
  mailTo: (address: string, nth?: number) => Promise<Mail>;
  ageClaim: (itemId: string) => Promise<void>;
}

/** How a person makes one write, and what the server then holds. */
export interface Scene {
  /** Whose device it is: Ann's if left out, and with null nobody's. */
  as?: Actor | null;
  at: string;
  /** The steps from that address to the control. */
  reach?: () => Promise<unknown>;
  /** Makes it a form: the trials type their words here, and correct them before a retry. */
  field?: Locator;
  /** The first words and their correction, where not just any will do. */
  words?: [string, string];
  /** The tap that sends the write. */
  control: Locator;
  /** Reads through the API what the write changes. */
  stored: () => Promise<unknown>;
  /** Set where only the screen can tell, as after a sign-in. */
  readsScreen?: true;
  /** What `stored` gives once the write is saved. */
  wanted: (words: string) => unknown;
  /** Someone else's edit, made while the screen is open, and a reading of it that the write must not change. */
  meanwhile?: { edit: () => Promise<unknown>; read: () => Promise<unknown> };
  /** Without a field: how to try again. Left out, the failure's Retry. */
  retry?: () => Promise<unknown>;
  /** Where the app finds out by itself that a write without a reply has worked: what it then shows. */
  settlesAs?: Locator;
  /** How to leave the screen, where closing it or changing tab does not. */
  leave?: () => Promise<unknown>;
  /** Other writes that the same tap rightly sends. */
  alsoSends?: RouteName[];
}

export type Trial = "doubleTap" | "lostReply" | "failureAfterLeaving" | "editMeanwhile";

export interface Write {
  route: RouteName;
  name: string;
  /** Left out only where no trial applies. */
  stage?: (cast: Cast) => Promise<Scene>;
  /** Why a trial cannot apply. */
  exempt?: Partial<Record<Trial, string>>;
}

export const write = (
  route: RouteName,
  name: string,
  stage: Write["stage"],
  exempt?: Write["exempt"],
): Write => ({
  route,
  name,
  stage,
  exempt,
});

/** A write that no trial applies to, and why. */
export const untried = (route: RouteName, reason: string): Write => ({
  route,
  name: reason,
  exempt: { doubleTap: reason, lostReply: reason, failureAfterLeaving: reason, editMeanwhile: reason },
});
