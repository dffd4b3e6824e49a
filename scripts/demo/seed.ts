import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Child, Group, Wish } from "@shared/api";
import { addDays, format, subYears } from "date-fns";
import { Actor } from "../lib/actor";
import { SAMPLE_ABOUT, SAMPLE_WISHES, type Giver, type ListOwner, type SampleClaim } from "./wishes";

export interface Sample {
  people: Record<Giver, Actor>;
  children: Record<"lily" | "ben", Child>;
  groups: Record<"family" | "office" | "climbers", Group>;
}

/** Dates follow today's, so that something is always coming up. */
const inDays = (days: number, yearsAgo = 0): string =>
  format(subYears(addDays(new Date(), days), yearsAgo), "yyyy-MM-dd");

type SignUp = (name: string, mailbox: Giver) => Promise<Actor>;

async function gatherPeople(signUp: SignUp): Promise<Sample> {
  const people = {
    maya: await signUp("Maya", "maya"),
    tom: await signUp("Tom", "tom"),
    rose: await signUp("Grandma Rose", "rose"),
    jack: await signUp("Uncle Jack", "jack"),
    priya: await signUp("Priya Nair", "priya"),
    daniel: await signUp("Daniel Okafor", "daniel"),
  };
  const { maya, tom, rose, jack, priya, daniel } = people;
  const groups = {
    family: await maya.createGroup("The Bennetts", [tom, rose, jack]),
    office: await priya.createGroup("Studio gift swap", [maya, daniel]),
    climbers: await jack.createGroup("Tuesday climbers", [maya, daniel]),
  };
  await priya.call("PATCH", `/groups/${groups.office.id}`, { description: "Up to £15. Bring it wrapped." });
  await maya.call("PATCH", `/groups/${groups.office.id}/membership`, { giveToIds: [priya.id] });
  const groupIds = [groups.family.id];
  const children = {
    lily: await maya.addChild({ name: "Lily", birthday: inDays(12, 8), shareBirthday: true, groupIds }),
    ben: await maya.addChild({ name: "Ben", birthday: inDays(140, 5), groupIds }),
  };
  for (const child of Object.values(children))
    await maya.call("PUT", `/children/${child.id}/parents/${tom.id}`);
  return { people, children, groups };
}

async function claimWish({ people }: Sample, wish: Wish, sampleClaim: SampleClaim): Promise<void> {
  const { by, purchased, joinedBy, ...details } = sampleClaim;
  const path = `/items/${wish.id}/claim`;
  // With today's date, the server gives a claim its likely occasion.
  const share = { anonymous: false, today: inDays(0) };
  await people[by].call("POST", path, { ...share, ...details });
  if (joinedBy) await people[joinedBy].call("PUT", `${path}/share`, share);
  if (purchased) await people[by].call("PATCH", path, { status: "purchased" });
}

async function fillList(sample: Sample, owner: ListOwner): Promise<void> {
  const { people, children } = sample;
  const isChild = owner === "lily" || owner === "ben";
  const writer = isChild ? people.maya : people[owner];
  for (const { photo, claim, laterChange, received, ...text } of SAMPLE_WISHES[owner]) {
    const wish = await writer.addWish(text, isChild ? children[owner] : writer);
    if (photo) await writer.setPhoto(wish, await readFile(join(__dirname, "photos", `${photo}.png`)));
    if (claim) await claimWish(sample, wish, claim);
    if (laterChange) await writer.call("PATCH", `/items/${wish.id}`, laterChange);
    if (received) await writer.call("PUT", `/items/${wish.id}/received`);
  }
  const about = !isChild && SAMPLE_ABOUT[owner];
  if (about) await writer.call("PUT", `/lists/${writer.id}/about`, { about });
}

async function addIdeas(sample: Sample): Promise<void> {
  const { maya, tom, rose, jack } = sample.people;
  await tom.addIdea(
    { title: "Bird feeder", priceText: "£20", note: "She admired ours in the summer." },
    rose,
  );
  await jack.addIdea({ title: "Framed print of the harbour", note: "Where they got engaged." }, maya);
  const torch = await maya.addIdea({ title: "Head torch", priceText: "£24" }, jack);
  await claimWish(sample, torch, { by: "maya", purchased: true });
}

async function addEvents({ people: { maya, rose, priya }, groups }: Sample): Promise<void> {
  await rose.call("PATCH", "/me", { birthday: inDays(33, 71), shareBirthday: true });
  const date = `${new Date().getFullYear()}-12-25`;
  const christmas = { type: "holiday", title: "Christmas", date, yearly: true } as const;
  await maya.addEvent({ ...christmas, groupId: groups.family.id });
  await priya.addEvent({ ...christmas, groupId: groups.office.id });
  await priya.addEvent({
    groupId: groups.office.id,
    type: "other",
    title: "Gift swap lunch",
    date: inDays(20),
    yearly: false,
  });
}

/** Fills an empty server, through its API, with a family, an office and a club. Maya is in all three. */
export async function seedSampleWith(signUp: SignUp): Promise<Sample> {
  const sample = await gatherPeople(signUp);
  await addEvents(sample);
  for (const owner of Object.keys(SAMPLE_WISHES) as ListOwner[]) await fillList(sample, owner);
  await addIdeas(sample);
  return sample;
}

export const seedSample = (serverUrl: string): Promise<Sample> =>
  seedSampleWith((name, mailbox) => Actor.signUp(serverUrl, name, `${mailbox}@example.test`));
