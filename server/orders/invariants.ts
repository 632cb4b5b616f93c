import { sql } from "drizzle-orm";

export const orderInvariants = {
  "an order's total is the sum of its lines": sql`
    select id from orders where total is distinct from (
      select sum((line->>'price')::bigint * (line->>'qty')::int) from jsonb_array_elements(items) line)`,

  "a store keeps the total of a paid order, and nothing of any other": sql`
    select o.id from orders o
    left join (select order_id, sum(amount) as kept from payments
               where refund_owed_at is null and reversed_at is null group by order_id) p
      on p.order_id = o.id
    where coalesce(p.kept, 0)
      <> case when o.state in ('pending_payment', 'cancelled', 'refunded') then 0 else o.total end
      and not (o.state = 'picked_up'
               and exists (select from payments r where r.order_id = o.id and r.reversed_at is not null))`,

  "an account for a refund is kept only while one is owed": sql`
    select o.id from orders o where (o.refund_account is not null or o.needs_refund_account) and not exists (
      select from payments p where p.order_id = o.id and p.refund_due_at is not null)`,

  "a refunded order's total has been given back": sql`
    select o.id from orders o where o.state = 'refunded' and not exists (
      select from payments p where p.order_id = o.id and p.amount = o.total and p.refunded_at is not null)`,

  "an unpaid order has an account, or a charge that is still followed up": sql`
    select id from orders where state = 'pending_payment' and vaccount_number is null and charge_due_at is null`,

  "picks are marked as ordered while their order stands": sql`
    select c.wait_id as id from carts c left join orders o on o.id = c.order_id
    where c.order_id is not null and (o.id is null or o.cancel_reason is not null)
    union all
    select c.wait_id from orders o join carts c using (wait_id)
    where o.cancel_reason is null and c.order_id is distinct from o.id`,
};
