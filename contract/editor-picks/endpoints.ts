import { z } from "zod";

import { editOf } from "../http/edits";
import { endpoint } from "../http/endpoint";
import { id, idParams, pageOf, pageQuery, serialId, text } from "../http/fields";
import { problem } from "../http/inputProblems";
import { photoId } from "../photos/photo";
import { store } from "../stores/store";

export const maxLinkedStores = 20;

const editorPickFields = z.object({
  title: text({ ko: "제목", en: "The title" }, 80),
  body: text({ ko: "본문", en: "The body" }, 10_000),
  cover: photoId.nullable(),
  storeIds: z
    .array(id)
    .max(
      maxLinkedStores,
      problem({
        ko: `매장은 ${maxLinkedStores}곳까지 연결할 수 있어요.`,
        en: `At most ${maxLinkedStores} stores can be linked.`,
      }),
    )
    .overwrite((ids) => [...new Set(ids)]),
  published: z.boolean(),
});

const editorPickSummary = z.object({
  id,
  title: z.string(),
  /** The start of the body. */
  excerpt: z.string(),
  cover: z.string().nullable(),
  published: z.boolean(),
});
export type EditorPickSummary = z.infer<typeof editorPickSummary>;

const editorPick = editorPickSummary
  .omit({ excerpt: true })
  .extend({ body: z.string(), storeIds: z.array(id), stores: z.array(store) });
export type EditorPick = z.infer<typeof editorPick>;

const list = {
  method: "GET",
  reads: ["editorPicks"],
  query: pageQuery(serialId),
  reply: pageOf(editorPickSummary),
} as const;

export const listEditorPicks = endpoint({
  ...list,
  path: "/editor-picks",
  summary: "The published editor picks, the latest first",
  access: ["guest"],
});

export const listAllEditorPicks = endpoint({
  ...list,
  path: "/editor/picks",
  operationId: "getEditorPicksWithDrafts",
  summary: "Every editor pick, drafts included",
  access: ["editor"],
});

export const getEditorPick = endpoint({
  method: "GET",
  path: "/editor-picks/:id",
  summary: "An editor pick with its stores. Only editors see a draft",
  access: ["guest", "editor"],
  reads: ["editorPicks"],
  params: idParams,
  reply: editorPick,
});

export const createEditorPick = endpoint({
  method: "POST",
  path: "/editor-picks",
  summary: "Write an editor pick, which is a draft unless `published` is true",
  access: ["editor"],
  changes: ["editorPicks"],
  body: editorPickFields.partial({ cover: true, storeIds: true, published: true }),
  reply: editorPick,
});
export type NewEditorPick = z.output<typeof createEditorPick.body>;

export const updateEditorPick = endpoint({
  method: "PATCH",
  path: "/editor-picks/:id",
  summary: "Edit, publish or unpublish an editor pick",
  access: ["editor"],
  changes: ["editorPicks"],
  params: idParams,
  body: editOf(editorPickFields),
  reply: editorPick,
});

export const deleteEditorPick = endpoint({
  method: "DELETE",
  path: "/editor-picks/:id",
  summary: "Delete an editor pick",
  access: ["editor"],
  changes: ["editorPicks"],
  params: idParams,
});
