-- A whole earn as one statement: the key, the customer, the card, the entry and the notice.
create function app.earn(
  p_key_hash uuid, p_request_hash uuid, p_store_id uuid, p_staff_id uuid, p_phone text, p_type text,
  p_delta int, p_purchase_amount int, p_valid_through date, p_rule_version int, p_privacy_version int,
  p_business_day date, p_today date, p_relay_channels text[], p_now timestamptz
) returns json language plpgsql as $$
declare
  reply json;
  card_id uuid;
  entry_id bigint;
begin
  if p_key_hash is not null then
    reply := app.recall_reply(p_key_hash, p_request_hash);
    if reply is not null then
      return reply -> 'reply';
    end if;
  end if;

  card_id := app.card_for(p_store_id, p_phone, p_type, p_now);
  entry_id := app.post_entry(
    card_id, 'earn', p_delta, p_business_day, p_today, p_now, p_staff_id, p_valid_through,
    p_purchase_amount, p_business_day, p_rule_version, p_privacy_version);
  reply := app.announce_entry(card_id, entry_id, 'earn', p_delta, p_relay_channels, p_now);

  if p_key_hash is not null then
    perform app.remember_reply(p_key_hash, p_request_hash, p_staff_id, reply, null);
  end if;
  return reply;
end $$;
