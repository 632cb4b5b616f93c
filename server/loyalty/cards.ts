import type { Card } from "@store-stamp/contract/loyalty/card";
import { type CardLook, plainLook } from "@store-stamp/contract/loyalty/look";
import { type Promotion, promotionsAt } from "@store-stamp/contract/loyalty/promotion";
import { reachesThreshold } from "@store-stamp/contract/loyalty/terms";
import type { Schedule } from "@store-stamp/contract/stores/hours";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { type SQL, eq, sql } from "drizzle-orm";

import { type CallerOf, worksAt } from "../auth/caller";
import { users } from "../auth/tables";
import type { Scope } from "../context";
import { prepared, rows } from "../db/query";
import { found } from "../http/found";
import { cards } from "./tables";

export type HeldCard = Card & { userId: string };

type CardColumns = Omit<HeldCard, "redeemable" | "promotion" | "look"> & {
  look: CardLook | null;
  promoted: (Schedule & { promotions: Promotion[] }) | null;
};

/** Cards (`c`) as they stand today: lapsed points are left out even before they are written off. */
function cardsQuery(today: unknown, rest: SQL): SQL {
  return sql`
    select c.id, c.user_id as "userId", c.store_id as "storeId", s.name as "storeName",
           s.category as "storeCategory", c.type, live.balance, terms.threshold,
           terms.reward_text as "rewardText", terms.goals, terms.smaller_rewards as "smallerRewards",
           c.rewards_earned as "rewardsEarned", c.updated_at as "updatedAt",
           nullif(terms.rate_basis_points, 0)::float8 / 100 as "pointRatePct",
           (s.services -> 'stamps')::boolean and terms.is_store_type as "stillEarning",
           (select json_build_object('hours', s.hours, 'datesOff', s.dates_off, 'promotions', promotions)
            from app.promotions_around(s.id, ${today}) where promotions is not null) as promoted,
           (select json_build_object('color', color, 'icon', icon) from card_looks where store_id = s.id) as look,
           (select json_build_object('points', sum(remaining), 'validThrough', valid_through) from lots
            where card_id = c.id and remaining > 0 and valid_through >= ${today}
            group by valid_through order by valid_through limit 1) as "nextExpiry"
    from cards c
    join stores s on s.id = c.store_id,
    lateral (select c.balance - coalesce(sum(remaining), 0) as balance from lots
             where card_id = c.id and remaining > 0 and valid_through < ${today}) live,
    app.card_terms(c.store_id, c.type, c.held_terms) terms
    ${rest}`;
}

function toCard({ promoted, look, ...card }: CardColumns, now: Date): HeldCard {
  const running = promoted && card.stillEarning && promotionsAt(promoted.promotions, promoted, now);
  return {
    ...card,
    redeemable: reachesThreshold(card),
    promotion: (running && running[0]) || null,
    look: look ?? plainLook,
  };
}

export async function readCards({ db, now }: Scope, where: SQL): Promise<HeldCard[]> {
  const held = await rows<CardColumns>(
    db,
    cardsQuery(seoulDay(now), sql`where ${where} order by c.updated_at desc, c.id desc`),
  );
  return held.map((card) => toCard(card, now));
}

export async function readCard(scope: Scope, cardId: string): Promise<HeldCard> {
  return found((await readCards(scope, sql`c.id = ${cardId}`))[0]);
}

const afterCard = sql.placeholder("cursor");

const selectOwnCards = prepared<
  { userId: string; today: string; cursor: string | null; limit: number },
  CardColumns
>(
  "own cards",
  cardsQuery(
    sql.placeholder("today"),
    sql`where c.user_id = ${sql.placeholder("userId")} and not c.is_void and (${afterCard}::uuid is null
          or (c.updated_at, c.id) < (select updated_at, id from cards where id = ${afterCard}))
        order by c.updated_at desc, c.id desc limit ${sql.placeholder("limit")}`,
  ),
);

export async function ownCards(
  { db, now }: Scope,
  userId: string,
  cursor: string | undefined,
  limit: number,
) {
  const today = seoulDay(now);
  const held = await selectOwnCards(db, { userId, today, cursor: cursor ?? null, limit });
  return held.map((card) => toCard(card, now));
}

/** The card, if the caller is its holder, works at its store or holds its link. */
export async function cardSeenBy(
  { db }: Scope,
  caller: CallerOf<"customer" | "cardLink">,
  cardId: string,
) {
  const [held] = await db
    .select({ card: cards, phone: users.phone })
    .from(cards)
    .innerJoin(users, eq(users.id, cards.userId))
    .where(eq(cards.id, cardId));
  const { card, phone } = found(held);
  const maySee =
    caller.kind === "cardLink"
      ? caller.subjectId === card.id
      : caller.userId === card.userId || worksAt(caller, card.storeId);
  return found(maySee && phone ? { ...card, phone } : null);
}

/** The card, if it is one of this store's. */
export async function cardOfStore(scope: Scope, staff: CallerOf<"staff">, cardId: string) {
  const card = await cardSeenBy(scope, staff, cardId);
  return found(card.storeId === staff.storeId ? card : null);
}
