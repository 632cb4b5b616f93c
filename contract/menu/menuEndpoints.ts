import { z } from "zod";

import { editOf } from "../http/edits";
import { endpoint } from "../http/endpoint";
import { id, idParams, pageOf, pageQuery, serialId, storeParams } from "../http/fields";
import { categoryName, englishName, itemDetails, maxMenuItems, menuItem, newItem } from "./item";
import { article, post, postDetails } from "./content";

export const getMenu = endpoint({
  method: "GET",
  path: "/stores/:storeId/menu",
  summary: "A store's whole menu in order, or with `since` only what changed after that version",
  access: ["guest"],
  reads: ["menu"],
  params: storeParams,
  query: z.object({ since: z.coerce.number<number | string>().pipe(z.int32()).optional() }),
  reply: z.object({
    version: z.int(),
    /** False when `items` holds only replacements for items that the caller already has. */
    whole: z.boolean(),
    items: z.array(menuItem),
  }),
});

export const previewMenu = endpoint({
  method: "GET",
  path: "/stores/:storeId/menu/preview",
  summary: "The first few items of a store's menu, and how many it has",
  access: ["guest"],
  reads: ["menu"],
  params: storeParams,
  reply: z.object({ items: z.array(menuItem), itemCount: z.int() }),
});

export const addMenuItem = endpoint({
  method: "POST",
  path: "/stores/:storeId/menu",
  summary: "Add an item at the end of its category",
  access: ["staff"],
  changes: ["menu"],
  params: storeParams,
  body: newItem,
  reply: menuItem,
});

export const changeMenuItem = endpoint({
  method: "PATCH",
  path: "/menu/:id",
  summary: "Change any of an item's fields, or mark it sold out",
  access: ["staff"],
  changes: ["menu"],
  params: idParams,
  body: editOf(itemDetails),
  reply: menuItem,
});

export const removeMenuItem = endpoint({
  method: "DELETE",
  path: "/menu/:id",
  summary: "Take an item off the menu. Carts that hold it show it as removed",
  access: ["staff"],
  changes: ["menu"],
  params: idParams,
});

export const arrangeMenu = endpoint({
  method: "PUT",
  path: "/stores/:storeId/menu/order",
  summary: "Put the named categories or items in this order, within the places that they hold",
  access: ["staff"],
  changes: ["menu"],
  params: storeParams,
  body: z.object({
    categories: z.array(categoryName).max(maxMenuItems).default([]),
    itemIds: z.array(id).max(maxMenuItems).default([]),
  }),
});

export const renameCategory = endpoint({
  method: "POST",
  path: "/stores/:storeId/menu/rename-category",
  summary: "Rename a category. A name already in use merges the two",
  access: ["staff"],
  changes: ["menu"],
  params: storeParams,
  body: z.object({ from: categoryName, to: categoryName, toEn: englishName.optional() }),
});

export const listContent = endpoint({
  method: "GET",
  path: "/stores/:storeId/content",
  summary:
    "A store's latest posts and the editor picks that link to it, with the start of each text",
  access: ["guest"],
  reads: ["editorPicks", "posts"],
  params: storeParams,
  reply: z.object({ items: z.array(article) }),
});

export const getArticle = endpoint({
  method: "GET",
  path: "/stores/:storeId/content/:id",
  summary: "One of them in full",
  access: ["guest"],
  reads: ["editorPicks", "posts"],
  params: storeParams.extend({ id }),
  reply: article,
});

export const listPosts = endpoint({
  method: "GET",
  path: "/stores/:storeId/posts",
  summary: "A store's posts, newest first",
  access: ["guest"],
  reads: ["posts"],
  params: storeParams,
  query: pageQuery(serialId),
  reply: pageOf(post),
});

export const addPost = endpoint({
  method: "POST",
  path: "/stores/:storeId/posts",
  summary: "Publish a post",
  access: ["staff"],
  changes: ["posts"],
  params: storeParams,
  body: postDetails,
  reply: post,
});

export const changePost = endpoint({
  method: "PATCH",
  path: "/posts/:id",
  summary: "Change any of a post's fields",
  access: ["staff"],
  changes: ["posts"],
  params: idParams,
  body: editOf(postDetails),
  reply: post,
});

export const rewritePost = endpoint({
  method: "PUT",
  path: "/posts/:id",
  summary: "Rewrite a post",
  access: ["staff"],
  changes: ["posts"],
  params: idParams,
  body: postDetails,
  reply: post,
});

export const removePost = endpoint({
  method: "DELETE",
  path: "/posts/:id",
  summary: "Delete a post",
  access: ["staff"],
  changes: ["posts"],
  params: idParams,
});
