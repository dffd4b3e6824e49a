import type { Me } from "@shared/api";
import sharp from "sharp";
import { expect, test } from "./support";
import { control } from "./support/controls";
import { pickPhoto } from "./support/photos";

test("a picture with a transparent ground is shown on white, not on black", async ({
  person,
  open,
  request,
}) => {
  const ann = await person("Ann");
  const page = await open(ann, "/settings");
  const create = { width: 80, height: 80, channels: 4, background: "transparent" } as const;
  const buffer = await sharp({ create }).png().toBuffer();

  await pickPhoto(page, buffer, "png");
  await expect(control(page, "button", "Remove photo")).toBeVisible();

  const { avatarUrl } = await ann.call<Me>("GET", "/me");
  const served = await request.get(avatarUrl!, { headers: { Authorization: `Bearer ${ann.token}` } });
  const { channels } = await sharp(await served.body()).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test("a 24-megapixel photo needs no canvas that an older iPhone would refuse", async ({ person, open }) => {
  const page = await open(await person("Ann"), "/settings");
  await page.evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (this: HTMLCanvasElement, kind: "2d") {
      return this.width * this.height > 4096 * 4096 ? null : getContext.call(this, kind);
    } as typeof getContext;
  });
  const create = { width: 6000, height: 4000, channels: 3, background: "teal" } as const;
  await pickPhoto(page, await sharp({ create }).jpeg().toBuffer());
  await expect(control(page, "button", "Remove photo")).toBeVisible();
});

test("a HEIC photo that the browser cannot read is named as the cause", async ({ person, open }) => {
  const page = await open(await person("Ann"), "/settings");
  await pickPhoto(page, Buffer.from("\0\0\0\x18ftypheic"), "heic");
  await expect(page.getByRole("alert")).toContainText("Save it as a JPEG first");
});

test("a person's card in a group shows a wish's photo, until the wish is hidden", async ({
  person,
  open,
}) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  const group = await ann.createGroup("Family", [bo]);
  const create = { width: 80, height: 80, channels: 3, background: "teal" } as const;
  const wish = await ann.setPhoto(await ann.addWish("Blue mug"), await sharp({ create }).png().toBuffer());
  const page = await open(bo, `/groups/${group.id}`);
  const photo = control(page, "button", /^Ann,/).locator("img");
  await expect(photo).toBeVisible();
  await ann.call("PATCH", `/items/${wish.id}`, { groupIds: [] });
  await expect(photo).toBeHidden();
});
