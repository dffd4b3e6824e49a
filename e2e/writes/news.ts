import type { Me, NoticePage } from "@shared/api";
import { button, control } from "../support/controls";
import { textbox } from "../support/lists";
import { groupIsRenamed, tapping } from "./steps";
import { write, type Cast, type Scene } from "./write";

const muting = ({ page, ann, group }: Cast, wanted: string[]): Scene => ({
  at: `/groups/${group.id}`,
  reach: tapping(page, "More options"),
  control: control(page, "switch", /^Mute this group/),
  stored: async () => (await ann.call<NoticePage>("GET", "/notices")).mutedGroupIds,
  wanted: () => wanted,
  meanwhile: groupIsRenamed(ann, group),
});

export const NEWS_WRITES = [
  write("PUT /groups/:id/mute", "on", async (cast) => muting(cast, [cast.group.id])),
  write("DELETE /groups/:id/mute", "off", async (cast) => {
    await cast.ann.call("PUT", `/groups/${cast.group.id}/mute`);
    return muting(cast, []);
  }),
  write("PATCH /me", "a birthday", async ({ page, ann, group }) => ({
    at: "/settings",
    reach: tapping(page, /^Birthday/),
    field: textbox(page, "Birthday"),
    words: ["14 Mar 1990", "15 Mar 1990"],
    control: button(page, "Save"),
    stored: async () => (await ann.call<Me>("GET", "/me")).birthday,
    wanted: (words) => `1990-03-${words.slice(0, 2)}`,
    meanwhile: groupIsRenamed(ann, group),
  })),
];
