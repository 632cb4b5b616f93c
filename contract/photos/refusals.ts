import { defineRefusals } from "../http/refusal";
import { maxPhotoMegabytes, maxPhotoMegapixels } from "./photo";

export const photoRefusals = defineRefusals({
  not_a_picture: {
    status: 400,
    ko: "사진으로 읽을 수 없는 파일이에요. JPEG, PNG, WebP 사진을 골라 주세요.",
    en: "That file cannot be read as a picture. Choose a JPEG, PNG or WebP photo.",
  },
  photo_too_large: {
    status: 413,
    ko: `사진이 너무 커요. ${maxPhotoMegabytes} MB, ${maxPhotoMegapixels}메가픽셀까지 올릴 수 있어요.`,
    en: `That photo is too large. The limit is ${maxPhotoMegabytes} MB and ${maxPhotoMegapixels} megapixels.`,
  },
  too_many_photos_today: (most: number) => ({
    status: 429,
    ko: `사진은 하루에 ${most}장까지 올릴 수 있어요. 내일 다시 시도해 주세요.`,
    en: `You can upload ${most} photos a day. Please try again tomorrow.`,
  }),
  photo_unknown: {
    status: 400,
    ko: "찾을 수 없는 사진이 있어요. 사진을 지우고 다시 올려 주세요.",
    en: "One of the photos cannot be found. Remove it and upload it again.",
  },
});
