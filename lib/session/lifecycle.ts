/** Carries out what the reducer decides. Only this file touches the stored token and the account's data. */
import type { Me, RedeemedLink, SignedIn } from "@shared/api";
import { focusManager, onlineManager } from "@tanstack/react-query";
import pLimit from "p-limit";
import { callApi } from "../api/client";
import { failedWith, isWorthRetrying } from "../api/failure";
import { showToast } from "../ui/toast";
import { forgetDeviceData, loadDeviceData } from "./deviceData";
import { storeMe } from "./meQuery";
import { recoverAccount, renewRecovery } from "./recovery";
import { deleteRecoveryKey } from "./recoveryKey";
import type { Account, SessionEffects, SessionEvent } from "./reducer";
import { queueRevocation, sendRevocations } from "./revocations";
import { restoreSignInProgress, storeSignInProgress } from "./signInProgress";
import { dispatchSession, sessionStore, sessionView } from "./store";
import { eraseAccount, loadAccount, saveAccount, watchStoredAccount } from "./tokenStore";

/** Storage is read and written one turn at a time, so one person's erasure never meets the next one's data. */
const inTurn = pLimit(1);

const RECOVERY_RETRY_MS = 3000;

const EXPLANATIONS = {
  refused: "You've been signed out. Sign in again to carry on.",
  deleted: "Your account was deleted.",
};

async function storeEffects(account: Account | null, effects: SessionEffects): Promise<void> {
  if (effects.endRecovery) deleteRecoveryKey();
  // A full disk must not stand in the way of a sign-out.
  await Promise.allSettled(effects.revokeTokens.map(queueRevocation));
  if (effects.storeAccount) await (account ? saveAccount(account) : eraseAccount());
}

/** Nothing waits for these, and what fails is tried again the next time. */
const updateServer = (): Promise<unknown> => Promise.all([sendRevocations(), renewRecovery()]);

/** Brings the device in line with the state as it is by now. `me` saves a request after a sign-in. */
async function syncDevice(me?: Me): Promise<void> {
  const { account, effects } = sessionStore.get();
  dispatchSession({ type: "effectsTaken" });
  await Promise.all([storeEffects(account, effects), account ? loadDeviceData(account) : forgetDeviceData()]);
  if (me && me.id === account?.userId) storeMe(me);
  if (account) dispatchSession({ type: "accountLoaded", userId: account.userId });
  if (effects.explain) showToast(EXPLANATIONS[effects.explain]);
  void updateServer();
}

function changeSession(event: SessionEvent, me?: Me): Promise<void> {
  dispatchSession(event);
  return inTurn(() => syncDevice(me));
}

/** Takes up the stored account, and acts on a refusal of it. */
export const followStoredAccount = (): Promise<void> =>
  inTurn(async () => {
    // A keystore that cannot be read means signing in again.
    dispatchSession({ type: "storageRead", account: await loadAccount().catch(() => null) });
    await syncDevice();
  });

export const beginSession = ({ token, user, ...link }: SignedIn & Partial<RedeemedLink>): Promise<void> =>
  changeSession({ type: "signedIn", account: { userId: user.id, token }, ...link }, user);

/** Forgets the account at once, in every open tab. The server is told as soon as it can be reached. */
export const signOutHere = (): Promise<void> => changeSession({ type: "signedOut" });

/** The device forgets the parent, and shows the child's screen. */
export async function handOverTo(childId: string, pin: string): Promise<void> {
  const token = sessionStore.get().account?.token ?? "";
  await callApi("POST /children/:id/hand-over", { params: { id: childId }, body: { pin } });
  dispatchSession({ type: "handedOver", token, childId });
}

export async function takeBack(pin: string): Promise<void> {
  const token = sessionStore.get().account?.token ?? "";
  await callApi("POST /auth/take-back", { body: { pin } });
  dispatchSession({ type: "takenBack", token });
}

export async function deleteOwnAccount(): Promise<void> {
  const { account, deletion: earlier } = sessionStore.get();
  if (!account) return;
  const { userId } = account;
  dispatchSession({ type: "deletionStarted", userId });
  try {
    await callApi("DELETE /me");
  } catch (error) {
    const mayHaveWorked = earlier !== null || isWorthRetrying(error);
    // After a lost reply, the retry finds the session gone with the account.
    if (!mayHaveWorked || !failedWith(error, "UNAUTHENTICATED")) {
      dispatchSession({ type: "deletionFailed", userId, mayHaveWorked });
      throw error;
    }
  }
  await changeSession({ type: "deletionFinished", userId });
}

/** Start-up waits for the first try only. If that gets no answer, Sign in shows until a later one does. */
const recoverUntilAnswered = (): Promise<void> =>
  recoverAccount().catch(() => {
    setTimeout(() => void recoverUntilAnswered().then(followStoredAccount), RECOVERY_RETRY_MS);
  });

const refusalIsDue = sessionView(({ isRefused, deletion }) => isRefused && deletion !== "underWay");

/** Any request can bring word of a hand-over, such as the first one after its reply was lost. */
const handedOverBy = sessionView(({ account }) => account?.parentId);

/** Restores the stored session, and then follows other tabs, the server's refusals and the connection. */
export function watchSession(): () => void {
  const stops = [
    storeSignInProgress(),
    watchStoredAccount(() => void followStoredAccount()),
    refusalIsDue.watch(() => void (refusalIsDue.get() && followStoredAccount())),
    handedOverBy.watch(() => void inTurn(syncDevice)),
    onlineManager.subscribe((isOnline) => void (isOnline && updateServer())),
    focusManager.subscribe((isInFront) => void (isInFront && updateServer())),
  ];
  void inTurn(restoreSignInProgress);
  void inTurn(recoverUntilAnswered);
  void followStoredAccount();
  return () => stops.forEach((stop) => stop());
}
