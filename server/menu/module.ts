import * as cartApi from "@store-stamp/contract/menu/cartEndpoints";
import * as kitchenApi from "@store-stamp/contract/menu/kitchenEndpoints";
import * as menuApi from "@store-stamp/contract/menu/menuEndpoints";
import { sql } from "drizzle-orm";

import { maskQuotes } from "../db/quotes";
import { toPage } from "../http/paging";
import { route } from "../http/route";
import type { Module } from "../module";
import { erasePicks, fixPicks, markSeen, readCart, saveCart } from "./carts";
import { listContent, readArticle } from "./content";
import { addItem, arrangeMenu, changeItem, removeItem, renameCategory } from "./editing";
import { readKitchen, startPicks, unstartPicks } from "./kitchen";
import { lastPicks } from "./lastPicks";
import { previewMenu, readMenu } from "./menus";
import { addPost, changePost, latestPosts, removePost } from "./posts";
import { carts, menuItems, posts } from "./tables";

const menuRoutes = [
  route(menuApi.getMenu, (call) => readMenu(call, call.params.storeId, call.query.since)),
  route(menuApi.previewMenu, (call) => previewMenu(call, call.params.storeId)),
  route(menuApi.addMenuItem, (call) => addItem(call, call.caller, call.body)),
  route(menuApi.changeMenuItem, (call) => changeItem(call, call.caller, call.params.id, call.body)),
  route(menuApi.removeMenuItem, (call) => removeItem(call, call.caller, call.params.id)),
  route(menuApi.arrangeMenu, (call) => arrangeMenu(call, call.caller.storeId, call.body)),
  route(menuApi.renameCategory, (call) => renameCategory(call, call.caller.storeId, call.body)),
];

const contentRoutes = [
  route(menuApi.listContent, async (call) => ({
    items: await listContent(call, call.params.storeId),
  })),
  route(menuApi.getArticle, (call) => readArticle(call, call.params.storeId, call.params.id)),
  route(menuApi.listPosts, async (call) => {
    const { cursor, limit } = call.query;
    const latest = await latestPosts(call, call.params.storeId, limit + 1, cursor);
    return toPage(latest, limit, (post) => post.sequence);
  }),
  route(menuApi.addPost, (call) => addPost(call, call.caller, call.body)),
  ...[menuApi.changePost, menuApi.rewritePost].map((endpoint) =>
    route(endpoint, (call) => changePost(call, call.caller, call.params.id, call.body)),
  ),
  route(menuApi.removePost, (call) => removePost(call, call.caller, call.params.id)),
];

const cartRoutes = [
  route(cartApi.getCart, (call) => readCart(call, call.caller, call.params.id)),
  route(cartApi.saveCart, (call) => saveCart(call, call.caller, call.params.id, call.body)),
  route(cartApi.markCartSeen, (call) =>
    markSeen(call, call.caller, call.params.id, call.body.version),
  ),
  route(cartApi.getLastPicks, (call) => lastPicks(call, call.caller.userId, call.params.storeId)),
];

const kitchenRoutes = [
  route(kitchenApi.getKitchen, (call) => readKitchen(call, call.caller.storeId)),
  route(kitchenApi.getUpcomingPicks, async (call) => ({
    items: (await readKitchen(call, call.caller.storeId)).totals,
  })),
  route(kitchenApi.startPicks, (call) =>
    startPicks(call, call.caller.storeId, call.params.id, call.body.version),
  ),
  route(kitchenApi.unstartPicks, (call) => unstartPicks(call, call.caller.storeId, call.params.id)),
];

export const menuModule: Module = {
  routes: [...menuRoutes, ...contentRoutes, ...cartRoutes, ...kitchenRoutes],
  async erase({ db }, _, phone) {
    for (const column of [carts.note, menuItems.description, posts.title, posts.body]) {
      await maskQuotes(db, column, phone);
    }
  },
  partySeated: fixPicks,
  waitsForgotten: erasePicks,
  invariants: {
    "an item's category is on its menu": sql`
      select i.id from menu_items i left join menus m using (store_id)
      where not coalesce(i.category = any (m.categories), false)`,

    "a category has one English name": sql`
      select store_id as id from menu_items group by store_id, category having count(distinct category_en) > 1`,

    "a cart's pick count is the sum of its lines": sql`
      select wait_id as id from carts
      where pick_count <> (select coalesce(sum((line->>'qty')::int), 0) from jsonb_array_elements(lines) line)`,

    "a forgotten wait keeps no picks": sql`
      select w.id from carts c join waits w on w.id = c.wait_id where w.user_id is null and not w.no_phone`,
  },
};
