import assert from "node:assert/strict";
import { test } from "node:test";
import { activeAccountOf, INITIAL_SESSION } from "../reducer";
import {
  after,
  ANN,
  ANN_AFRESH,
  asAnn,
  BO,
  handOver,
  KIT,
  loaded,
  read,
  refuse,
  signedOut,
  signIn,
} from "./events";

test("a hand-over drops the parent's screens and waiting links at once, and keeps the session", () => {
  const state = after(asAnn, { type: "redirectRequested", path: "/notices" }, handOver(ANN), loaded(ANN));
  assert.equal(activeAccountOf(state), undefined);
  assert.equal(state.pendingRedirect, null);
  assert.deepEqual(state.effects, { storeAccount: true, endRecovery: true, revokeTokens: [], explain: null });
  assert.deepEqual(activeAccountOf(after(state, handOver(ANN), read(ANN), loaded(KIT))), KIT);
});

test("another tab follows a hand-over and a take-back, and word of an older session changes nothing", () => {
  const asKit = after(asAnn, read(KIT), loaded(KIT));
  assert.equal(activeAccountOf(asKit), KIT);
  assert.equal(activeAccountOf(after(asKit, read(ANN), loaded(ANN))), ANN);
  assert.deepEqual(after(asKit, { type: "takenBack", token: ANN.token }).account, ANN);
  assert.equal(after(asKit, { type: "takenBack", token: ANN_AFRESH.token }), asKit);
  assert.equal(after(asAnn, handOver(ANN_AFRESH)), asAnn);
});

test("start-up lasts until the stored account's data is loaded, and writes nothing", () => {
  assert.equal(activeAccountOf(after(INITIAL_SESSION, read(ANN))), undefined);
  assert.equal(activeAccountOf(asAnn), ANN);
  assert.equal(activeAccountOf(signedOut), null);
  assert.deepEqual(asAnn.effects, INITIAL_SESSION.effects);
  assert.equal(activeAccountOf(after(asAnn, read({ ...ANN }))), ANN);
});

test("a sign-out holds at once, and leaves its session to be revoked", () => {
  const state = after(asAnn, { type: "signedOut" }, { type: "signedOut" });
  assert.equal(activeAccountOf(state), null);
  assert.deepEqual(state.effects, {
    storeAccount: true,
    endRecovery: true,
    revokeTokens: [ANN.token],
    explain: null,
  });
});

test("a switch revokes the first session, and nobody is active until the second one's data is loaded", () => {
  const switching = after(asAnn, signIn(BO));
  assert.deepEqual(switching.effects.revokeTokens, [ANN.token]);
  assert.equal(activeAccountOf(switching), null);
  assert.equal(activeAccountOf(after(switching, loaded(ANN))), null);
  assert.equal(activeAccountOf(after(switching, loaded(BO))), BO);
});

test("the same person signing in afresh stays active, and only a token that was replaced is revoked", () => {
  const afresh = after(asAnn, signIn(ANN_AFRESH));
  assert.deepEqual([activeAccountOf(afresh), afresh.effects.revokeTokens], [ANN_AFRESH, [ANN.token]]);
  assert.deepEqual(after(asAnn, signIn({ ...ANN })).effects.revokeTokens, []);
});

test("a read of storage that a sign-in or sign-out overtook changes nothing", () => {
  assert.equal(after(signedOut, signIn(ANN), read(null)).account, ANN);
  assert.equal(after(asAnn, { type: "signedOut" }, read(ANN)).account, null);
});

test("another tab's change is followed, and left to that tab to store and revoke", () => {
  for (const account of [BO, null]) {
    const state = after(asAnn, read(account));
    assert.deepEqual([state.account, state.effects], [account, INITIAL_SESSION.effects]);
  }
});

