-- As PricedEarn in earnBatch.ts.
create type app.priced_earn as (
  "keyHash" uuid, "requestHash" uuid, "storeId" uuid, "staffId" uuid, phone text, "customerId" uuid,
  type text, delta int, "purchaseAmount" int, "validThrough" date, "ruleVersion" int, "privacyVersion" int,
  "businessDay" date, today date, "relayChannels" text[], now timestamptz
);

-- A whole earn: the key, the customer, the card, the entry and the notice.
-- It gives null, and writes nothing, for a chosen customer who has been erased since.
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

  if earn."customerId" is not null then
    perform from users where id = earn."customerId" and phone is not null for key share;
    if not found then
      return null;
    end if;
  end if;

  card_id := app.card_for(earn."storeId", earn.phone, earn.type, earn.now);
  entry_id := app.post_entry(
    card_id, 'earn', earn.delta, earn."businessDay", earn.today, earn.now, earn."staffId",
    earn."validThrough", earn."purchaseAmount", earn."businessDay", earn."ruleVersion",
    earn."privacyVersion");
  reply := app.announce_entry(card_id, entry_id, 'earn', earn.delta, earn."relayChannels", earn.now);

  if earn."keyHash" is not null then
    perform app.remember_reply(earn."keyHash", earn."requestHash", earn."staffId", reply, null);
  end if;
  return reply;
end $$;
