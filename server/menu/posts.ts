import { acceptEdit, type Edit } from "@store-stamp/contract/http/edits";
import type { PostDetails } from "@store-stamp/contract/menu/content";
import { and, desc, eq, lt } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { showPhoto, type StoreAuthor } from "./photo";
import { posts } from "./tables";

function postOf(storeId: string, postId: string) {
  return and(eq(posts.id, postId), eq(posts.storeId, storeId));
}

export function latestPosts({ db }: Scope, storeId: string, limit: number, before?: string) {
  return db
    .select()
    .from(posts)
    .where(and(eq(posts.storeId, storeId), before ? lt(posts.sequence, Number(before)) : undefined))
    .orderBy(desc(posts.sequence))
    .limit(limit);
}

export async function addPost(scope: Scope, author: StoreAuthor, details: PostDetails) {
  const values = { ...details, storeId: author.storeId, createdAt: scope.now };
  const post = only(await scope.db.insert(posts).values(values).returning());
  await showPhoto(scope, author, "post", post);
  return post;
}

export async function changePost(
  scope: Scope,
  author: StoreAuthor,
  postId: string,
  edit: Edit<PostDetails>,
) {
  const isOwn = postOf(author.storeId, postId);
  const before = found((await scope.db.select().from(posts).where(isOwn).for("no key update"))[0]);
  const details = { title: before.title, ...acceptEdit(before, edit) };
  const post = only(await scope.db.update(posts).set(details).where(isOwn).returning());
  await showPhoto(scope, author, "post", post);
  return post;
}

export async function removePost(scope: Scope, author: StoreAuthor, postId: string): Promise<void> {
  const [post] = await scope.db.delete(posts).where(postOf(author.storeId, postId)).returning();
  await showPhoto(scope, author, "post", { id: found(post).id, photo: null });
}
