import { calendarDate } from "@shared/occurrences";
import { addDays } from "date-fns";
import { expect, expectAccessible, test } from "./support";
import { control } from "./support/controls";

// every-screen.spec.ts has each screen in light and dark. This adds Christmas mode, and sheets.
for (const colorScheme of ["light", "dark"] as const) {
  test(`claims and sheets are accessible in ${colorScheme} Christmas mode`, async ({ person, open }) => {
    const [ann, bo] = [await person("Ann"), await person("Bo")];
    const { id: groupId } = await ann.createGroup("Family", [bo]);
    const boots = await ann.addWish({ title: "Boots", priceText: "£60", url: "https://shop.example/boots" });
    await bo.claim(boots, { anonymous: true });
    await bo.claim(await ann.addWish("Scarf"), { purchased: true });
    await ann.call("PATCH", `/items/${boots.id}`, { note: "Size 40" });
    const date = calendarDate(addDays(new Date(), 10));
    await bo.addEvent({ groupId, title: "Party", date, type: "holiday", yearly: true });
    await bo.call("PATCH", "/me", { christmasMode: true });

    const page = await open(bo, "/claims", { colorScheme, reducedMotion: "reduce" });
    const checkOnceShowing = async (text: string): Promise<void> => {
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await expectAccessible(page);
    };
    await checkOnceShowing("Shopping list");
    await control(page, "button", /^Details of Boots/).click();
    await checkOnceShowing("Size 40");
    await control(page, "button", "Close").click();

    await control(page, "tab", "Settings").click();
    await control(page, "button", "Delete account").click();
    await checkOnceShowing("Delete my account");
    await control(page, "button", "Close").click();

    await control(page, "tab", "Events").click();
    await control(page, "button", /^Party\. /).click();
    await control(page, "button", /^Person/).click();
    await checkOnceShowing("Ann");
    await control(page, "radio", "Ann").click();
    await control(page, "button", "Open the calendar").click();
    await checkOnceShowing("15");
  });
}
