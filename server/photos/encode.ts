import { type PhotoSize, maxPhotoMegapixels } from "@store-stamp/contract/photos/photo";
import { photoRefusals } from "@store-stamp/contract/photos/refusals";

import { oneAtATime } from "../work/oneAtATime";

export type EncodedPhoto = Record<PhotoSize, Buffer>;

const longestSide: Record<PhotoSize, number> = { full: 1600, thumbnail: 480 };
const photoFormats = ["jpeg", "png", "webp", "gif", "heif"];

/** libvips takes tens of megabytes, which a server that gets no uploads is spared. */
export async function loadSharp() {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  return sharp;
}

function unreadable(): never {
  throw photoRefusals.not_a_picture();
}

async function shrink(source: Buffer, side: number): Promise<Buffer> {
  const sharp = await loadSharp();
  // Some phones write JPEGs that draw a warning and are whole all the same.
  return sharp(source, { autoOrient: true, failOn: "error" })
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** A progressive picture is decoded whole, which at the limit takes 350 MB. */
const shrinkToSizes = oneAtATime(async (original: Buffer): Promise<EncodedPhoto> => {
  const full = await shrink(original, longestSide.full).catch(unreadable);
  return { full, thumbnail: await shrink(full, longestSide.thumbnail) };
});

/** Makes upright JPEGs of the pixels alone, so the camera's notes and the location are gone. */
export async function encodePhoto(original: Buffer): Promise<EncodedPhoto> {
  if (original.length === 0) unreadable();
  const sharp = await loadSharp();
  const { format, width, height } = await sharp(original, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (!photoFormats.includes(format)) unreadable();
  if (width * height > maxPhotoMegapixels * 1e6) throw photoRefusals.photo_too_large();
  return shrinkToSizes(original);
}
