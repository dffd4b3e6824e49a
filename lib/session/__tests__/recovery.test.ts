import assert from "node:assert/strict";
import { test } from "node:test";
import { activeAccountOf, INITIAL_SESSION, type Account, type SessionEvent } from "../reducer";
import { after, ANN, asAnn, BO, KIT, loaded, read, signedOut, signIn } from "./events";

const recovered = (account: Account): SessionEvent => ({ type: "recovered", account });

test("a recovery at start-up never shows Sign in, is stored, and keeps its cookies and the opened link", () => {
  const state = after(INITIAL_SESSION, { type: "linkOpened", link: "/claims" }, recovered(ANN), read(null));
  assert.equal(activeAccountOf(state), undefined);
  assert.deepEqual(state.effects, { ...INITIAL_SESSION.effects, storeAccount: true });
  assert.equal(state.openedLink, "/claims");
  assert.equal(activeAccountOf(after(state, loaded(ANN))), ANN);
});

test("a recovered hand-over can be taken back", () => {
  const state = after(INITIAL_SESSION, recovered(KIT), loaded(KIT));
  assert.equal(activeAccountOf(state), KIT);
  assert.deepEqual(after(state, { type: "takenBack", token: KIT.token }).account, ANN);
});

test("a late recovery signs in, unless someone has signed in or out meanwhile", () => {
  assert.equal(activeAccountOf(after(signedOut, recovered(ANN), loaded(ANN))), ANN);
  assert.equal(after(signedOut, signIn(BO), recovered(ANN)).account, BO);
  assert.equal(after(signedOut, read(BO), recovered(ANN)).account, BO);
  assert.equal(after(asAnn, { type: "signedOut" }, recovered(ANN)).account, null);
});

test("emptied storage leaves the cookies, and a sign-in ends those of whoever came before", () => {
  assert.equal(signedOut.effects.endRecovery, false);
  assert.equal(after(asAnn, read(null)).effects.endRecovery, false);
  assert.equal(after(signedOut, signIn(BO)).effects.endRecovery, true);
});
