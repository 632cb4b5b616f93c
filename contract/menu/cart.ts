import { z } from "zod";

import { id, instant, text, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { article } from "./content";
import { choiceId, choiceName, maxGroupChoices, maxLineQty, maxOptionGroups } from "./item";

export const maxCartLines = 100;
const maxSavedContent = 20;
/** What one person may write. Notes written at once are joined, and may be longer together. */
export const maxNoteLength = 200;
const maxJoinedNoteLength = 5_000;
export const maxCartEditors = 100;

export const lineInput = z.object({
  menuItemId: id,
  qty: wholeNumber({ ko: "수량", en: "A quantity" }, 1, maxLineQty),
  /** The ids of the chosen options. */
  options: z
    .array(choiceId)
    .max(maxOptionGroups * maxGroupChoices)
    .default([]),
  /** The unit price that the customer last saw. It sets no price: it only flags a change. */
  seenPrice: z.int().min(0).optional(),
  /** The names that the customer last saw for `options`, in that order. They only flag a renaming. */
  seenNames: z
    .array(choiceName)
    .max(maxOptionGroups * maxGroupChoices)
    .optional(),
});
export type LineInput = z.output<typeof lineInput>;

export const lineInputs = z.array(lineInput).max(
  maxCartLines,
  problem({
    ko: `메뉴는 ${maxCartLines}가지까지 담을 수 있어요.`,
    en: `A cart holds at most ${maxCartLines} lines.`,
  }),
);

/** There where the item, or any of the choices, has an English name. */
export const englishNames = {
  nameEn: z.string().optional(),
  optionNamesEn: z.array(z.string()).optional(),
};

/** A line as it is kept. It carries its names, so that it can be shown once its item is gone. */
const savedLine = z.object({
  menuItemId: id,
  qty: z.int(),
  options: z.array(z.string()),
  name: z.string(),
  optionNames: z.array(z.string()),
  ...englishNames,
  seenPrice: z.int(),
});
export type SavedLine = z.infer<typeof savedLine>;

/** `changed`: the item's options or minimum no longer allow the line, or a choice was renamed. */
export const lineFlags = ["removed", "soldOut", "changed", "repriced"] as const;
export type LineFlag = (typeof lineFlags)[number];

export const cartLine = savedLine.extend({
  /** The price of one, with its options: today's, until the party is seated or orders. */
  price: z.int(),
  /** What the line adds to the total: nothing when it cannot be had. */
  lineTotal: z.int(),
  minQty: z.int(),
  flag: z.enum(lineFlags).nullable(),
});
export type CartLine = z.infer<typeof cartLine>;

const noteLabel = { ko: "메모", en: "The note" };
export const cartNote = text(noteLabel, maxNoteLength, 0);

export const savedContent = article.pick({ id: true, kind: true, title: true });
export type SavedContent = z.infer<typeof savedContent>;

/**
 * The number of an editor's last change that the cart holds. A device that never got its reply
 * reads from this whether the write arrived.
 */
export const editorMark = z.object({
  editor: z.string().regex(/^[\w-]{1,36}$/),
  lastChange: z.int().min(1),
});
export type EditorMark = z.infer<typeof editorMark>;

export const waitCart = z.object({
  storeId: id,
  queueNo: z.int(),
  partySize: z.int(),
  table: z.string().nullable(),
  version: z.int(),
  items: z.array(cartLine),
  total: z.int(),
  note: z.string(),
  content: z.array(savedContent),
  marks: z.array(editorMark),
  /** The party has said that it is done picking. A change to the lines takes that back. */
  done: z.boolean(),
  state: z.enum(["open", "awaitingPayment", "ordered", "waitEnded"]),
  viewer: z.enum(["party", "companion", "staff"]),
  /** It is open, and the caller is of the party. */
  editable: z.boolean(),
  orderId: id.nullable(),
  /** The lines or the note changed since staff last marked them as seen. */
  unseen: z.boolean(),
  changedAt: instant.nullable(),
});
export type WaitCart = z.infer<typeof waitCart>;

export const cartWrite = z.object({
  version: z.int().min(0),
  items: lineInputs,
  /** Left out, the note and the saved content stay as they are. */
  note: text(noteLabel, maxJoinedNoteLength, 0).optional(),
  done: z.boolean().optional(),
  contentIds: z
    .array(id)
    .max(
      maxSavedContent,
      problem({
        ko: `읽을거리는 ${maxSavedContent}개까지 담을 수 있어요.`,
        en: `At most ${maxSavedContent} articles can be saved.`,
      }),
    )
    .optional(),
  marks: z.array(editorMark).max(maxCartEditors).default([]),
});
export type CartWrite = z.output<typeof cartWrite>;
