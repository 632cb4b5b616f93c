import { type Edit, acceptEdit, sameValue } from "@store-stamp/contract/http/edits";
import { explainInput } from "@store-stamp/contract/http/inputProblems";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import {
  type PromotionInput,
  maxPromotions,
  promotionInput,
  promotionsAt,
} from "@store-stamp/contract/loyalty/promotion";
import { ruleRefusals } from "@store-stamp/contract/loyalty/ruleRefusals";
import { type Schedule, businessDayAt } from "@store-stamp/contract/stores/hours";
import { addDays, seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, gte, isNull, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { lockStore, readStore } from "../stores/stores";
import { promotions } from "./tables";

/** Those that are not over. One whose last evening runs past midnight is not. */
export async function listPromotions(scope: Scope, storeId: string) {
  const { db, now } = scope;
  const store = await readStore(scope, storeId);
  const today = businessDayAt(store, now);
  const recent = await db
    .select()
    .from(promotions)
    .where(
      and(
        eq(promotions.storeId, storeId),
        isNull(promotions.endedAt),
        gte(promotions.to, addDays(seoulDay(now), -1)),
      ),
    )
    .orderBy(promotions.from, promotions.createdAt, promotions.id);
  const running = promotionsAt(recent, store, now);
  const items = recent
    .map((one) => ({ ...one, running: running.includes(one) }))
    .filter((one) => one.running || one.to >= today);
  return { items, nextCursor: null, today };
}

function refuseIfOver(input: PromotionInput, store: Schedule, now: Date): void {
  if (input.to < businessDayAt(store, now) && promotionsAt([input], store, now).length === 0)
    throw ruleRefusals.promotion_in_the_past();
}

function sameTerms(a: PromotionInput, b: PromotionInput): boolean {
  const fields = ["title", "multiplier", "from", "to", "days", "start", "end"] as const;
  return fields.every((field) => sameValue(a[field] ?? null, b[field] ?? null));
}

export async function createPromotion(scope: Scope, storeId: string, input: PromotionInput) {
  refuseIfOver(input, await lockStore(scope, storeId), scope.now);
  const { items } = await listPromotions(scope, storeId);
  // Two colleagues who both press "Double today" mean one promotion, which one tap must end.
  const twin = items.find((one) => sameTerms(one, input));
  if (twin) return twin;
  if (items.length >= maxPromotions) throw ruleRefusals.too_many_promotions();
  return only(
    await scope.db
      .insert(promotions)
      .values({ ...input, storeId, createdAt: scope.now })
      .returning(),
  );
}

export async function updatePromotion(
  scope: Scope,
  storeId: string,
  id: string,
  edit: Edit<PromotionInput>,
) {
  const store = await lockStore(scope, storeId);
  const { items } = await listPromotions(scope, storeId);
  const before = found(items.find((one) => one.id === id));
  const changed = { ...before, ...acceptEdit(before, edit) };
  const input = promotionInput.safeParse(changed).data;
  if (!input) throw commonRefusals.bad_input(explainInput(promotionInput, changed));
  refuseIfOver(input, store, scope.now);
  return only(
    await scope.db.update(promotions).set(input).where(eq(promotions.id, id)).returning(),
  );
}

export async function endPromotion(scope: Scope, storeId: string, id: string) {
  // Its trigger locks the store, and an edit takes the two locks in this order.
  await lockStore(scope, storeId);
  const [ended] = await scope.db
    .update(promotions)
    .set({ endedAt: sql`coalesce(${promotions.endedAt}, ${scope.now})` })
    .where(and(eq(promotions.id, id), eq(promotions.storeId, storeId)))
    .returning();
  found(ended);
}
