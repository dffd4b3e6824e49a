import type { ChildLink, OwnerList } from "@shared/api";
import { button } from "../support/controls";
import { childrenOf, groupIsRenamed, inDialog, tapping, titlesOn } from "./steps";
import { untried, write, type Cast } from "./write";

/** Ann's child, with the sheet of links in reach. */
async function linksOfKit({ page, ann, group }: Cast) {
  const { id } = await ann.addChild("Kit");
  const scene = {
    at: `/child?childId=${id}`,
    reach: tapping(page, /^Invite a co-parent by link/),
    stored: async () => (await childrenOf(ann))[0]!.hasOpenLinks,
    meanwhile: groupIsRenamed(ann, group),
  };
  return { id, scene };
}

export const CHILD_LINK_WRITES = [
  write("POST /children/:id/links", "a link", async (cast) => ({
    ...(await linksOfKit(cast)).scene,
    control: inDialog(cast.page, "Make a link"),
    wanted: () => true,
  })),
  write("DELETE /children/:id/links", "unused links", async (cast) => {
    const { id, scene } = await linksOfKit(cast);
    await cast.ann.call("POST", `/children/${id}/links`, { kind: "co-parent" });
    return { ...scene, control: inDialog(cast.page, "Cancel unused links"), wanted: () => false };
  }),
  untried("POST /children/links/preview", "It only reads."),
  write("POST /children/links/accept", "a child's list", async ({ page, ann, bo, group }) => {
    const kit = await ann.addChild("Kit");
    await ann.addWish("Kite", kit);
    const { token } = await ann.call<ChildLink>("POST", `/children/${kit.id}/links`, { kind: "own-account" });
    return {
      as: bo,
      at: `/child-link#${token}`,
      control: button(page, "Make it my list"),
      stored: () => titlesOn(bo, bo),
      wanted: () => ["Kite"],
      meanwhile: groupIsRenamed(ann, group),
    };
  }),
  write("PUT /children/:id/namesakes/:userId", "Yes, that's me", async ({ page, ann, bo, group }) => {
    const child = await ann.addChild("Bo");
    return {
      as: bo,
      at: `/lists/${child.id}`,
      control: button(page, "Yes, that's me"),
      stored: async () => (await bo.listOf<OwnerList>(child)).namesake,
      wanted: () => "yes",
      meanwhile: groupIsRenamed(ann, group),
    };
  }),
];
