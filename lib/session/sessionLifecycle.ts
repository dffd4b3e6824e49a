import type { Me, SignedIn } from "@shared/api";
import pLimit from "p-limit";
import { keepCacheIn } from "../api/storedCache";
import { showToast } from "../ui/toast";
import { eraseAccountStorage, openAccountStorage } from "./accountStorage";
import { activeAccount, refusedToken, type Account } from "./activeAccount";
import { forgetAccount } from "./forgetAccount";
import { storeMe } from "./meQuery";
import { restorePreferences } from "./preferences";
import { eraseAccount, loadAccount, saveAccount, watchStoredAccount } from "./tokenStore";

let stopStoringCache: (() => void) | undefined;

/** Changes of account run one at a time, so that one person's erasure never meets the next one's data. */
const inTurn = pLimit(1);

async function leaveAccount(): Promise<void> {
  stopStoringCache?.();
  await forgetAccount();
}

/** Makes an account the active one. A new token for the same person keeps their data. */
async function enterAccount(account: Account, me?: Me): Promise<void> {
  const previous = activeAccount.get();
  if (previous?.userId !== account.userId) {
    if (previous) await leaveAccount();
    // A sign-out that was cut short may have left something behind.
    await eraseAccountStorage(account.userId);
    const storage = openAccountStorage(account.userId);
    [stopStoringCache] = await Promise.all([keepCacheIn(storage), restorePreferences(storage)]);
  }
  if (me) storeMe(me);
  activeAccount.set(account);
}

async function enterStoredAccount(): Promise<void> {
  // A keystore that cannot be read means signing in again.
  const stored = await loadAccount().catch(() => null);
  await (stored ? enterAccount(stored) : leaveAccount());
}

async function eraseSession(): Promise<void> {
  await Promise.all([eraseAccount(), leaveAccount()]);
}

export const followStoredAccount = (): Promise<void> => inTurn(enterStoredAccount);

export const beginSession = ({ token, user }: SignedIn): Promise<void> =>
  inTurn(async () => {
    const account = { userId: user.id, token };
    await saveAccount(account);
    await enterAccount(account, user);
  });

/** Forgets the account on this device, in every open tab. It needs no network. */
export const endSession = (): Promise<void> => inTurn(eraseSession);

/**
 * For a request that ends the session on the server: the refusals that it causes wait for its reply.
 * It is sent beforehand, since by its turn someone else could be signed in.
 */
export const endSessionBy = (sent: Promise<void>): Promise<void> => inTurn(() => sent.then(eraseSession));

export const endRefusedSession = (): Promise<void> =>
  inTurn(async () => {
    if (!activeAccount.get()) return;
    // Another tab may have signed in afresh since the refused request left.
    if ((await loadAccount())?.token !== refusedToken.get()) return enterStoredAccount();
    await eraseSession();
    showToast("You've been signed out. Sign in again to carry on.");
  });

/** Restores the stored session, and then follows other tabs and the server's refusals. */
export function watchSession(): () => void {
  void followStoredAccount();
  const stops = [
    watchStoredAccount(() => void followStoredAccount()),
    refusedToken.watch(() => void endRefusedSession()),
  ];
  return () => stops.forEach((stop) => stop());
}
