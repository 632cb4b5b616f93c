import { z } from "zod";

import { id, instant, text, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { article } from "./content";
import { choiceId, maxGroupChoices, maxLineQty, maxOptionGroups } from "./item";

export const maxCartLines = 100;
const maxSavedContent = 20;
export const maxNoteLength = 200;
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
});
export type LineInput = z.output<typeof lineInput>;

export const lineInputs = z.array(lineInput).max(
  maxCartLines,
  problem({
    ko: `메뉴는 ${maxCartLines}가지까지 담을 수 있어요.`,
    en: `A cart holds at most ${maxCartLines} lines.`,
  }),
);

/** A line as it is kept. It carries its names, so that it can be shown once its item is gone. */
const savedLine = z.object({
  menuItemId: id,
  qty: z.int(),
  options: z.array(z.string()),
  name: z.string(),
  optionNames: z.array(z.string()),
  seenPrice: z.int(),
});
export type SavedLine = z.infer<typeof savedLine>;

/** `changed`: the item's options or minimum no longer allow the line as it was picked. */
export const lineFlags = ["removed", "soldOut", "changed", "repriced"] as const;
export type LineFlag = (typeof lineFlags)[number];

export const cartLine = savedLine.extend({
  /** Today's price of one, with its options. */
  price: z.int(),
  /** What the line adds to the total: nothing when it cannot be had. */
  lineTotal: z.int(),
  minQty: z.int(),
  flag: z.enum(lineFlags).nullable(),
});
export type CartLine = z.infer<typeof cartLine>;

export const cartNote = text({ ko: "메모", en: "The note" }, maxNoteLength, 0);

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
  partySize: z.int(),
  version: z.int(),
  items: z.array(cartLine),
  total: z.int(),
  note: z.string(),
  content: z.array(savedContent),
  marks: z.array(editorMark),
  state: z.enum(["open", "ordered", "waitEnded"]),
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
  note: cartNote.optional(),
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
