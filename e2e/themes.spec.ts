import { addDays } from "date-fns";
import { calendarDate } from "@shared/occurrences";
import { expect, expectAccessible, test } from "./support";
import { control } from "./support/controls";

for (const christmasMode of [false, true]) {
  for (const colorScheme of ["light", "dark"] as const) {
    const look = christmasMode ? `${colorScheme} Christmas` : colorScheme;

    test(`claims, events, notices and settings are accessible in ${look} mode`, async ({ person, open }) => {
      const [ann, bo] = [await person("Ann"), await person("Bo")];
      const { id: groupId } = await ann.createGroup("Family", [bo]);
      const boots = await ann.addWish({
        title: "Boots",
        priceText: "£60",
        url: "https://shop.example/boots",
      });
      await bo.claim(boots, { anonymous: true });
      await bo.claim(await ann.addWish("Scarf"), { purchased: true });
      await ann.call("PATCH", `/items/${boots.id}`, { note: "Size 40" });
      const date = calendarDate(addDays(new Date(), 10));
      await bo.addEvent({ groupId, title: "Party", date, type: "holiday", yearly: true });
      await bo.call("PATCH", "/me", { christmasMode });

      const page = await open(bo, "/notices", { colorScheme, reducedMotion: "reduce" });
      const checkOnceShowing = async (text: string) => {
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
        // Contrast cannot be judged while a sheet fades in.
        await page.evaluate(() =>
          Promise.allSettled(
            document
              .getAnimations()
              .filter((fade) => fade.effect?.getTiming().iterations === 1)
              .map((fade) => fade.finished),
          ),
        );
        await expectAccessible(page);
      };
      await checkOnceShowing("An item you claimed was changed.");

      await control(page, "tab", "My claims").click();
      await checkOnceShowing("1 of 2 purchased");
      await control(page, "button", /^Details of Boots/).click();
      await checkOnceShowing("Size 40");
      await control(page, "button", "Close").click();

      await control(page, "tab", "Settings").click();
      await checkOnceShowing("Appearance");
      await control(page, "button", "Delete account").click();
      await checkOnceShowing("Delete my account");
      await control(page, "button", "Close").click();

      await control(page, "tab", "Events").click();
      await checkOnceShowing("Coming up");
      await control(page, "button", /^Party\. /).click();
      await checkOnceShowing("Repeats yearly");
      await control(page, "button", /^Person/).click();
      await checkOnceShowing("Ann");
    });
  }
}
