// Draws the app's icons and the demo's photos. The results are committed; `npm run artwork` draws them again.
import sharp from "sharp";
import { CANVAS, WHITE, coralGround, giftMark } from "./gift-mark";
import { SAMPLE_PHOTOS } from "./sample-photos";

const ROUNDED = 228;

const square = coralGround() + giftMark({ colour: WHITE, scale: 0.8 });
const tile = coralGround(ROUNDED) + giftMark({ colour: WHITE, scale: 0.8 });
// Launchers crop to a circle: 66/108 of the side on Android, 80% for a web app.
const launcherLayer = giftMark({ colour: WHITE, scale: 0.6 });
const maskable = coralGround() + giftMark({ colour: WHITE, scale: 0.72 });

interface Picture {
  file: string;
  size: number;
  drawing: string;
  opaque?: true;
}

const ICONS: Picture[] = [
  // The App Store refuses an icon with an alpha channel.
  { file: "assets/images/icon.png", size: 1024, drawing: square, opaque: true },
  { file: "assets/images/adaptive-icon.png", size: 1024, drawing: launcherLayer },
  { file: "assets/images/adaptive-icon-monochrome.png", size: 1024, drawing: launcherLayer },
  { file: "assets/images/splash-icon.png", size: 1024, drawing: tile },
  {
    file: "assets/images/favicon.png",
    size: 96,
    drawing: coralGround(ROUNDED) + giftMark({ colour: WHITE, scale: 1, cutOut: "tick" }),
  },
  {
    file: "assets/images/notification-icon.png",
    size: 96,
    drawing: giftMark({ colour: WHITE, scale: 1.2, cutOut: "tick" }),
  },
  { file: "public/icons/icon-192.png", size: 192, drawing: tile },
  { file: "public/icons/icon-512.png", size: 512, drawing: tile },
  { file: "public/icons/maskable-512.png", size: 512, drawing: maskable, opaque: true },
  { file: "public/icons/apple-touch-icon.png", size: 180, drawing: square, opaque: true },
];

const PHOTOS = Object.entries(SAMPLE_PHOTOS).map(([name, [ground, shapes]]): Picture => ({
  file: `scripts/demo/photos/${name}.png`,
  size: 800,
  drawing: `<g transform="scale(${CANVAS / 400})"><rect width="400" height="400" fill="${ground}"/>${shapes}</g>`,
  opaque: true,
}));

async function drawPictures(): Promise<void> {
  for (const { file, size, drawing, opaque } of [...ICONS, ...PHOTOS]) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${CANVAS} ${CANVAS}">${drawing}</svg>`;
    await sharp(Buffer.from(svg))
      .flatten(opaque ?? false)
      .png({ compressionLevel: 9 })
      .toFile(file);
    console.log(file);
  }
}

void drawPictures();
