import type { Group } from "@shared/api";
import { button, control } from "../support/controls";
import { chip, textbox } from "../support/lists";
import { childrenOf, groupIsRenamed, groupsOf, inDialog, noteChanges, tapping, titlesOn } from "./steps";
import { write, type Cast } from "./write";

const settingsOf = ({ id }: Group): string => `/groups/${id}/settings`;
const readGroup = ({ ann, group }: Cast): Promise<Group> => ann.call("GET", `/groups/${group.id}`);
const rolesIn = async (cast: Cast): Promise<string[]> =>
  (await readGroup(cast)).members.map(({ name, role }) => `${name} ${role}`).sort();

export const GROUP_WRITES = [
  write("POST /groups", "a group", async ({ page, ann, group }) => ({
    at: "/new-group",
    field: textbox(page, "Group name"),
    control: button(page, "Create group"),
    stored: async () => (await groupsOf(ann)).filter(({ id }) => id !== group.id).map(({ name }) => name),
    wanted: (name) => [name],
    meanwhile: groupIsRenamed(ann, group),
  })),
  write("POST /groups/join", "with a child, who is unticked before the retry", async ({ page, ann, bo }) => {
    await ann.addChild({ name: "Kit", groupIds: [] });
    const club = await bo.createGroup("Club");
    const kit = control(page, "checkbox", /^Kit/);
    let groupsOfKit = [club.id];
    return {
      at: `/join/${club.inviteCode}`,
      reach: () => kit.waitFor(),
      control: button(page, "Join group"),
      retry: async () => {
        groupsOfKit = [];
        await kit.click();
        await button(page, "Join group").click();
      },
      stored: async () => [(await groupsOf(ann)).length, (await childrenOf(ann))[0]!.groupIds],
      wanted: () => [2, groupsOfKit],
      meanwhile: groupIsRenamed(bo, club),
    };
  }),
  write("PATCH /groups/:id", "its name", async (cast) => ({
    at: settingsOf(cast.group),
    reach: tapping(cast.page, /^Rename/),
    field: textbox(cast.page, "Group name"),
    control: button(cast.page, "Save"),
    stored: async () => (await readGroup(cast)).name,
    wanted: (name) => name,
    meanwhile: {
      edit: () => cast.ann.call("POST", `/groups/${cast.group.id}/invite-code`),
      read: async () => (await readGroup(cast)).inviteCode,
    },
  })),
  write("PATCH /groups/:id", "its description", async (cast) => ({
    at: settingsOf(cast.group),
    reach: tapping(cast.page, /^Description/),
    field: textbox(cast.page, "Description"),
    control: button(cast.page, "Save"),
    stored: async () => (await readGroup(cast)).description,
    wanted: (description) => description,
    meanwhile: groupIsRenamed(cast.ann, cast.group),
  })),
  write("PATCH /groups/:id/membership", "what it sees", async ({ page, ann, bo, group }) => {
    const [, , hat] = [await ann.addWish("Boots"), await ann.addWish("Mug"), await ann.addWish("Hat")];
    const membership = `/groups/${group.id}/membership`;
    await ann.call("PATCH", membership, { shows: "picked" });
    return {
      at: `/shown/${group.id}`,
      reach: () => tapping(page, "Pick wishes")().then(() => control(page, "checkbox", "Boots").click()),
      control: button(page, "Save"),
      stored: async () => (await titlesOn(ann, bo)).filter((title) => title !== "Hat"),
      wanted: () => ["Boots"],
      meanwhile: {
        edit: () => ann.call("PATCH", membership, { pickIds: [hat.id] }),
        read: async () => (await titlesOn(ann, bo)).includes("Hat"),
      },
    };
  }),
  write("PATCH /groups/:id/membership", "whom I give to", async (cast) => ({
    at: `/groups/${cast.group.id}/give-to`,
    reach: () =>
      chip(cast.page, "Only some")
        .click()
        .then(() => control(cast.page, "checkbox", "Bo").click()),
    control: button(cast.page, "Save"),
    stored: async () => (await readGroup(cast)).giveToIds,
    wanted: () => [cast.bo.id],
    meanwhile: groupIsRenamed(cast.ann, cast.group),
  })),
  write("PUT /lists/:ownerId/audience", "by ticks", async ({ page, ann, bo }) => {
    await ann.createGroup("Club");
    const [boots] = [await ann.addWish("Boots"), await ann.addWish("Mug")];
    return {
      at: "/my-list",
      reach: async () => {
        await button(page, "Who sees").click();
        await control(page, "checkbox", "Boots").click();
        await button(page, "Choose who sees 1").click();
        await chip(page, "Private").click();
      },
      control: inDialog(page, "Save"),
      stored: () => titlesOn(ann, bo),
      wanted: () => ["Mug"],
      meanwhile: noteChanges(ann, boots),
    };
  }),
  write("POST /groups/:id/invite-code", "Regenerate", async (cast) => ({
    at: settingsOf(cast.group),
    reach: tapping(cast.page, /^Regenerate code/),
    control: inDialog(cast.page, "Regenerate"),
    stored: async () => (await readGroup(cast)).inviteCode === cast.group.inviteCode,
    wanted: () => false,
    meanwhile: groupIsRenamed(cast.ann, cast.group),
  })),
  write("PATCH /groups/:id/members/:userId", "Make admin", async (cast) => ({
    at: settingsOf(cast.group),
    reach: tapping(cast.page, /^Bo,/, "Make admin"),
    control: inDialog(cast.page, "Make admin"),
    stored: () => rolesIn(cast),
    wanted: () => ["Ann admin", "Bo admin"],
    meanwhile: groupIsRenamed(cast.ann, cast.group),
  })),
  write("DELETE /groups/:id/members/:userId", "a removal", async (cast) => ({
    at: settingsOf(cast.group),
    reach: tapping(cast.page, /^Bo,/, "Remove from group"),
    control: inDialog(cast.page, "Remove"),
    stored: () => rolesIn(cast),
    wanted: () => ["Ann admin"],
    meanwhile: groupIsRenamed(cast.ann, cast.group),
  })),
  write("DELETE /groups/:id", "a group", async ({ page, ann, bo, group }) => ({
    at: settingsOf(group),
    reach: tapping(page, "Delete group"),
    control: inDialog(page, "Delete"),
    stored: () => groupsOf(ann),
    wanted: () => [],
    meanwhile: noteChanges(bo, await bo.addWish("Mug")),
  })),
];
