-- As PricedEarn in earnBatch.ts.
create type app.priced_earn as (
  "keyHash" uuid, "requestHash" uuid, "storeId" uuid, "staffId" uuid, phone text, "customerId" uuid,
  type text, delta int, "purchaseAmount" int, "validThrough" date, "ruleVersion" int, "privacyVersion" int,
  promotion jsonb, "businessDay" date, today date, "relayChannels" text[], now timestamptz, "termsMark" xid
);

-- A store's row is rewritten with each change to its terms, so that its xmin marks them.
create function app.mark_new_terms() returns trigger language plpgsql as $$
begin
  update stores set hours = hours where id = new.store_id;
  return null;
end $$;

create trigger new_terms after insert or update of undone_at on loyalty_rules
for each row when (new.version > 1) execute function app.mark_new_terms();
create trigger new_terms after insert or update on promotions
for each row execute function app.mark_new_terms();

-- A whole earn: the key, the customer, the card, the entry and the notice.
-- It gives null, and writes nothing, if the terms have changed or the chosen customer has been erased.
create function app.earn(earn app.priced_earn) returns json language plpgsql as $$
declare
  reply json;
  card_id uuid;
  entry_id bigint;
begin
  if earn."keyHash" is not null then
    reply := app.recall_reply(earn."keyHash", earn."requestHash");
    if reply is not null then
      return reply -> 'reply';
    end if;
  end if;

  if earn."termsMark" is not null then
    perform from stores where id = earn."storeId" and xmin = earn."termsMark";
    if not found then
      return null;
    end if;
  end if;
  if earn."customerId" is not null then
    perform from users where id = earn."customerId" and phone is not null for key share;
    if not found then
      return null;
    end if;
  end if;

  card_id := app.card_for(earn."storeId", earn.phone, earn.type, earn.now);
  entry_id := app.post_entry(
    p_card_id => card_id, p_kind => 'earn', p_delta => earn.delta, p_staff_id => earn."staffId",
    p_business_day => earn."businessDay", p_visit_day => earn."businessDay", p_today => earn.today, p_now => earn.now,
    p_valid_through => earn."validThrough", p_purchase_amount => earn."purchaseAmount",
    p_rule_version => earn."ruleVersion", p_privacy_version => earn."privacyVersion",
    p_promotion_id => (earn.promotion ->> 'id')::uuid, p_multiplier => (earn.promotion -> 'multiplier')::int);
  reply := app.announce_entry(
    card_id, entry_id, 'earn', earn.delta, jsonb_build_object('promotion', earn.promotion), earn."relayChannels", earn.now);

  if earn."keyHash" is not null then
    perform app.remember_reply(earn."keyHash", earn."requestHash", earn."staffId", reply, null);
  end if;
  return reply;
end $$;
