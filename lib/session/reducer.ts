/** All that the app knows about its session, and every way in which that changes. Pure: no storage, no network. */
import type { RedeemedLink } from "@shared/api";
import { invitePath } from "@shared/input/invite";

export interface Account {
  /** While the session is handed over, the child's id. So the child is kept apart like any other person. */
  userId: string;
  token: string;
  /** Set while the session is handed over. */
  parentId?: string;
}

/** What a change leaves for `lifecycle.ts` to do. */
export interface SessionEffects {
  /** `account` is newer than what is stored. */
  storeAccount: boolean;
  /** The recovery cookies are for an account that this device has left. */
  endRecovery: boolean;
  /** Sessions that this device has left, and the server still honours. */
  revokeTokens: string[];
  /** Why the server ended the session, which the person should hear. */
  explain: "refused" | "deleted" | null;
}

export interface SessionModel {
  /** Who is signed in. Screens and requests go by `activeAccountOf`. */
  account: Account | null;
  /** Whose data the device holds ready: undefined during start-up and a hand-over, null for nobody's. */
  loadedUserId: string | null | undefined;
  /** The server answered the account's token with `UNAUTHENTICATED`. */
  isRefused: boolean;
  /** An unanswered deletion may have gone through, until the account is seen again. */
  deletion: "underWay" | "unanswered" | null;
  /** The path that opened the app, until it is known whether its screen could be shown. */
  openedLink: string | null;
  /** Where to go once signed in and named. */
  pendingRedirect: string | null;
  passwordOffer: boolean;
  /** The address that a sign-in code is on its way to. */
  codeSentTo: string | null;
  effects: SessionEffects;
}

export type SignInProgress = Pick<SessionModel, "pendingRedirect" | "codeSentTo">;

export type SessionEvent =
  | ({ type: "signedIn"; account: Account } & Partial<Pick<RedeemedLink, "inviteCode" | "offerPassword">>)
  | { type: "signedOut" }
  /** The server has said so, in its reply to the hand-over or to any later request. */
  | { type: "handedOver"; token: string; childId: string }
  | { type: "takenBack"; token: string }
  /** At start-up, after another tab has written, and before acting on a refusal. */
  | { type: "storageRead"; account: Account | null }
  /** The browser had lost its storage, and its cookies brought the session back. */
  | { type: "recovered"; account: Account }
  | { type: "accountLoaded"; userId: string }
  | { type: "tokenRefused"; token: string }
  | { type: "deletionStarted" | "deletionFinished" | "accountSeen"; userId: string }
  | { type: "deletionFailed"; userId: string; mayHaveWorked: boolean }
  | { type: "effectsTaken" }
  | { type: "linkOpened"; link: string | null }
  | { type: "linkShown" | "linkNeedsSignIn" }
  | { type: "redirectRequested"; path: string | null }
  | { type: "arrived" }
  | { type: "codeSent"; email: string | null }
  | ({ type: "progressRestored" } & Partial<SignInProgress>);

const NO_EFFECTS: SessionEffects = {
  storeAccount: false,
  endRecovery: false,
  revokeTokens: [],
  explain: null,
};

export const INITIAL_SESSION: SessionModel = {
  account: null,
  loadedUserId: undefined,
  isRefused: false,
  deletion: null,
  openedLink: null,
  pendingRedirect: null,
  passwordOffer: false,
  codeSentTo: null,
  effects: NO_EFFECTS,
};

/** Undefined during start-up. Null also between two people, while the first one's data is being erased. */
export function activeAccountOf({ account, loadedUserId }: SessionModel): Account | null | undefined {
  if (loadedUserId === undefined) return undefined;
  return account?.userId === loadedUserId ? account : null;
}

const NOT_WORTH_RETURNING_TO = /^\/(?:$|\?|sign-in|welcome|handed-over|expo-development-client)/;

/** The in-app path of `https://host/join/X`, `giftlist://join/X` or Expo Go's form. */
function pathOfLink(link: string | null): string | null {
  if (!link) return null;
  const path = link.replace(/^(?:https?:\/\/[^/]*|exps?:\/\/[^/]*\/--|[\w+.-]+:)?[/\\]*/, "/");
  return NOT_WORTH_RETURNING_TO.test(path) ? null : path;
}

/** A new token for the same person keeps their data. */
function withAccount(state: SessionModel, account: Account | null): SessionModel {
  const keepsToken = account !== null && account.token === state.account?.token;
  if (account && account.userId === state.account?.userId)
    return keepsToken ? state : { ...state, account, isRefused: false };
  // A hand-over or take-back starts the screens afresh, and does not pass through Sign in.
  const isStartingUp = keepsToken || (account !== null && state.loadedUserId === undefined);
  return {
    ...state,
    account,
    loadedUserId: isStartingUp ? undefined : null,
    isRefused: false,
    deletion: null,
    passwordOffer: false,
    codeSentTo: account ? null : state.codeSentTo,
  };
}

