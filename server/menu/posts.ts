import type { PostDetails } from "@store-stamp/contract/menu/post";
import { and, desc, eq, lt } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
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

export async function addPost(scope: Scope, storeId: string, details: PostDetails) {
  const values = { ...details, storeId, createdAt: scope.now };
  return only(await scope.db.insert(posts).values(values).returning());
}

export async function changePost(
  scope: Scope,
  storeId: string,
  postId: string,
  details: PostDetails,
) {
  const [post] = await scope.db
    .update(posts)
    .set(details)
    .where(postOf(storeId, postId))
    .returning();
  return found(post);
}

export async function removePost({ db }: Scope, storeId: string, postId: string): Promise<void> {
  found((await db.delete(posts).where(postOf(storeId, postId)).returning())[0]);
}
