import type { Locator, Page } from "@playwright/test";
import type { Child, Group, GroupEvent } from "@shared/api";
import sharp from "sharp";
import type { Actor } from "../support";
import { button } from "../support/controls";
import type { Scene } from "./write";

export const titlesOn = async (owner: { id: string }, viewer: Actor): Promise<string[]> =>
  (await viewer.listOf(owner)).items.map(({ title }) => title);

export const childrenOf = async (parent: Actor): Promise<Child[]> =>
  (await parent.call<{ children: Child[] }>("GET", "/children")).children;

export const eventsOf = async (member: Actor): Promise<GroupEvent[]> =>
  (await member.call<{ events: GroupEvent[] }>("GET", "/events")).events;

export const groupsOf = async (member: Actor): Promise<Group[]> =>
  (await member.call<{ groups: Group[] }>("GET", "/groups")).groups;

export const inDialog = (page: Page, name: string): Locator => button(page.getByRole("dialog"), name).last();

/** Taps buttons one after another. */
export const tapping =
  (page: Page, ...names: (string | RegExp)[]) =>
  async (): Promise<void> => {
    for (const name of names) await button(page, name).click();
  };

/** The note of a wish changes on its owner's other device. */
export const noteChanges = (owner: Actor, wish: { id: string }): Scene["meanwhile"] => ({
  edit: () => owner.call("PATCH", `/items/${wish.id}`, { note: "In blue" }),
  read: async () => (await owner.listOf(owner)).items.find(({ id }) => id === wish.id)?.note,
});

export const groupIsRenamed = (admin: Actor, { id }: Group): Scene["meanwhile"] => ({
  edit: () => admin.call("PATCH", `/groups/${id}`, { name: "Clan" }),
  read: async () => (await admin.call<Group>("GET", `/groups/${id}`)).name,
});

export const smallPhoto = (): Promise<Buffer> =>
  sharp({ create: { width: 40, height: 30, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
