import sharp from "sharp";
import type { Me } from "@shared/api";
import { expect, test } from "./support";
import { control } from "./support/controls";

test("a picture with a transparent ground is shown on white, not on black", async ({
  person,
  open,
  request,
}) => {
  const ann = await person("Ann");
  const page = await open(ann, "/settings");
  const create = { width: 80, height: 80, channels: 4, background: "transparent" } as const;
  const buffer = await sharp({ create }).png().toBuffer();

  const chooser = page.waitForEvent("filechooser");
  await control(page, "button", "Add a photo").click();
  await (await chooser).setFiles({ name: "cut-out.png", mimeType: "image/png", buffer });
  await expect(control(page, "button", "Remove photo")).toBeVisible();

  const { avatarUrl } = await ann.call<Me>("GET", "/me");
  const served = await request.get(avatarUrl!, { headers: { Authorization: `Bearer ${ann.token}` } });
  const { channels } = await sharp(await served.body()).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
