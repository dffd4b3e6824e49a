import type { Page } from "@playwright/test";
import sharp from "sharp";
import { button } from "./controls";

/** As a phone held upright stores it: on its side, with a note to turn it and where it was taken. */
export const sidewaysPhoto = (): Promise<Buffer> =>
  sharp({ create: { width: 2400, height: 1800, channels: 3, background: "teal" } })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

/** Answers the file picker. */
export async function pickPhoto(page: Page, buffer: Buffer, type = "jpeg"): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Add a photo").click();
  await (await chooser).setFiles({ name: `photo.${type}`, mimeType: `image/${type}`, buffer });
}
