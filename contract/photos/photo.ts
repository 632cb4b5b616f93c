import { z } from "zod";

import { problem } from "../http/inputProblems";

export const maxPhotoMegabytes = 15;
export const maxPhotoMegapixels = 60;

/** A photo is referred to by the id that its upload returned, never by an address. */
export const photoId = z
  .uuid(
    problem({
      ko: "사진은 POST /photos로 올리고 받은 id로 보내 주세요.",
      en: "Refer to a photo by the id that POST /photos returned.",
    }),
  )
  .toLowerCase();

export function photoList(most: number) {
  return z
    .array(photoId)
    .max(
      most,
      problem({
        ko: `사진은 ${most}장까지 올릴 수 있어요.`,
        en: `At most ${most} photos can be added.`,
      }),
    )
    .overwrite((ids) => [...new Set(ids)]);
}

export const photoSizes = ["full", "thumbnail"] as const;
export type PhotoSize = (typeof photoSizes)[number];
