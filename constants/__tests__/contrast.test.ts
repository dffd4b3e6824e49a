import assert from "node:assert/strict";
import { test } from "node:test";
import {
  SIGN_IN_COLOURS,
  INKS,
  paletteFor,
  AVATAR_TINTS,
  SWATCHES,
  type Palette,
  type SwatchName,
} from "../palette";

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex: string): number {
  const channel = (at: number): number => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function assertContrast(ink: string, ground: string, least = 4.5): void {
  const [a, b] = [luminance(ink) + 0.05, luminance(ground) + 0.05];
  const ratio = Math.max(a, b) / Math.min(a, b);
  assert.ok(ratio >= least, `${ink} on ${ground} is ${ratio.toFixed(2)}:1`);
}

function assertReadable(palette: Palette): void {
  for (const ink of INKS) {
    for (const ground of [...palette.page, palette.card, palette.tint[ink]])
      assertContrast(palette[ink], ground);
    assertContrast(palette.text, palette.tint[ink]);
    assertContrast(palette.muted, palette.tint[ink]);
  }
  for (const ink of ["accent", "warning", "child"] as const)
    assertContrast(palette.success, palette.tint[ink]);
  for (const fill of [palette.fill, palette.success, palette.danger]) assertContrast(palette.onFill, fill);
  assertContrast(palette.toast.text, palette.toast.ground);
  assertContrast(palette.toast.action, palette.toast.ground);
  assertContrast(palette.outline, palette.card, 3);
}

for (const scheme of ["light", "dark"] as const) {
  for (const swatch of Object.keys(SWATCHES) as SwatchName[]) {
    test(`text is readable on ${swatch}, ${scheme}`, () => assertReadable(paletteFor(scheme, swatch, false)));
  }
  test(`text is readable in Christmas mode, ${scheme}`, () =>
    assertReadable(paletteFor(scheme, "default", true)));
  test(`the app's name is readable above sign-in, ${scheme}`, () => {
    for (const ground of SIGN_IN_COLOURS[scheme].slice(0, 2)) assertContrast(SIGN_IN_COLOURS.text, ground);
  });
}

test("initials are readable on every avatar", () => {
  for (const ground of AVATAR_TINTS.grounds) assertContrast(AVATAR_TINTS.text, ground);
});
