import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Child, Group, GroupEventInput } from "@shared/api";
import { addDays, format, subYears } from "date-fns";
import { Actor } from "../lib/actor";
import { SAMPLE_WISHES, type Giver, type ListOwner } from "./wishes";

export interface Sample {
  people: Record<Giver, Actor>;
  children: Record<"lily" | "ben", Child>;
  groups: Record<"family" | "office", Group>;
}

/** Dates follow today's, so that something is always coming up. */
const inDays = (days: number, yearsAgo = 0): string =>
  format(subYears(addDays(new Date(), days), yearsAgo), "yyyy-MM-dd");

async function gatherPeople(serverUrl: string): Promise<Sample> {
  const signUp = (name: string, mailbox: Giver): Promise<Actor> =>
    Actor.signUp(serverUrl, name, `${mailbox}@example.test`);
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
  };
  const groupIds = [groups.family.id];
  const children = {
    lily: await maya.addChild({ name: "Lily", birthday: inDays(12, 8), groupIds }),
    ben: await maya.addChild({ name: "Ben", birthday: inDays(140, 5), groupIds }),
  };
  for (const child of Object.values(children))
    await maya.call("PUT", `/children/${child.id}/parents/${tom.id}`);
  return { people, children, groups };
}

async function fillList({ people, children }: Sample, owner: ListOwner): Promise<void> {
  const isChild = owner === "lily" || owner === "ben";
  const writer = isChild ? people.maya : people[owner];
  for (const { photo, claim, ...text } of SAMPLE_WISHES[owner]) {
    const wish = await writer.addWish(text, isChild ? children[owner] : writer);
    if (photo) await writer.setPhoto(wish, await readFile(join(__dirname, "photos", `${photo}.png`)));
    if (claim) await people[claim.by].claim(wish, claim);
  }
}

async function addIdeas({ people: { maya, tom, rose, jack } }: Sample): Promise<void> {
  await tom.addIdea(
    { title: "Bird feeder", priceText: "£20", note: "She admired ours in the summer." },
    rose,
  );
  await jack.addIdea({ title: "Framed print of the harbour", note: "Where they got engaged." }, maya);
  await maya.addIdea(
    { title: "Head torch", priceText: "£24", claim: { anonymous: false, status: "purchased" } },
    jack,
  );
}

async function addEvents({ people: { maya, rose, priya }, children, groups }: Sample): Promise<void> {
  const yearly = { groupId: groups.family.id, yearly: true };
  const familyEvents: GroupEventInput[] = [
    { ...yearly, type: "birthday", title: "Lily's birthday", date: inDays(12), personId: children.lily.id },
    { ...yearly, type: "birthday", title: "Grandma's birthday", date: inDays(33), personId: rose.id },
    { ...yearly, type: "holiday", title: "Christmas", date: `${new Date().getFullYear()}-12-25` },
  ];
  for (const event of familyEvents) await maya.addEvent(event);
  await priya.addEvent({
    groupId: groups.office.id,
    type: "other",
    title: "Gift swap lunch",
    date: inDays(20),
    yearly: false,
  });
}

/** Fills an empty server, through its API, with a family and an office. Maya is in both. */
export async function seedSample(serverUrl: string): Promise<Sample> {
  const sample = await gatherPeople(serverUrl);
  for (const owner of Object.keys(SAMPLE_WISHES) as ListOwner[]) await fillList(sample, owner);
  await addIdeas(sample);
  await addEvents(sample);
  return sample;
}
