import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import type { GiverList, Group } from "@shared/api";
import sharp from "sharp";
import { Actor, SAMPLE_PASSWORD } from "@/scripts/lib/actor";
import { ok } from "../../support/http";

// The backups in ../fixtures hold this family for good. Add to it if need be, but change nothing.

const AWKWARD_NOTE = "Größe \"M\" \\ not 'L'\n\\N null 🎁";

export async function settleFamily(serverUrl: string): Promise<void> {
  const [ann, bo, cy] = [
    await Actor.signUp(serverUrl, "Ann", "ann@example.test"),
    await Actor.signUp(serverUrl, "Bo", "bo@example.test"),
    await Actor.signUp(serverUrl, "Cy", "cy@example.test"),
  ];
  const kit = await ann.addChild({ name: "Kit", birthday: "2020-02-29" });
  const family = await ann.createGroup("Family", [bo, cy]);
  await bo.createGroup("Office", [cy]);
  await ann.addEvent({
    groupId: family.id,
    title: "Christmas",
    date: "2026-12-25",
    type: "holiday",
    yearly: true,
  });

  const scarf = await ann.addWish({ title: "Scarf", note: AWKWARD_NOTE, priceText: "€30" });
  const create = { width: 48, height: 32, channels: 3, background: "teal" } as const;
  await ann.setPhoto(scarf, await sharp({ create }).png().toBuffer());
  await bo.claim(scarf, { purchased: true });
  await cy.claim(await ann.addWish("Teapot"), { anonymous: true });
  await ann.addWish("Atlas");
  await cy.claim(await ann.addWish("Kite", kit));
  await bo.addIdea("Concert tickets", ann);
}

interface Session {
  serverUrl: string;
  token: string;
  id: string;
}

async function signIn(serverUrl: string, email: string): Promise<Session> {
  const { token, user } = await ok({ serverUrl }, "POST /auth/sign-in", { email, password: SAMPLE_PASSWORD });
  return { serverUrl, token, id: user.id };
}

const read = (session: Session, path: string) => ok(session, `GET ${path}`);

const claimsOn = ({ items }: GiverList): unknown[] =>
  items.map(({ title, claim }) => [title, claim?.status, claim?.claimer?.name]);

/** Checks through the API that the family is all there, with its secrets kept, and can carry on. */
export async function assertFamilyIsWhole(serverUrl: string): Promise<void> {
  const ann = await signIn(serverUrl, "ann@example.test");
  const bo = await signIn(serverUrl, "bo@example.test");

  const list = await read(bo, `/lists/${ann.id}`);
  assert.deepEqual(claimsOn(list), [
    ["Scarf", "purchased", "Bo"],
    ["Teapot", "claimed", undefined],
    ["Atlas", undefined, undefined],
  ]);
  assert.equal(list.items[0]?.note, AWKWARD_NOTE);
  assert.deepEqual(
    list.ideas.map(({ title }) => title),
    ["Concert tickets"],
  );
  assert.doesNotMatch(JSON.stringify(await read(ann, `/lists/${ann.id}`)), /claim|Concert/);

  const photo = await fetch(serverUrl + list.items[0]?.photoUrl, {
    headers: { Authorization: `Bearer ${bo.token}` },
  });
  const { width, height } = await sharp(await photo.arrayBuffer()).metadata();
  assert.deepEqual([width, height], [48, 32]);

  const [kit] = (await read(ann, "/children")).children;
  assert.deepEqual([kit?.birthday, kit?.shareBirthday], ["2020-02-29", false]);
  assert.deepEqual(claimsOn(await read(ann, `/lists/${kit.id}`)), [["Kite", "claimed", "Cy"]]);

  const { events } = await read(bo, "/events");
  assert.equal(events.find(({ title }) => title === "Christmas")?.date, "2026-12-25");

  const { groups } = await read(bo, "/groups");
  assert.deepEqual(groups.map(({ name }) => name).sort(), ["Family", "Office"]);

  const familyPath = `/groups/${groups.find(({ name }) => name === "Family")?.id}`;
  const di = await Actor.signUp(serverUrl, "Di");
  const { members } = await di.call<Group>("POST", "/groups/join", {
    code: (await read(ann, familyPath)).inviteCode,
  });
  assert.deepEqual(members.map(({ name }) => name).sort(), ["Ann", "Bo", "Cy", "Di"]);
}

/** What a backup holds, without its header and in an order that does not depend on the engine. */
export const contentsOf = (backup: string): string[] =>
  gunzipSync(readFileSync(backup)).toString().split("\n").slice(1).sort();
