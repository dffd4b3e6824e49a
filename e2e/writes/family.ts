import { button } from "../support/controls";
import { textbox } from "../support/lists";
import { childrenOf, eventsOf, groupIsRenamed, inDialog, tapping } from "./steps";
import { write, type Cast } from "./write";

/** Ann's child, whose birthday changes meanwhile. */
async function kit({ ann, bo }: Cast, { withBo = false } = {}) {
  const { id } = await ann.addChild({ name: "Kit", birthday: "2019-03-09" });
  if (withBo) await ann.call("PUT", `/children/${id}/parents/${bo.id}`);
  return {
    at: `/child?childId=${id}`,
    meanwhile: {
      edit: () => (withBo ? bo : ann).call("PATCH", `/children/${id}`, { birthday: "2019-03-10" }),
      read: async () => (await childrenOf(ann))[0]!.birthday,
    },
  };
}

const childNames = async ({ ann }: Cast): Promise<string[]> =>
  (await childrenOf(ann)).map(({ name }) => name);
const parentCount = async ({ ann }: Cast): Promise<number> => (await childrenOf(ann))[0]!.parentIds.length;
const eventTitles = async ({ ann }: Cast): Promise<string[]> =>
  (await eventsOf(ann)).map(({ title }) => title);

const party = ({ bo, group }: Cast) =>
  bo.addEvent({ groupId: group.id, title: "Party", date: "2040-05-01", type: "other", yearly: false });

export const FAMILY_WRITES = [
  write("POST /children", "a child", async (cast) => ({
    at: "/child",
    field: textbox(cast.page, "Name"),
    control: button(cast.page, "Add child"),
    stored: () => childNames(cast),
    wanted: (name) => [name],
    meanwhile: groupIsRenamed(cast.ann, cast.group),
  })),
  write("PATCH /children/:id", "a name", async (cast) => ({
    ...(await kit(cast, { withBo: true })),
    field: textbox(cast.page, "Name"),
    control: button(cast.page, "Save"),
    stored: () => childNames(cast),
    wanted: (name) => [name],
  })),
  write("DELETE /children/:id", "a child", async (cast) => ({
    ...(await kit(cast)),
    at: "/children",
    reach: tapping(cast.page, "Delete Kit"),
    control: inDialog(cast.page, "Delete"),
    stored: () => childNames(cast),
    wanted: () => [],
    meanwhile: groupIsRenamed(cast.ann, cast.group),
  })),
  write("PUT /children/:id/parents/:userId", "a co-parent", async (cast) => ({
    ...(await kit(cast)),
    reach: tapping(cast.page, "Add a co-parent", /^Bo,/),
    control: inDialog(cast.page, "Add co-parent"),
    stored: () => parentCount(cast),
    wanted: () => 2,
  })),
  write("DELETE /children/:id/parents/:userId", "a co-parent", async (cast) => ({
    ...(await kit(cast, { withBo: true })),
    reach: tapping(cast.page, "Remove Bo"),
    control: inDialog(cast.page, "Remove"),
    stored: () => parentCount(cast),
    wanted: () => 1,
  })),
  write("POST /events", "an event", async (cast) => ({
    at: "/event",
    reach: () => textbox(cast.page, "Date").fill("1 May 2040"),
    field: textbox(cast.page, "Title"),
    control: button(cast.page, "Save event"),
    stored: () => eventTitles(cast),
    wanted: (title) => [title],
    meanwhile: groupIsRenamed(cast.ann, cast.group),
  })),
  write("PATCH /events/:id", "a title", async (cast) => {
    const { id } = await party(cast);
    return {
      at: `/event?eventId=${id}`,
      field: textbox(cast.page, "Title"),
      control: button(cast.page, "Save event"),
      stored: () => eventTitles(cast),
      wanted: (title) => [title],
      meanwhile: {
        edit: () => cast.bo.call("PATCH", `/events/${id}`, { date: "2040-05-02", yearly: true }),
        read: async () => (await eventsOf(cast.bo)).map(({ date, yearly }) => [date, yearly]),
      },
    };
  }),
  write("DELETE /events/:id", "an event", async (cast) => ({
    at: `/event?eventId=${(await party(cast)).id}`,
    reach: tapping(cast.page, "Delete event"),
    control: inDialog(cast.page, "Delete"),
    retry: tapping(cast.page, "Delete event", "Delete"),
    stored: () => eventTitles(cast),
    wanted: () => [],
    meanwhile: groupIsRenamed(cast.ann, cast.group),
  })),
];
