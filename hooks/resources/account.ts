import type { Credentials, Health, LinkProof, Me, MeChanges, PasswordChange, SignedIn } from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { http } from "@/lib/api/http";
import { photoForm } from "@/lib/api/photoForm";
import { appQueryClient } from "@/lib/api/queryCache";
import { activeAccount } from "@/lib/session/activeAccount";
import { meQuery, storeMe } from "@/lib/session/meQuery";
import { forgetArrival, passwordOffer } from "@/lib/session/pendingRedirect";
import { beginSession, endSession, endSessionBy } from "@/lib/session/sessionLifecycle";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { useUndoChain } from "../mutations/useUndoChain";

export function useHealth(): UseQueryResult<Health> {
  return useQuery({ queryKey: ["health"], queryFn: ({ signal }) => http.get<Health>("/health", { signal }) });
}

export function useSignUp(): ApiMutation<Credentials, SignedIn> {
  return useApiMutation({
    request: (credentials: Credentials, key) => http.create<SignedIn>("/auth/sign-up", credentials, key),
    onDone: beginSession,
  });
}

export function useSignIn(): ApiMutation<Credentials, SignedIn> {
  return useApiMutation({
    request: (credentials: Credentials) => http.post<SignedIn>("/auth/sign-in", credentials),
    onDone: beginSession,
  });
}

export function useMailSignInLink(): ApiMutation<string> {
  return useApiMutation({ request: (email: string) => http.post("/auth/magic-link", { email }) });
}

export function useRedeemSignInLink(): ApiMutation<LinkProof, SignedIn> {
  return useApiMutation({
    request: (proof: LinkProof) => http.post<SignedIn>("/auth/magic-link/redeem", proof),
    onDone: async (signedIn) => {
      await beginSession(signedIn);
      passwordOffer.set(!signedIn.user.hasPassword);
    },
  });
}

/** The device forgets the account at once. The server is told if it can be reached. */
export function signOutHere(): Promise<void> {
  if (activeAccount.get()) http.post("/auth/sign-out").catch(() => undefined);
  forgetArrival();
  return endSession();
}

export function useDeleteAccount(): ApiMutation<void> {
  return useApiMutation({ request: () => endSessionBy(http.delete("/me").then(forgetArrival)) });
}

export function useChangeMe(): ApiMutation<MeChanges, Me> {
  return useApiMutation({
    request: (changes: MeChanges) => http.patch<Me>("/me", changes),
    onDone: storeMe,
    changes: ({ displayName }) => (displayName ? ["groups", "lists", "children", "events", "activity"] : []),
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
    request: (settings: Settings) => http.patch<Me>("/me", settings),
    optimistic: (settings) => chain(Object.keys(settings).join(), showSettings(settings)),
    changes: ["me"],
  });
}

export function useChangePassword(): ApiMutation<PasswordChange> {
  return useApiMutation({
    request: (change: PasswordChange) => http.put("/me/password", change),
    changes: ["me"],
  });
}

/** Takes the `uri` from `choosePhoto`, or null to remove the avatar. */
export function useChangeAvatar(): ApiMutation<string | null, Me> {
  return useApiMutation({
    request: async (uri: string | null) =>
      uri ? http.upload<Me>("/me/avatar", await photoForm(uri)) : http.delete<Me>("/me/avatar"),
    onDone: storeMe,
    changes: ["groups", "lists", "children"],
  });
}
