// What becomes of a request that is under way when the session on the device changes.
import { callApi } from "@/lib/api/client";
import { beginSession } from "@/lib/session/lifecycle";
import { sendRevocations } from "@/lib/session/revocations";
import { expect, person, test, type Actor } from "../support";
import { detour } from "../support/network";

const signIn = async (who: Actor): Promise<void> => beginSession(await who.newSession());

/** Someone signed in on this device, with the session that they use through the API. */
async function signedIn(name: string): Promise<Actor> {
  const who = await person(name);
  await beginSession({ token: who.token, user: await who.call("GET", "/me") });
  return who;
}

const meanwhile = (line: string, change: () => Promise<unknown>): void =>
  detour(line, (send) => change().then(send));

/** Signs in afresh, and waits until the server has ended the session that this leaves behind. */
const replaceSession = (who: Actor): Promise<void> => signIn(who).then(sendRevocations);

test("the reply is kept when the same person has signed in afresh", async () => {
  const ann = await signedIn("Ann");
  detour("PATCH /me", (send) => send().finally(() => replaceSession(ann)));
  await expect(callApi("PATCH /me", { body: { displayName: "Annie" } })).resolves.toMatchObject({
    displayName: "Annie",
  });
});

test("a read that their old session can no longer make is made with the new one", async () => {
  const ann = await signedIn("Ann");
  meanwhile("GET /me", () => replaceSession(ann));
  await expect(callApi("GET /me")).resolves.toMatchObject({ id: ann.id });
});

test("a write is not, so a late sign-out leaves the new session alone", async () => {
  const ann = await signedIn("Ann");
  meanwhile("POST /auth/sign-out", () => replaceSession(ann));
  await expect(callApi("POST /auth/sign-out")).rejects.toMatchObject({ code: "UNAUTHENTICATED" });
  await expect(callApi("GET /me")).resolves.toMatchObject({ id: ann.id });
});

test("the reply is dropped when someone else has signed in", async () => {
  const [, bo] = await Promise.all([signedIn("Ann"), person("Bo")]);
  meanwhile("GET /claims", () => signIn(bo));
  await expect(callApi("GET /claims")).rejects.toMatchObject({ code: "CANCELLED" });
});