/** A change made on this device: it is to be stored, and the session that it leaves behind is to end. */
function replaceAccount(state: SessionModel, account: Account | null): SessionModel {
  const { effects } = state;
  const left = state.account && state.account.token !== account?.token ? [state.account.token] : [];
  return {
    ...withAccount(state, account),
    effects: {
      storeAccount: true,
      endRecovery: true,
      revokeTokens: [...effects.revokeTokens, ...left],
      explain: null,
    },
  };
}

/** The server has ended the session already. */
const loseAccount = (state: SessionModel, explain: SessionEffects["explain"]): SessionModel => ({
  ...withAccount(state, null),
  effects: { ...state.effects, storeAccount: true, endRecovery: true, explain },
});

/** Whoever signs in next starts afresh. */
const NO_PROGRESS = { openedLink: null, pendingRedirect: null, codeSentTo: null };

const afterDeletion = (state: SessionModel): SessionModel => ({
  ...loseAccount(state, "deleted"),
  ...NO_PROGRESS,
});

/** The same session goes on as someone else. */
function changeHands(
  state: SessionModel,
  event: SessionEvent & { type: "handedOver" | "takenBack" },
): SessionModel {
  if (event.token !== state.account?.token) return state;
  const { userId, token, parentId } = state.account;
  const become = (account: Account): SessionModel => ({ ...replaceAccount(state, account), ...NO_PROGRESS });
  if (event.type === "takenBack") return parentId ? become({ userId: parentId, token }) : state;
  return parentId ? state : become({ userId: event.childId, token, parentId: userId });
}

function followStorage(state: SessionModel, stored: Account | null): SessionModel {
  // What was read is about to be overwritten.
  if (state.effects.storeAccount) return state;
  // Another tab may have signed in afresh since the refused request left, and then the refusal is void.
  const next = withAccount(state, stored);
  // A deletion causes refusals before its own reply arrives.
  if (!next.isRefused || next.deletion === "underWay") return next;
  return next.deletion ? afterDeletion(next) : loseAccount(next, "refused");
}

/** It gives way to whatever has happened on this device since it was asked for. */
const recover = (state: SessionModel, account: Account): SessionModel =>
  state.account || state.effects.storeAccount
    ? state
    : { ...withAccount(state, account), effects: { ...state.effects, storeAccount: true } };

export function reduceSession(state: SessionModel, event: SessionEvent): SessionModel {
  if ("userId" in event && event.userId !== state.account?.userId) return state;
  switch (event.type) {
    case "signedIn":
      return {
        ...replaceAccount(state, event.account),
        pendingRedirect: event.inviteCode ? invitePath(event.inviteCode) : state.pendingRedirect,
        passwordOffer: event.offerPassword ?? false,
      };
    case "signedOut":
      return { ...replaceAccount(state, null), ...NO_PROGRESS };
    case "handedOver":
    case "takenBack":
      return changeHands(state, event);
    case "storageRead":
      return followStorage(state, event.account);
    case "recovered":
      return recover(state, event.account);
    case "accountLoaded":
      return { ...state, loadedUserId: event.userId };
    case "tokenRefused":
      return event.token === state.account?.token ? { ...state, isRefused: true } : state;
    case "deletionStarted":
      return { ...state, deletion: "underWay" };
    case "deletionFailed":
      return { ...state, deletion: event.mayHaveWorked ? "unanswered" : null };
    case "accountSeen":
      return state.deletion === "unanswered" ? { ...state, deletion: null } : state;
    case "deletionFinished":
      return afterDeletion(state);
    case "effectsTaken":
      return { ...state, effects: NO_EFFECTS };
    case "linkOpened":
      return { ...state, openedLink: pathOfLink(event.link) };
    case "linkShown":
      return { ...state, openedLink: null };
    case "linkNeedsSignIn":
      return { ...state, openedLink: null, pendingRedirect: state.openedLink ?? state.pendingRedirect };
    case "redirectRequested":
      return { ...state, pendingRedirect: event.path };
    case "arrived":
      return { ...state, pendingRedirect: null, passwordOffer: false };
    case "codeSent":
      return { ...state, codeSentTo: event.email };
    case "progressRestored":
      return {
        ...state,
        pendingRedirect: state.pendingRedirect ?? event.pendingRedirect ?? null,
        codeSentTo: state.account ? null : (state.codeSentTo ?? event.codeSentTo ?? null),
      };
  }
}
