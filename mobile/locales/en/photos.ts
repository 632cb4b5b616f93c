import type ko from "../ko/photos";
import type { Translation } from "../translation";

export default {
  camera: "Camera",
  gallery: "Gallery",
  numbered: "Photo {{number}}",
  remove: "Remove photo {{number}}",
  moveForward: "Move photo {{number}} forward",
  tooMany: "At most {{count}} photos can be added. The rest were left out.",
  cameraDenied: "The camera is not allowed. Allow it in Settings, or choose from the gallery.",
} satisfies Translation<typeof ko>;
