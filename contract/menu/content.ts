import { z } from "zod";

import { id, instant, text } from "../http/fields";
import { photoId } from "../photos/photo";

export const postDetails = z.object({
  title: text({ ko: "제목", en: "The title" }, 80),
  body: text({ ko: "내용", en: "The text" }, 4_000),
  photo: photoId.nullable().optional(),
});

export type PostDetails = z.output<typeof postDetails>;

export const post = z.object({
  id,
  title: z.string(),
  body: z.string(),
  photo: z.string().nullable(),
  createdAt: instant,
});
export type Post = z.infer<typeof post>;

/** What a store offers to read: one of its posts, or a published editor pick that links to it. */
export const article = z.object({
  id,
  kind: z.enum(["post", "editorPick"]),
  title: z.string(),
  body: z.string(),
  photo: z.string().nullable(),
});
export type Article = z.infer<typeof article>;
