import {
  CHANGES,
  type Credentials,
  type Health,
  type LinkProof,
  type Me,
  type MeChanges,
  type PasswordChange,
  type SignedIn,
} from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { callApi } from "@/lib/api/client";
import { appQueryClient } from "@/lib/api/queryCache";
import { activeAccount } from "@/lib/session/activeAccount";
import { meQuery, storeMe } from "@/lib/session/meQuery";
import { forgetArrival, passwordOffer } from "@/lib/session/pendingRedirect";
import { beginSession, endSession, endSessionBy } from "@/lib/session/sessionLifecycle";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { useUndoChain } from "../mutations/useUndoChain";

export function useHealth(): UseQueryResult<Health> {
  return useQuery({ queryKey: ["health"], queryFn: ({ signal }) => callApi("GET /health", { signal }) });
}

export function useSignUp(): ApiMutation<Credentials, SignedIn> {
  return useApiMutation({
    request: (credentials: Credentials, key) =>
      callApi("POST /auth/sign-up", { body: credentials, idempotencyKey: key }),
    onDone: beginSession,
  });
}

export function useSignIn(): ApiMutation<Credentials, SignedIn> {
  return useApiMutation({
    request: (credentials: Credentials) => callApi("POST /auth/sign-in", { body: credentials }),
    onDone: beginSession,
  });
}

export function useMailSignInLink(): ApiMutation<string> {
  return useApiMutation({
    request: (email: string) => callApi("POST /auth/magic-link", { body: { email } }),
  });
}

export function useRedeemSignInLink(): ApiMutation<LinkProof, SignedIn> {
  return useApiMutation({
    request: (proof: LinkProof) => callApi("POST /auth/magic-link/redeem", { body: proof }),
    onDone: async (signedIn) => {
      await beginSession(signedIn);
      passwordOffer.set(!signedIn.user.hasPassword);
    },
  });
}

/** The device forgets the account at once. The server is told if it can be reached. */
export function signOutHere(): Promise<void> {
  if (activeAccount.get()) callApi("POST /auth/sign-out").catch(() => undefined);
  forgetArrival();
  return endSession();
}

export function useDeleteAccount(): ApiMutation<void> {
  return useApiMutation({ request: () => endSessionBy(callApi("DELETE /me").then(forgetArrival)) });
}

export function useChangeMe(): ApiMutation<MeChanges, Me> {
  return useApiMutation({
    request: (changes: MeChanges) => callApi("PATCH /me", { body: changes }),
    onDone: storeMe,
    changes: ({ displayName }) => (displayName ? CHANGES.ownPerson : []),
  });
}

type Settings = Omit<MeChanges, "displayName" | "pushToken">;

/** Shows settings at once, and returns what puts back those alone. */
function showSettings(settings: Settings): () => void {
  const { queryKey } = meQuery(activeAccount.get()?.userId);
  const apply = (changes: Settings): void =>
    void appQueryClient.setQueryData<Me>(queryKey, (me) => me && { ...me, ...changes });
  const before = Object.entries(appQueryClient.getQueryData<Me>(queryKey) ?? {});
  void appQueryClient.cancelQueries({ queryKey });
  apply(settings);
  return () => apply(Object.fromEntries(before.filter(([name]) => name in settings)));
}

/** Toggles and swatches. */
export function useChangeSettings(): ApiMutation<Settings, Me> {
  const chain = useUndoChain();
  return useApiMutation({
    request: (settings: Settings) => callApi("PATCH /me", { body: settings }),
    optimistic: (settings) => chain(Object.keys(settings).join(), showSettings(settings)),
    changes: CHANGES.me,
  });
}

export function useChangePassword(): ApiMutation<PasswordChange> {
  return useApiMutation({
    request: (change: PasswordChange) => callApi("PUT /me/password", { body: change }),
    changes: CHANGES.me,
  });
}

/** Takes the `uri` from `choosePhoto`, or null to remove the avatar. */
export function useChangeAvatar(): ApiMutation<string | null, Me> {
  return useApiMutation({
    request: (uri: string | null) =>
      uri ? callApi("PUT /me/avatar", { photo: uri }) : callApi("DELETE /me/avatar"),
    onDone: storeMe,
    changes: CHANGES.ownPerson,
  });
}
