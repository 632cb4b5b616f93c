-- Turns some of a card's stamps into points on its holder's points card.
create function app.convert_stamps(
  p_rule loyalty_rules, p_card_id uuid, p_stamps int, p_valid_through date,
  p_business_day date, p_today date, p_now timestamptz
) returns void language plpgsql as $$
declare
  holder_phone text := (select u.phone from cards c join users u on u.id = c.user_id where c.id = p_card_id);
begin
  perform app.post_entry(
    p_card_id => p_card_id, p_kind => 'convert_out', p_delta => -p_stamps, p_rule_version => p_rule.version,
    p_staff_id => p_rule.created_by, p_business_day => p_business_day, p_today => p_today, p_now => p_now);
  perform app.post_entry(
    p_card_id => app.card_for(p_rule.store_id, holder_phone, 'point', p_now), p_kind => 'convert_in',
    p_delta => p_stamps * p_rule.points_per_stamp, p_rule_version => p_rule.version, p_valid_through => p_valid_through,
    p_staff_id => p_rule.created_by, p_business_day => p_business_day, p_today => p_today, p_now => p_now);
end $$;

-- Gives a card back the stamps whose points are still there, at the number that has those now.
-- What was spent stays spent.
create function app.unconvert_stamps(
  p_rule loyalty_rules, p_card_id uuid, p_business_day date, p_today date, p_now timestamptz
) returns void language plpgsql as $$
declare
  author_id uuid := coalesce(p_rule.undone_by, p_rule.created_by);
  debit_id bigint;
  first_credit_id bigint;
  credit ledger_entries;
  stamp_card_id uuid;
  stamps int;
begin
  select max(id) into debit_id from ledger_entries
  where card_id = p_card_id and kind = 'convert_out' and rule_version = p_rule.version;
  if debit_id is null then
    return;
  end if;
  select max(e.id) into first_credit_id
  from cards stamped
  join cards c on (c.user_id, c.store_id, c.type) = (stamped.user_id, stamped.store_id, 'point')
  join ledger_entries e on e.card_id = c.id and e.kind = 'convert_in' and e.rule_version = p_rule.version
  where stamped.id = p_card_id;
  select * into credit from ledger_entries e
  where (id = first_credit_id or origin_id = first_credit_id)
    and not exists (select from ledger_entries where undoes_id = e.id offset 0);
  if not found then
    return;
  end if;
  perform app.settle_card(credit.card_id, p_today, p_now);
  select remaining / p_rule.points_per_stamp into stamps from lots where card_id = credit.card_id and entry_id = credit.id;
  if stamps = 0 then
    return;
  end if;
  select app.card_for(c.store_id, u.phone, 'stamp', p_now) into stamp_card_id
  from cards c join users u on u.id = c.user_id where c.id = credit.card_id;
  perform app.post_entry(
    p_card_id => credit.card_id, p_kind => 'undo_convert', p_delta => -stamps * p_rule.points_per_stamp, p_undoes_id => credit.id,
    p_staff_id => author_id, p_business_day => p_business_day, p_today => p_today, p_now => p_now);
  perform app.post_entry(
    p_card_id => stamp_card_id, p_kind => 'undo_convert', p_delta => stamps, p_terms_from => debit_id,
    p_undoes_id => case when stamp_card_id = p_card_id then debit_id end,
    p_staff_id => author_id, p_business_day => p_business_day, p_today => p_today, p_now => p_now);
end $$;
