import type { EditorPick, NewEditorPick } from "@store-stamp/contract/editor-picks/endpoints";
import { editorPickRefusals } from "@store-stamp/contract/editor-picks/refusals";
import { acceptEdit, type Edit } from "@store-stamp/contract/http/edits";
import { and, desc, eq, getTableColumns, inArray, lt, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { toPage } from "../http/paging";
import { type Author, attachPhotos } from "../photos/photos";
import { describeStore } from "../stores/stores";
import { stores } from "../stores/tables";
import { editorPickStores, editorPicks } from "./tables";

type Shown = "published" | "all";

const excerptLength = 100;

const among = (shown: Shown) => (shown === "published" ? sql`${editorPicks.published}` : undefined);

export async function listEditorPicks(
  { db }: Scope,
  shown: Shown,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const { body, ...columns } = getTableColumns(editorPicks);
  const picks = await db
    .select({ ...columns, excerpt: sql<string>`left(${body}, ${excerptLength})` })
    .from(editorPicks)
    .where(and(among(shown), cursor ? lt(editorPicks.sequence, Number(cursor)) : undefined))
    .orderBy(desc(editorPicks.sequence))
    .limit(limit + 1);
  return toPage(picks, limit, (last) => last.sequence);
}

export async function readEditorPick(
  { db, now }: Scope,
  shown: Shown,
  id: string,
): Promise<EditorPick> {
  const [pick] = await db
    .select()
    .from(editorPicks)
    .where(and(eq(editorPicks.id, id), among(shown)));
  const linked = await db
    .select(getTableColumns(stores))
    .from(editorPickStores)
    .innerJoin(stores, eq(stores.id, editorPickStores.storeId))
    .where(eq(editorPickStores.editorPickId, id))
    .orderBy(editorPickStores.position);
  return {
    ...found(pick),
    storeIds: linked.map((store) => store.id),
    stores: linked.map((store) => describeStore(store, now)),
  };
}

async function linkStores({ db }: Scope, editorPickId: string, storeIds: string[]) {
  if ((await db.$count(stores, inArray(stores.id, storeIds))) < storeIds.length) {
    throw editorPickRefusals.linked_store_unknown();
  }
  await db.delete(editorPickStores).where(eq(editorPickStores.editorPickId, editorPickId));
  const links = storeIds.map((storeId, position) => ({ editorPickId, storeId, position }));
  if (links.length > 0) await db.insert(editorPickStores).values(links);
}

export async function changeEditorPick(
  scope: Scope,
  editor: Author,
  id: string,
  edit: Edit<NewEditorPick>,
): Promise<EditorPick> {
  const isThis = eq(editorPicks.id, id);
  const [locked] = await scope.db.select().from(editorPicks).where(isThis).for("no key update");
  const before = found(locked);
  const { storeIds, ...change } = acceptEdit(await readEditorPick(scope, "all", id), edit);
  const sequence = change.published && !before.published ? sql`default` : before.sequence;
  const { cover } = only(
    await scope.db
      .update(editorPicks)
      .set({ ...change, sequence })
      .where(isThis)
      .returning(),
  );
  await attachPhotos(scope, editor, { kind: "editorPick", id: before.id }, cover ? [cover] : []);
  if (storeIds) await linkStores(scope, id, storeIds);
  return readEditorPick(scope, "all", id);
}

export async function addEditorPick(scope: Scope, editor: Author, pick: NewEditorPick) {
  const { id } = only(
    await scope.db
      .insert(editorPicks)
      .values({ editorId: editor.userId, title: pick.title, body: pick.body })
      .returning({ id: editorPicks.id }),
  );
  return changeEditorPick(scope, editor, id, pick);
}

export async function deleteEditorPick(scope: Scope, editor: Author, id: string): Promise<void> {
  const isThis = eq(editorPicks.id, id);
  found((await scope.db.select().from(editorPicks).where(isThis).for("update"))[0]);
  await attachPhotos(scope, editor, { kind: "editorPick", id }, []);
  await linkStores(scope, id, []);
  await scope.db.delete(editorPicks).where(isThis);
}
