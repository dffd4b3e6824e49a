import assert from "node:assert/strict";
import type { Group } from "@shared/api";
import { Actor, SAMPLE_PASSWORD } from "@/scripts/lib/actor";
import { ok } from "../../support/http";

// The releases in ../fixtures hold this history for good. Add to it if need be, but change nothing.

/** A second family, a year into using the app, with a row of each kind that a migration might have to move. */
export async function liveThroughAYear(serverUrl: string): Promise<void> {
  const join = (name: string) => Actor.signUp(serverUrl, name, `${name.toLowerCase()}@example.test`);
  const [eve, fay, gus, hal] = [await join("Eve"), await join("Fay"), await join("Gus"), await join("Hal")];
  const lou = await eve.addChild({ name: "Lou", birthday: "2018-05-04" });
  const home = await eve.createGroup("Home", [fay, gus, hal]);
  await eve.call("PUT", `/children/${lou.id}/parents/${gus.id}`);
  const inLaws = await gus.call<Group>("POST", "/groups", { name: "In-laws" });
  await eve.addWish({ title: "Drum", groupIds: [] }, lou);
  await gus.addWish({ title: "Skates", groupIds: [inLaws.id] }, lou);
  const birthday = { title: "Lou's birthday", date: "2018-05-04", type: "birthday", yearly: true } as const;
  await eve.addEvent({ ...birthday, groupId: home.id, personId: lou.id });

  for (const sender of [fay, hal]) await sender.call("POST", `/lists/${eve.id}/nudge`, { groupId: home.id });
  await hal.call("DELETE", "/me");

  const claimed = async (title: string, purchased: boolean) => {
    const wish = await eve.addWish(title);
    await fay.claim(wish, { purchased, anonymous: true });
    return `/items/${wish.id}`;
  };
  await eve.call("PUT", `${await claimed("Vase", true)}/received`);
  await eve.call("PUT", `${await claimed("Lamp", false)}/received`);
  await eve.call("PATCH", await claimed("Boots 38", false), { title: "Boots 40" });
  await eve.call("PATCH", await claimed("Perfume", true), { title: "Secret perfume", groupIds: [] });
  await claimed("Kettle", true);
  const tickets = await fay.addIdea(
    { title: "Tickets", claim: { anonymous: false, status: "claimed" } },
    eve,
  );
  await fay.call("PUT", `/items/${tickets.id}/received`);
}

async function signIn(serverUrl: string, email: string) {
  const { token, user } = await ok({ serverUrl }, "POST /auth/sign-in", { email, password: SAMPLE_PASSWORD });
  return { serverUrl, token, id: user.id };
}

/** Checks through the API that the year is all there, and that today's rules hold for it. */
export async function assertYearIsWhole(serverUrl: string): Promise<void> {
  const eve = await signIn(serverUrl, "eve@example.test");
  const fay = await signIn(serverUrl, "fay@example.test");

  const { claims } = await ok(fay, "GET /claims");
  const flags = ["given", "noLongerNeeded", "changed", "inSight"];
  assert.deepEqual(
    claims.map((claim) => [claim.item.title, claim.status, ...flags.filter((flag) => claim[flag])]),
    [
      ["Vase", "purchased", "given", "inSight"],
      ["Lamp", "claimed", "noLongerNeeded", "inSight"],
      ["Boots 40", "claimed", "changed", "inSight"],
      ["Perfume", "purchased"],
      ["Kettle", "purchased", "inSight"],
      ["Tickets", "claimed", "given", "inSight"],
    ],
  );

  const [lou] = (await ok(eve, "GET /children")).children;
  assert.deepEqual(
    (await ok(eve, `GET /lists/${lou.id}`)).items.map((wish) => [
      wish.title,
      wish.groupIds,
      wish.inOtherGroups,
    ]),
    [
      ["Drum", [], undefined],
      ["Skates", [], true],
    ],
  );

  // What was bought before the upgrade outlives its wish like any later purchase.
  await ok(eve, "DELETE /me");
  assert.deepEqual(
    (await ok(fay, "GET /claims")).records.map(({ title, given }) => [title, given]),
    [
      ["Vase", true],
      ["Perfume", false],
      ["Kettle", false],
      ["Tickets", true],
    ],
  );
}