test("a refusal signs out with an explanation, and keeps the link that was opened", () => {
  const state = after(asAnn, { type: "linkOpened", link: "/claims" }, refuse(ANN), read(ANN));
  assert.equal(activeAccountOf(state), null);
  assert.deepEqual(state.effects, {
    storeAccount: true,
    endRecovery: true,
    revokeTokens: [],
    explain: "refused",
  });
  assert.equal(after(state, { type: "linkNeedsSignIn" }).pendingRedirect, "/claims");
});

test("a refusal of an old token leaves the session that this tab or another began meanwhile", () => {
  const here = after(asAnn, signIn(ANN_AFRESH), { type: "effectsTaken" }, refuse(ANN), read(ANN_AFRESH));
  const otherTab = after(asAnn, refuse(ANN), read(ANN_AFRESH));
  for (const state of [here, otherTab]) assert.equal(activeAccountOf(state), ANN_AFRESH);
});

test("the refusals that a deletion causes wait for its reply", () => {
  const deleting = after(asAnn, { type: "deletionStarted", userId: "ann" }, refuse(ANN), read(ANN));
  assert.equal(activeAccountOf(deleting), ANN);

  const deleted = after(deleting, { type: "deletionFinished", userId: "ann" });
  assert.deepEqual([deleted.account, deleted.effects.explain], [null, "deleted"]);
});

test("a refusal after an unanswered deletion means that it worked, unless the account was seen since", () => {
  const unanswered = after(
    asAnn,
    { type: "deletionStarted", userId: "ann" },
    { type: "deletionFailed", userId: "ann", mayHaveWorked: true },
  );
  assert.equal(after(unanswered, refuse(ANN), read(ANN)).effects.explain, "deleted");
  const seen = after(unanswered, { type: "accountSeen", userId: "ann" });
  assert.equal(after(seen, refuse(ANN), read(ANN)).effects.explain, "refused");
});

test("a deletion that ends late does not sign out the next person", () => {
  const asBo = after(asAnn, { type: "deletionStarted", userId: "ann" }, signIn(BO), loaded(BO));
  assert.equal(asBo.deletion, null);
  assert.equal(activeAccountOf(after(asBo, { type: "deletionFinished", userId: "ann" })), BO);
});

test("a link in any form waits for sign-in, unless it is the start or a sign-in screen", () => {
  const waiting = (link: string) =>
    after(signedOut, { type: "linkOpened", link }, { type: "linkNeedsSignIn" }, signIn(ANN)).pendingRedirect;
  for (const link of [
    "https://gifts.test/join/X",
    "giftlist://join/X",
    "exp://host:8081/--/join/X",
    "//join/X",
  ])
    assert.equal(waiting(link), "/join/X");
  for (const link of ["https://gifts.test/", "/?a=1", "giftlist://sign-in/link?token=t", "/welcome"])
    assert.equal(waiting(link), null);
});

test("a mailed link's invitation and password offer last until arrival, and never reach the next person", () => {
  const redeemed = after(signedOut, {
    type: "signedIn",
    account: ANN,
    inviteCode: "ABCD2345",
    offerPassword: true,
  });
  assert.deepEqual([redeemed.pendingRedirect, redeemed.passwordOffer], ["/join/ABCD2345", true]);
  for (const type of ["arrived", "signedOut"] as const) {
    const { pendingRedirect, passwordOffer } = after(redeemed, { type });
    assert.deepEqual([pendingRedirect, passwordOffer], [null, false]);
  }
});

test("stored progress fills gaps only, and a code is awaited until someone signs in", () => {
  const stored = {
    type: "progressRestored",
    pendingRedirect: "/old",
    codeSentTo: "ann@example.test",
  } as const;
  const state = after(INITIAL_SESSION, { type: "redirectRequested", path: "/new" }, stored, read(null));
  assert.deepEqual([state.pendingRedirect, state.codeSentTo], ["/new", "ann@example.test"]);
  for (const event of [signIn(ANN), read(ANN)]) assert.equal(after(state, event).codeSentTo, null);
});
