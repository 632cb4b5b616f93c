import type { Article } from "@store-stamp/contract/menu/content";
import { menuRefusals } from "@store-stamp/contract/menu/refusals";
import { type SQL, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { firstRow, rows } from "../db/query";
import { found } from "../http/found";

const listedArticles = 100;

function contentOf(storeId: string): SQL {
  return sql`(
    select id, 'post' as kind, title, body, photo, sequence from posts where store_id = ${storeId}
    union all
    select id, 'editorPick', title, body, cover::text, sequence
    from editor_picks join editor_pick_stores on editor_pick_id = id
    where store_id = ${storeId} and published) content`;
}

const inBrief = sql`id, kind, title, left(body, 120) as body, photo`;

/** Editor picks, which are few, and then posts. Each kind is newest first. */
export function listContent({ db }: Scope, storeId: string): Promise<Article[]> {
  const order = sql`order by kind, sequence desc limit ${listedArticles}`;
  return rows(db, sql`select ${inBrief} from ${contentOf(storeId)} ${order}`);
}

export async function readArticle({ db }: Scope, storeId: string, id: string): Promise<Article> {
  return found(
    await firstRow<Article>(db, sql`select * from ${contentOf(storeId)} where id = ${id}`),
  );
}

/** Those of the ids that are still the store's content, in the order given. */
export async function readContent({ db }: Scope, storeId: string, ids: string[]) {
  if (ids.length === 0) return [];
  const content = await rows<Article>(
    db,
    sql`select ${inBrief} from ${contentOf(storeId)} where id in ${ids}`,
  );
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
