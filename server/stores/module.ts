import * as api from "@store-stamp/contract/stores/endpoints";
import { sql } from "drizzle-orm";

import { maskQuotes } from "../db/quotes";
import { route } from "../http/route";
import type { Module } from "../module";
import { attachPhotos } from "../photos/photos";
import { setUpFirstStore } from "./setup";
import { changeStore, createStore, describeStore, readStore } from "./stores";
import { stores } from "./tables";

export const storesModule: Module = {
  routes: [
    route(api.createStore, async (call) => ({ id: await createStore(call, call.body) })),

    route(api.setUpFirstStore, (call) =>
      setUpFirstStore(call, call.body.setupToken, call.body, call.language),
    ),

    route(api.getStore, async (call) =>
      describeStore(await readStore(call, call.params.storeId), call.now),
    ),

    route(api.updateStore, async (call) => {
      const store = await changeStore(call, call.caller.storeId, call.body);
      await attachPhotos(call, call.caller, { kind: "store", id: store.id }, store.photos);
      return describeStore(store, call.now);
    }),
  ],
  invariants: {
    "a store has an owner": sql`
      select id from stores s where not exists (select from users where store_id = s.id and is_owner)`,
    "a store's photos are kept for it": sql`
      select id from stores s, jsonb_array_elements_text(photos) photo where not exists (
        select from photo_uses where (holder_kind, holder_id, photo_id) = ('store', s.id::text, photo::uuid))`,
  },
  erase: ({ db }, _, phone) => maskQuotes(db, stores.address, phone),
};
