import { promotionGraceMinutes } from "@store-stamp/contract/loyalty/counterEndpoints";
import { type Offer, type Promotion, promotionsAt } from "@store-stamp/contract/loyalty/promotion";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { type Schedule, businessDayAt } from "@store-stamp/contract/stores/hours";
import { after, minuteMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, sql } from "drizzle-orm";

import { type Scope, perServer } from "../context";
import { anyIn, batched, prepared } from "../db/query";
import { found } from "../http/found";
import { readLook } from "./look";
import { type RuleColumns, ruleColumns, toRule } from "./rules";
import { promotions } from "./tables";

export type StoreTerms = RuleColumns &
  Schedule & { key: string; mark: string; earning: boolean; promotions: Promotion[] | null };

const selectTerms = prepared<{ storeIds: string[]; today: string }, StoreTerms>(
  "earning terms",
  sql`select s.id as key, s.xmin as mark, s.hours, s.dates_off as "datesOff", s.services -> 'stamps' as earning,
             ${ruleColumns}, p.promotions
      from stores s, app.rule_in_force(s.id) r, app.promotions_around(s.id, ${sql.placeholder("today")}) p
      where s.id = ${anyIn("storeIds", "uuid")}`,
);

export function readTerms({ db, now }: Scope, storeIds: string[]) {
  return selectTerms(db, { storeIds, today: seoulDay(now) });
}

const memoryOf = perServer(() => ({ day: "", byStore: new Map<string, StoreTerms>() }));
const mostRemembered = 10_000;

/** The terms last loaded today, by store. They may have changed since, which `app.earn` checks. */
export function rememberedTerms(scope: Scope): Map<string, StoreTerms> {
  const [memory, today] = [memoryOf(scope), seoulDay(scope.now)];
  if (memory.day !== today || memory.byStore.size > mostRemembered) memory.byStore.clear();
  memory.day = today;
  return memory.byStore;
}

/** Outside any transaction: earns that arrive together share the read. */
export const loadTerms = batched(async (scope, storeIds) => {
  const loaded = await readTerms(scope, storeIds);
  for (const terms of loaded) rememberedTerms(scope).set(terms.key, terms);
  return loaded;
});

function toOffer(promotion: Offer | undefined): Offer | null {
  if (!promotion) return null;
  return { id: promotion.id, title: promotion.title, multiplier: promotion.multiplier };
}

/**
 * The promotion for an earn: the best that is running, or the one that the preview promised. That
 * holds for a while after its end, since the earn may have waited for the network.
 */
export async function promotionFor(scope: Scope, terms: StoreTerms, promisedId?: string) {
  const { db, now } = scope;
  const running = promotionsAt(terms.promotions ?? [], terms, now);
  if (!promisedId || running.some(({ id }) => id === promisedId)) return toOffer(running[0]);

  const [promised] = await db
    .select()
    .from(promotions)
    .where(and(eq(promotions.id, promisedId), eq(promotions.storeId, terms.key)));
  if (running[0] && running[0].multiplier >= (promised?.multiplier ?? 0))
    return toOffer(running[0]);
  const ranLately =
    promised &&
    Array.from({ length: promotionGraceMinutes + 1 }, (_, ago) => after(now, -ago * minuteMs))
      .filter((moment) => !promised.endedAt || moment <= promised.endedAt)
      .some((moment) => promotionsAt([promised], terms, moment).length > 0);
  if (!ranLately) throw loyaltyRefusals.promotion_over();
  return toOffer(promised);
}

export async function readRuleNow(scope: Scope, storeId: string): Promise<RuleNow> {
  const terms = found((await readTerms(scope, [storeId]))[0]);
  return {
    ...toRule(terms),
    promotion: terms.earning ? await promotionFor(scope, terms) : null,
    today: businessDayAt(terms, scope.now),
    look: await readLook(scope, storeId),
  };
}
