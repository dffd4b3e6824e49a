import type { Me } from "@shared/api";
import { useQuery } from "@tanstack/react-query";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { activeAccount } from "@/lib/session/activeAccount";
import { watchSession } from "@/lib/session/lifecycle";
import { meQuery } from "@/lib/session/meQuery";
import type { Account } from "@/lib/session/reducer";
import { dispatchSession, useSessionField } from "@/lib/session/store";
import { useStoreValue } from "@/lib/utils/store";

export type SessionState =
  | { status: "loading"; me: null; error: Error | null }
  | { status: "signedOut"; me: null }
  | { status: "handedOver"; me: null; childId: string }
  | { status: "needsName" | "ready"; me: Me };

const SessionScope = createContext<SessionState>({ status: "loading", me: null, error: null });

function deriveSession(
  account: Account | null | undefined,
  me: Me | undefined,
  error: Error | null,
): SessionState {
  if (account === null) return { status: "signedOut", me: null };
  if (account?.parentId) return { status: "handedOver", me: null, childId: account.userId };
  if (!me) return { status: "loading", me: null, error };
  return { status: me.displayName ? "ready" : "needsName", me };
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useStoreValue(activeAccount);
  const link = useSessionField("openedLink");
  const { data, error, isStale } = useQuery(meQuery(account?.parentId ? undefined : account?.userId));
  const session = deriveSession(account, data, error);
  const { status } = session;
  // A stored copy is stale until the server has answered.
  const confirmed = status === "handedOver" || (status === "ready" && !isStale && !error);

  useEffect(() => watchSession(), []);

  // A link waits for sign-in, also when a stored session turns out to have ended.
  useEffect(() => {
    if (!link) return;
    if (status === "signedOut" || status === "needsName") dispatchSession({ type: "linkNeedsSignIn" });
    else if (confirmed) dispatchSession({ type: "linkShown" });
  }, [link, status, confirmed]);

  return <SessionScope value={session}>{children}</SessionScope>;
}

export function useSessionState(): SessionState {
  return use(SessionScope);
}

/** The child who holds the phone, if one does. */
export function useHandedOverChildId(): string | undefined {
  const session = useSessionState();
  return session.status === "handedOver" ? session.childId : undefined;
}

/** The signed-in person, for screens behind the guard. It holds through a screen's last render at sign-out. */
export function useMe(): Me {
  const { me } = useSessionState();
  const [lastKnown, setLastKnown] = useState(me);
  if (me && me !== lastKnown) setLastKnown(me);
  const known = me ?? lastKnown;
  if (!known) throw new Error("useMe was called on a screen that does not require sign-in.");
  return known;
}
