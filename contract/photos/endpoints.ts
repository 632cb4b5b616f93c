import { z } from "zod";

import { endpoint, pathOf } from "../http/endpoint";
import { id } from "../http/fields";
import { type PhotoSize, maxPhotoMegabytes, photoSizes } from "./photo";

export const uploadPhoto = endpoint({
  method: "POST",
  path: "/photos",
  summary: "Upload a photo. It is removed unless something uses its id within a day",
  access: ["customer", "staff"],
  changes: [],
  upload: { maxBytes: maxPhotoMegabytes * 2 ** 20 },
  reply: z.object({ id }),
});

export const getPhoto = endpoint({
  method: "GET",
  path: "/photos/:id/:size",
  summary: "A photo, in full or as a thumbnail",
  access: ["guest"],
  reads: [],
  params: z.object({ id, size: z.enum(photoSizes) }),
  download: "image/jpeg",
});

/** From the server's root. */
export function photoPath(photo: string, size: PhotoSize): string {
  return `/api${pathOf(getPhoto, { id: photo, size })}`;
}
