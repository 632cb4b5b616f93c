import * as api from "@store-stamp/contract/photos/endpoints";
import { photoRefusals } from "@store-stamp/contract/photos/refusals";
import { after, dayMs } from "@store-stamp/contract/time/seoul";
import { eq, lte, sql } from "drizzle-orm";

import { countEvent } from "../auth/counters";
import { requireRoomFor } from "../db/room";
import { found } from "../http/found";
import { route, routeInSteps } from "../http/route";
import type { Module } from "../module";
import { sweep } from "../work/chore";
import { encodePhoto } from "./encode";
import { eraseOwnPhotos, savePhoto } from "./photos";
import { photos } from "./tables";

const uploads = { name: "photos uploaded", windowMs: dayMs };
/** Staff photograph a whole menu in one sitting. */
const uploadsPerDay = { customer: 50, staff: 500, editor: 500 };

export const photosModule: Module = {
  routes: [
    routeInSteps(api.uploadPhoto, {
      // The embedded database serves nobody else while a transaction waits for the encoder.
      async before(call) {
        requireRoomFor(call);
        const { userId, role } = call.caller;
        const { count } = await countEvent(call, uploads, userId);
        const most = uploadsPerDay[role];
        if (count > most) throw photoRefusals.too_many_photos_today(most);
        return encodePhoto(call.file.bytes);
      },
      commit: (call, encoded) => savePhoto(call, call.caller.userId, encoded),
    }),

    route(api.getPhoto, async ({ db, params }) => {
      const [photo] = await db
        .select({ content: photos[params.size] })
        .from(photos)
        .where(eq(photos.id, params.id));
      return { ...found(photo), immutable: true };
    }),
  ],
  chores: [sweep("unused photos", photos, (now) => lte(photos.unusedSince, after(now, -dayMs)))],
  erase: eraseOwnPhotos,
  invariants: {
    "a photo is marked unused when nothing shows it": sql`
      select id from photos p
      where (unused_since is null) <> exists (select from photo_uses where photo_id = p.id)`,
  },
};
