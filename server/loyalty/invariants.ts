import { sql } from "drizzle-orm";

export const loyaltyInvariants = {
  "a balance is the sum of its entries": sql`
    select c.id from cards c
    left join (select card_id, sum(delta) as total from ledger_entries group by card_id) e on e.card_id = c.id
    where c.balance <> coalesce(e.total, 0)`,

  "an entry has its card, and a card its store": sql`
    select e.id from ledger_entries e left join cards c on c.id = e.card_id left join stores s on s.id = c.store_id
    where s.id is distinct from e.store_id`,

  "an entry carries the balance after it": sql`
    select id from (
      select id, balance_after, sum(delta) over (partition by card_id order by id) as running from ledger_entries
    ) e where balance_after <> running or balance_after < 0`,

  "a points balance is the sum of its lots": sql`
    select c.id from cards c
    left join (select card_id, sum(remaining) as total from lots group by card_id) l on l.card_id = c.id
    where coalesce(l.total, 0) <> case c.type when 'point' then c.balance else 0 end`,

  "a stamp card's balance is the sum of its held terms": sql`
    select id from cards
    where (select coalesce(sum(value::int), 0) from jsonb_each(held_terms)) <> case type when 'stamp' then balance else 0 end`,

  "returns stay within their purchase": sql`
    select e.id from ledger_entries e
    join (select returns_id, sum(purchase_amount) as won, sum(delta) as delta from ledger_entries
          where returns_id is not null group by returns_id) r on r.returns_id = e.id
    where r.won >= e.purchase_amount or e.delta + r.delta < 0`,

  "rewardsEarned counts the redemptions that stand": sql`
    select c.id from cards c
    left join (select app.holder_of(card_id, id) as card_id, sum(case kind when 'redeem' then 1 else -1 end) as standing
               from ledger_entries where kind in ('redeem', 'undo_redeem') group by 1) e on e.card_id = c.id
    where c.rewards_earned <> coalesce(e.standing, 0)`,

  "a redemption has a voucher, void if it was undone": sql`
    select e.id from ledger_entries e
    left join vouchers v on v.entry_id = e.id
    left join ledger_entries undoing on undoing.undoes_id = e.id
    where e.kind = 'redeem' and (v.amount is distinct from -e.delta or (undoing.id is not null and v.state <> 'void'))`,

  "an undo is on the card of the entry it undoes": sql`
    select undoing.id from ledger_entries undoing left join ledger_entries e on e.id = undoing.undoes_id
    where undoing.undoes_id is not null and e.card_id is distinct from undoing.card_id
      and app.holder_of(e.card_id, e.id) is distinct from app.holder_of(undoing.card_id, undoing.id)`,

  "a lot is on the card that has its entry": sql`
    select e.id from number_changes n
    join ledger_entries e on e.card_id = n.from_card_id and e.id > n.after_id and e.id <= n.through_id
    join lots on lots.entry_id = e.id where lots.card_id <> n.to_card_id`,

  "an erased user's card is empty and has no digits": sql`
    select c.id from cards c join users u on u.id = c.user_id
    where u.phone is null and (c.balance > 0 or c.last_four is not null)`,

  "a card counts the visits that are its own, and a void one holds nothing": sql`
    select c.id from cards c
    left join (select coalesce(n.to_card_id, e.card_id) as id, count(distinct visit_day) as days,
                      min(visit_day) as first_day, max(visit_day) as last_day
               from ledger_entries e
               left join number_changes n on n.from_card_id = e.card_id and e.id > n.after_id and e.id <= n.through_id
               where visit_day is not null and not exists (select from ledger_entries where undoes_id = e.id)
               group by 1) earned using (id)
    left join (select coalesce(holder_id, card_id) as id, max(visits) as visits from imported_cards group by 1) imported using (id)
    where (c.is_void and c.balance > 0)
       or (c.visits, c.first_visit_day, c.last_visit_day, c.is_imported) is distinct from
          (coalesce(days, 0) + coalesce(imported.visits, 0), first_day, last_day, imported.id is not null)`,

  "a store's moves add up to nothing": sql`
    select store_id as id from ledger_entries where kind in ('move_in', 'move_out')
    group by store_id having sum(delta) <> 0`,
};
