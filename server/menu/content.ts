import type { SavedContent } from "@store-stamp/contract/menu/cart";
import { menuRefusals } from "@store-stamp/contract/menu/refusals";
import { and, eq, inArray } from "drizzle-orm";

import type { Scope } from "../context";
import { editorPicks, editorPickStores } from "../editor-picks/tables";
import { posts } from "./tables";

/** Those of the ids that are still the store's content, in the order given. */
export async function readContent(
  { db }: Scope,
  storeId: string,
  ids: string[],
): Promise<SavedContent[]> {
  if (ids.length === 0) return [];
  const ownPosts = await db
    .select({ id: posts.id, title: posts.title })
    .from(posts)
    .where(and(inArray(posts.id, ids), eq(posts.storeId, storeId)));
  const linkedPicks = await db
    .select({ id: editorPicks.id, title: editorPicks.title })
    .from(editorPicks)
    .innerJoin(editorPickStores, eq(editorPickStores.editorPickId, editorPicks.id))
    .where(
      and(
        inArray(editorPicks.id, ids),
        eq(editorPicks.published, true),
        eq(editorPickStores.storeId, storeId),
      ),
    );
  const content = [
    ...ownPosts.map((post) => ({ ...post, kind: "post" as const })),
    ...linkedPicks.map((pick) => ({ ...pick, kind: "editorPick" as const })),
  ];
  return ids.flatMap((id) => content.filter((one) => one.id === id));
}

/** The ids to keep. Only a newly saved one must exist: an older one may since have gone. */
export async function acceptContent(
  scope: Scope,
  storeId: string,
  requested: string[],
  saved: string[],
): Promise<string[]> {
  const ids = [...new Set(requested)];
  const added = ids.filter((id) => !saved.includes(id));
  const existing = await readContent(scope, storeId, added);
  if (existing.length < added.length) throw menuRefusals.unknown_content();
  return ids;
}
