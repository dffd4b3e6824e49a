import type { Credentials, Health, LinkProof, Me, MeChanges, PasswordChange, SignedIn } from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { activeAccount } from "@/lib/activeAccount";
import { forgetArrival, passwordOffer } from "@/lib/arrival";
import { http } from "@/lib/http";
import { meQuery, storeMe } from "@/lib/meQuery";
import { photoForm } from "@/lib/photoForm";
import { serverCache } from "@/lib/queryCache";
import { beginSession, endSession, endSessionBy } from "@/lib/sessionLifecycle";
import { useUndoChain } from "./useUndoChain";
import { useWrite, type Write } from "./useWrite";

export function useHealth(): UseQueryResult<Health> {
  return useQuery({ queryKey: ["health"], queryFn: ({ signal }) => http.get<Health>("/health", { signal }) });
}

export function useSignUp(): Write<Credentials, SignedIn> {
  return useWrite({
    request: (credentials: Credentials, key) => http.create<SignedIn>("/auth/sign-up", credentials, key),
    onDone: beginSession,
  });
}

export function useSignIn(): Write<Credentials, SignedIn> {
  return useWrite({
    request: (credentials: Credentials) => http.post<SignedIn>("/auth/sign-in", credentials),
    onDone: beginSession,
  });
}

export function useMailSignInLink(): Write<string> {
  return useWrite({ request: (email: string) => http.post("/auth/magic-link", { email }) });
}

export function useRedeemSignInLink(): Write<LinkProof, SignedIn> {
  return useWrite({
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

export function useDeleteAccount(): Write<void> {
  return useWrite({ request: () => endSessionBy(http.delete("/me").then(forgetArrival)) });
}

export function useChangeMe(): Write<MeChanges, Me> {
  return useWrite({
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
    void serverCache.setQueryData<Me>(queryKey, (me) => me && { ...me, ...changes });
  const before = Object.entries(serverCache.getQueryData<Me>(queryKey) ?? {});
  void serverCache.cancelQueries({ queryKey });
  apply(settings);
  return () => apply(Object.fromEntries(before.filter(([name]) => name in settings)));
}

/** Toggles and swatches. */
export function useChangeSettings(): Write<Settings, Me> {
  const chain = useUndoChain();
  return useWrite({
    request: (settings: Settings) => http.patch<Me>("/me", settings),
    optimistic: (settings) => chain(Object.keys(settings).join(), showSettings(settings)),
    changes: ["me"],
  });
}

export function useChangePassword(): Write<PasswordChange> {
  return useWrite({ request: (change: PasswordChange) => http.put("/me/password", change), changes: ["me"] });
}

/** Takes the `uri` from `choosePhoto`, or null to remove the avatar. */
export function useChangeAvatar(): Write<string | null, Me> {
  return useWrite({
    request: async (uri: string | null) =>
      uri ? http.upload<Me>("/me/avatar", await photoForm(uri)) : http.delete<Me>("/me/avatar"),
    onDone: storeMe,
    changes: ["groups", "lists", "children"],
  });
}
