/** Safari deletes a site's storage after a week without a visit, and keeps the cookies that its server set. */
import pLimit from "p-limit";
import { callApi } from "../api/client";
import { failedWith } from "../api/failure";
import { activeAccount } from "./activeAccount";
import { deleteRecoveryKey, recoveryKey, usesRecovery } from "./recoveryKey";
import type { Account } from "./reducer";
import { sendRevocations } from "./revocations";
import { dispatchSession, sessionStore } from "./store";
import { loadAccount } from "./tokenStore";

const RENEW_AFTER_MS = 24 * 60 * 60 * 1000;

const storedAccount = (): Promise<Account | null> => loadAccount().catch(() => null);

/** Makes no request unless the cookies hold a session and storage does not. Throws if it is worth another try. */
export async function recoverAccount(): Promise<void> {
  const key = recoveryKey();
  if (!key || (await storedAccount())) return;
  // A session that this browser has left must be over before it is asked for.
  await sendRevocations();
  const session = await callApi("POST /auth/recovery").catch((error: unknown) => {
    if (!failedWith(error, "UNAUTHENTICATED")) throw error;
  });
  // Another tab may have signed in or out meanwhile.
  if ((await storedAccount()) || recoveryKey() !== key) return;
  if (!session) return deleteRecoveryKey();
  const { userId, token, parentId } = session;
  dispatchSession({ type: "recovered", account: { userId, token, ...(parentId && { parentId }) } });
}

const oneAtATime = pLimit(1);
let renewed: { account: Account; until: number } | undefined;

/** Asks for the cookies once a visit, and again when the account changes, the key has gone or the request failed. */
export const renewRecovery = (): Promise<void> =>
  oneAtATime(async () => {
    const account = activeAccount.get();
    if (!usesRecovery || !account) return;
    if (renewed?.account === account && renewed.until > Date.now() && recoveryKey()) return;
    renewed = await callApi("PUT /auth/recovery").then(
      () => ({ account, until: Date.now() + RENEW_AFTER_MS }),
      () => undefined,
    );
    // A reply that outlived a sign-out has put the key back.
    if (sessionStore.get().account !== account) deleteRecoveryKey();
  });
