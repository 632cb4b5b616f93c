import * as api from "@store-stamp/contract/editor-picks/endpoints";
import { sql } from "drizzle-orm";

import { maskQuotes } from "../db/quotes";
import { route } from "../http/route";
import type { Module } from "../module";
import {
  addEditorPick,
  changeEditorPick,
  deleteEditorPick,
  listEditorPicks,
  readEditorPick,
} from "./editorPicks";
import { editorPicks } from "./tables";

export const editorPicksModule: Module = {
  routes: [
    route(api.listEditorPicks, (call) => listEditorPicks(call, "published", call.query)),
    route(api.listAllEditorPicks, (call) => listEditorPicks(call, "all", call.query)),
    route(api.getEditorPick, (call) =>
      readEditorPick(call, call.caller.kind === "guest" ? "published" : "all", call.params.id),
    ),
    route(api.createEditorPick, (call) => addEditorPick(call, call.caller, call.body)),
    route(api.updateEditorPick, (call) =>
      changeEditorPick(call, call.caller, call.params.id, call.body),
    ),
    route(api.deleteEditorPick, (call) => deleteEditorPick(call, call.caller, call.params.id)),
  ],
  invariants: {
    "an editor pick's cover is a photo that is kept for it": sql`
      select id from editor_picks p where cover is not null and not exists (
        select from photo_uses where (holder_kind, holder_id, photo_id) = ('editorPick', p.id::text, p.cover))`,
  },
  async erase({ db }, _, phone) {
    await maskQuotes(db, editorPicks.title, phone);
    await maskQuotes(db, editorPicks.body, phone);
  },
};
