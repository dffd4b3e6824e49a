import { button } from "../support/controls";
import { childsGreeting, PIN, pinField } from "../support/hand-over";
import { noteChanges, tapping } from "./steps";
import { write, type Cast, type Scene } from "./write";

/** The page holds Ann's own session, so the API tells whose it is. */
const withPin = async ({
  page,
  ann,
  bo,
}: Cast): Promise<Pick<Scene, "field" | "words" | "stored" | "meanwhile">> => ({
  field: pinField(page),
  words: [PIN, PIN],
  stored: () =>
    ann.call("GET", "/me").then(
      () => "Ann's",
      (error: Error) => (error.message.includes("HANDED_OVER") ? "Kit's" : error.message),
    ),
  meanwhile: noteChanges(bo, await bo.addWish("Mug")),
});

export const HAND_OVER_WRITES = [
  write("POST /children/:id/hand-over", "a phone", async (cast) => ({
    ...(await withPin(cast)),
    at: `/hand-over?childId=${(await cast.ann.addChild("Kit")).id}`,
    control: button(cast.page, "Hand over"),
    settlesAs: childsGreeting(cast.page),
    wanted: () => "Kit's",
  })),
  write("POST /auth/take-back", "a phone", async (cast) => {
    const { page, ann } = cast;
    await ann.call("POST", `/children/${(await ann.addChild("Kit")).id}/hand-over`, { pin: PIN });
    return {
      ...(await withPin(cast)),
      at: "/",
      reach: tapping(page, "Take the phone back"),
      control: button(page, "Take back"),
      wanted: () => "Ann's",
    };
  }),
];
