import {
  INITIAL_SESSION,
  reduceSession,
  type Account,
  type SessionEvent,
  type SessionModel,
} from "../reducer";

export const ANN = { userId: "ann", token: "ann-1" };
export const ANN_AFRESH = { userId: "ann", token: "ann-2" };
export const BO = { userId: "bo", token: "bo-1" };

export const after = (state: SessionModel, ...events: SessionEvent[]) => events.reduce(reduceSession, state);
export const read = (account: Account | null): SessionEvent => ({ type: "storageRead", account });
export const signIn = (account: Account): SessionEvent => ({ type: "signedIn", account });
export const refuse = ({ token }: Account): SessionEvent => ({ type: "tokenRefused", token });
export const loaded = ({ userId }: Account): SessionEvent => ({ type: "accountLoaded", userId });

export const signedOut = after(INITIAL_SESSION, read(null));
export const asAnn = after(INITIAL_SESSION, read(ANN), loaded(ANN));

export const KIT = { userId: "kit", token: ANN.token, parentId: "ann" };
export const handOver = ({ token }: Account): SessionEvent => ({ type: "handedOver", token, childId: "kit" });
