import { fireEvent } from "@testing-library/react-native";
import { Modal, View } from "react-native";
import { TapGuard } from "@/components/ui/TapGuard";
import { askToConfirm } from "@/lib/ui/confirmation";
import { expect, heading, launch, person, press, screen, test } from "../support";
import { family } from "../support/family";

test("a question is asked inside the sheet's own modal, and Back answers it first", async () => {
  const { bo, group } = await family();
  await launch(bo, `/groups/${group.id}`);
  await press("More options");
  const answer = askToConfirm({ title: "Really?", confirmLabel: "Yes" });
  await heading("Really?");
  expect(screen.queryByRole("button", { name: /^Leave/ })).toBeNull();

  screen.UNSAFE_getByType(Modal).props.onRequestClose();
  expect(await answer).toBe(false);
  await screen.findByRole("button", { name: /^Leave/ });
});

test("a second touch on the spot just pressed is kept from the controls, and one beside it is not", async () => {
  await launch(await person("Ann"));
  const create = await screen.findByRole("button", { name: "Create a group" });
  const root = screen.UNSAFE_getByType(TapGuard).findByType(View);
  const isKept = (pageX: number) =>
    root.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY: 300 } });

  expect(isKept(100)).toBe(false);
  fireEvent.press(create);
  expect([isKept(110), isKept(150)]).toEqual([true, false]);
});
