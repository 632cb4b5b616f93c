import { idParams } from "@store-stamp/contract/http/fields";
import { groupDigits } from "@store-stamp/contract/language";
import { photoPath } from "@store-stamp/contract/photos/endpoints";
import {
  storePagePath,
  storePosterPath,
  storeQrPath,
  storeScreenPath,
} from "@store-stamp/contract/stores/directoryEndpoints";
import type { Store } from "@store-stamp/contract/stores/store";
import {
  describeWeek,
  nextDatesOff,
  openStateWords,
  servicesOffered,
} from "@store-stamp/contract/stores/wording";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { eq } from "drizzle-orm";
import { Eta } from "eta";
import { renderSVG } from "uqr";

import type { Page, PageCall } from "../http/page";
import { previewMenu } from "../menu/menus";
import { latestPosts } from "../menu/posts";
import { packagePath } from "../paths";
import { latestReviews } from "../reviews/reviews";
import { describeStore } from "../stores/stores";
import { stores } from "../stores/tables";
import { pageTexts } from "./pageTexts";

const latestShown = 5;

// `<%=` escapes what it prints. Only the layout prints anything raw: the template inside it.
const templates = new Eta({ views: packagePath("server/directory/templates"), cache: true });

function render({ language }: PageCall, template: string, data: object = {}): string {
  const helpers = { photoPath, groupDigits, seoulDay };
  return templates.render(template, { ...data, ...helpers, language, texts: pageTexts[language] });
}

/** A page about the store whose id is in its path. `draw` gives null where there is no page. */
function pageOfStore(
  path: string,
  draw: (call: PageCall, store: Store) => Promise<string | null>,
): Page {
  return {
    path,
    async render(call) {
      const id = idParams.safeParse(call.params).data?.id;
      const [row] = id ? await call.db.select().from(stores).where(eq(stores.id, id)) : [];
      const html = row && (await draw(call, describeStore(row, call.now)));
      return html ? { status: 200, html } : { status: 404, html: render(call, "notFound") };
    },
  };
}

const storePage = pageOfStore(storePagePath(":id"), async (call, store) => {
  const { now, language, publicUrl } = call;
  const [cover] = store.photos;
  return render(call, "store", {
    store,
    preview: {
      description: [store.category, store.address || store.region].filter(Boolean).join(" · "),
      url: publicUrl && publicUrl + storePagePath(store.id),
      image: publicUrl && cover && publicUrl + photoPath(cover, "full"),
    },
    appPath: storeScreenPath(store.id),
    openState: openStateWords[store.openState][language],
    services: servicesOffered(store.services, language),
    week: describeWeek(store, now, language),
    datesOff: nextDatesOff(store, now),
    posts: await latestPosts(call, store.id, latestShown),
    menu: await previewMenu(call, store.id),
    reviews: await latestReviews(call, store.id, latestShown),
  });
});

const qrPoster = pageOfStore(storePosterPath(":id"), async (call, store) => {
  if (!call.publicUrl) return null;
  const svg = renderSVG(call.publicUrl + storeQrPath(store.id), { ecc: "M", border: 4 });
  return render(call, "poster", {
    store,
    needsWifi: call.linksToLan,
    qrCode: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  });
});

export const directoryPages = [storePage, qrPoster];
