import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { EntryKind } from "@store-stamp/contract/loyalty/card";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";
import { relayChannels } from "../notices/template";
import { readStore } from "../stores/stores";
import type { CardChange, ChangeDetails } from "./notices";
import { type CardRow, cards } from "./tables";

export interface Posting {
  kind: EntryKind;
  delta: number;
  staffId?: string | null;
  note?: string;
  undoesId?: number;
  returnsId?: number;
  originId?: number;
  /** For a credit: the debit whose rule, promotion and stamps' terms it takes over. */
  termsFrom?: number;
  /** A goal's redemption takes the oldest stamps, and so uses up the terms that they held. */
  oldestFirst?: boolean;
  /** For a credit of points: its last day, or the debit whose lots it refills. */
  validThrough?: string | null;
  lotsFrom?: number;
  purchaseAmount?: number | null;
  visitDay?: string | null;
}

export type Author = Pick<Posting, "staffId" | "note">;

export async function cardIdFor(
  { db, now }: Scope,
  storeId: string,
  phone: string,
  type: CardType,
) {
  return only(
    await rows<{ id: string }>(
      db,
      sql`select app.card_for(${storeId}, ${phone}, ${type}, ${now}) as id`,
    ),
  ).id;
}

/** Locks the card for the transaction and gives it with its lapsed points written off. */
export async function settleCard({ db, now }: Scope, cardId: string): Promise<CardRow> {
  await db.execute(sql`select app.settle_card(${cardId}, ${seoulDay(now)}, ${now}) is null`);
  return only(await db.select().from(cards).where(eq(cards.id, cardId)));
}

/** Appends an entry through `app.post_entry`, and gives its id. */
export async function postEntry(scope: Scope, cardId: string, posting: Posting): Promise<number> {
  const { db, now } = scope;
  const card = await settleCard(scope, cardId);
  // Its holder may have been erased while this waited for the lock.
  if (card.lastFour === null) throw commonRefusals.not_found();
  if (card.balance + posting.delta < 0) throw loyaltyRefusals.balance_too_low(card.balance);
  const businessDay = businessDayAt(await readStore(scope, card.storeId), now);
  const posted = await rows<{ id: number }>(
    db,
    sql`select app.post_entry(
          p_card_id => ${cardId}, p_kind => ${posting.kind}, p_delta => ${posting.delta},
          p_business_day => ${businessDay}, p_today => ${seoulDay(now)}, p_now => ${now},
          p_returns_id => ${posting.returnsId ?? null}, p_terms_from => ${posting.termsFrom ?? null},
          p_origin_id => ${posting.originId ?? null}, p_oldest_first => ${posting.oldestFirst ?? false},
          p_staff_id => ${posting.staffId ?? null}, p_note => ${posting.note ?? null},
          p_undoes_id => ${posting.undoesId ?? null}, p_valid_through => ${posting.validThrough ?? null},
          p_lots_from => ${posting.lotsFrom ?? null}, p_visit_day => ${posting.visitDay ?? null},
          p_purchase_amount => ${posting.purchaseAmount ?? null}) as id`,
  );
  return only(posted).id;
}

export async function announceEntry(
  scope: Scope,
  cardId: string,
  entryId: number | null,
  { kind, delta }: Pick<Posting, "kind" | "delta">,
  details: ChangeDetails = {},
): Promise<CardChange> {
  const announced = await rows<{ change: CardChange }>(
    scope.db,
    sql`select app.announce_entry(${cardId}, ${entryId}, ${kind}, ${delta}, ${JSON.stringify(details)}::text::jsonb,
                                  ${sql.param(relayChannels(scope))}, ${scope.now}) as change`,
  );
  return only(announced).change;
}
