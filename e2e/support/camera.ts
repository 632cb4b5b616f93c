import { expect, type Locator } from "@playwright/test";
import jsQR from "jsqr";
import sharp from "sharp";

/** Reads a QR code from the pixels on screen, as a phone's camera would. */
export async function scan(code: Locator): Promise<string> {
  const { data, info } = await sharp(await code.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const found = jsQR(new Uint8ClampedArray(data), info.width, info.height);
  expect(found, "a QR code that can be read").not.toBeNull();
  return found.data;
}
