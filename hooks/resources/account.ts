import {
  CHANGES,
  type Credentials,
  type EmailChange,
  type Health,
  type LinkProof,
  type Me,
  type MeChanges,
  type NewAccount,
  type PasswordChange,
  type RedeemedLink,
  type SignedIn,
  type SignUpInvitation,
} from "@shared/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useRef } from "react";
import { callApi } from "@/lib/api/client";
import { failedWith, isWorthRetrying } from "@/lib/api/failure";
import { appQueryClient } from "@/lib/api/queryCache";
import { activeAccount } from "@/lib/session/activeAccount";
import { invitationIn } from "@/lib/session/invitation";
import { beginSession, deleteOwnAccount } from "@/lib/session/lifecycle";
import { meQuery, storeMe } from "@/lib/session/meQuery";
import { sessionStore } from "@/lib/session/store";
import { showToast } from "@/lib/ui/toast";
import { useApiMutation, type ApiMutation } from "../mutations/useApiMutation";
import { useUndoChain } from "../mutations/useUndoChain";

export function useHealth(enabled = true): UseQueryResult<Health> {
  return useQuery({
    queryKey: ["health"],
    queryFn: ({ signal }) => callApi("GET /health", { signal }),
    enabled,
  });
}

/** Nobody is asked to confirm an address on a server that sends no mail. */
export function useCanConfirmEmail({ emailProven, needsEmail }: Me): boolean {
  const isUnconfirmed = !emailProven && !needsEmail;
  const sendsMail = useHealth(isUnconfirmed).data?.mail ?? false;
  return isUnconfirmed && sendsMail;
}

const waitingInvitation = (): SignUpInvitation => invitationIn(sessionStore.get().pendingRedirect);

/** A typed `inviteCode` replaces the waiting one, and leads on to its group. */
export function useSignUp(): ApiMutation<NewAccount, SignedIn> {
  return useApiMutation({
    request: ({ inviteCode, ...credentials }: NewAccount, key) => {
      const body = { ...credentials, ...waitingInvitation(), ...(inviteCode && { inviteCode }) };
      return callApi("POST /auth/sign-up", { body, idempotencyKey: key });
    },
    onDone: (signedIn, { inviteCode }) => beginSession({ ...signedIn, inviteCode }),
  });
}

export function useSignIn(): ApiMutation<Credentials, SignedIn> {
  return useApiMutation({
    request: (credentials: Credentials) => callApi("POST /auth/sign-in", { body: credentials }),
    onDone: beginSession,
  });
}

/** A waiting invitation goes with the mail, whose link may open in another browser. */
export function useMailSignInLink(): ApiMutation<string> {
  return useApiMutation({
    request: (email: string) => callApi("POST /auth/magic-link", { body: { email, ...waitingInvitation() } }),
  });
}

export function useRedeemSignInLink(): ApiMutation<LinkProof, RedeemedLink> {
  return useApiMutation({
    request: (proof: LinkProof, key) =>
      callApi("POST /auth/magic-link/redeem", {
        body: { ...waitingInvitation(), ...proof },
        idempotencyKey: key,
      }),
    onDone: async (redeemed) => {
      await beginSession(redeemed);
      if (!redeemed.offerPassword) showToast("Email confirmed");
    },
  });
}

export function useChangeEmail(): ApiMutation<EmailChange, Me> {
  return useApiMutation({
    request: (change: EmailChange) => callApi("PUT /me/email", { body: change }),
    onDone: storeMe,
    changes: CHANGES.me,
  });
}

export function useDeleteAccount(): ApiMutation<void> {
  return useApiMutation({ request: deleteOwnAccount });
}

export function useChangeMe(): ApiMutation<MeChanges, Me> {
  return useApiMutation({
    request: (changes: MeChanges) => callApi("PATCH /me", { body: changes }),
    onDone: storeMe,
    changes: ({ displayName }) => (displayName ? CHANGES.ownPerson : CHANGES.event),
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
  // A change that got no answer may have gone through, which makes its password the current one.
  const unanswered = useRef(new Set<string>());

  async function request(change: PasswordChange, untried = [...unanswered.current]): Promise<void> {
    try {
      await callApi("PUT /me/password", { body: change });
    } catch (error) {
      if (isWorthRetrying(error)) unanswered.current.add(change.password);
      const [currentPassword, ...rest] = untried;
      const needsCurrent =
        failedWith(error, "BAD_CREDENTIALS", "INVALID_INPUT") && error.details.currentPassword;
      if (!needsCurrent || !currentPassword) throw error;
      await request({ ...change, currentPassword }, rest);
    }
  }

  return useApiMutation({ request: (change: PasswordChange) => request(change), changes: CHANGES.me });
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
