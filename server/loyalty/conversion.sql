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

-- The points of a conversion, on the card that has them now, and the stamps that they are still good for.
create function app.conversion_left(p_debit ledger_entries, p_today date)
returns table (credit_id bigint, point_card_id uuid, stamps int) language plpgsql stable rows 1 as $$
declare
  rate int := (select points_per_stamp from loyalty_rules where store_id = p_debit.store_id and version = p_debit.rule_version);
  first_card_id uuid := (
    select c.id from cards stamped join cards c on (c.user_id, c.store_id, c.type) = (stamped.user_id, stamped.store_id, 'point')
    where stamped.id = p_debit.card_id);
  first_id bigint := (select min(id) from ledger_entries where card_id = first_card_id and id > p_debit.id and kind = 'convert_in');
begin
  return query
    select e.id, lot.card_id, lot.remaining / rate
    from ledger_entries e, app.lot_of(app.holder_of(e.card_id, e.id), e.id) lot
    where (e.id = first_id or e.origin_id = first_id) and lot.remaining >= rate and (lot.valid_through < p_today) is not true
      and not exists (select from ledger_entries where undoes_id = e.id offset 0);
end $$;

-- Turns what is left of a conversion back into stamps, and gives how many. What was spent stays spent.
create function app.unconvert_stamps(p_debit ledger_entries, p_business_day date, p_today date, p_now timestamptz)
returns int language plpgsql as $$
declare
  rule loyalty_rules;
  unspent record;
  locked cards;
  stamp_card_id uuid;
begin
  loop
    select * into unspent from app.conversion_left(p_debit, p_today);
    if not found then
      return 0;
    end if;
    exit when unspent.point_card_id = locked.id;
    locked := app.settle_card(unspent.point_card_id, p_today, p_now);
  end loop;
  select * into rule from loyalty_rules where store_id = p_debit.store_id and version = p_debit.rule_version;
  select app.card_for(locked.store_id, phone, 'stamp', p_now) into stamp_card_id from users where id = locked.user_id;
  perform app.post_entry(
    p_card_id => locked.id, p_kind => 'undo_convert', p_delta => -unspent.stamps * rule.points_per_stamp, p_undoes_id => unspent.credit_id,
    p_staff_id => coalesce(rule.undone_by, rule.created_by), p_business_day => p_business_day, p_today => p_today, p_now => p_now);
  perform app.post_entry(
    p_card_id => stamp_card_id, p_kind => 'undo_convert', p_delta => unspent.stamps, p_terms_from => p_debit.id,
    p_undoes_id => case when stamp_card_id = app.holder_of(p_debit.card_id, p_debit.id) then p_debit.id end,
    p_staff_id => coalesce(rule.undone_by, rule.created_by), p_business_day => p_business_day, p_today => p_today, p_now => p_now);
  return unspent.stamps;
end $$;

-- The conversions that may hold the stamps which an entry gave a card, oldest first.
create function app.conversions_since(p_card_id uuid, p_entry_id bigint)
returns setof ledger_entries language plpgsql stable rows 1 as $$
begin
  return query
    select * from app.entries_of(p_card_id) e
    where kind = 'convert_out' and id > p_entry_id
      and rule_version > (select coalesce(rule_version, 0) from ledger_entries where id = p_entry_id)
      and (select undone_at is null from loyalty_rules where store_id = e.store_id and version = e.rule_version)
    order by rule_version, id;
end $$;

-- Turns points back until a locked card has the p_stamps of an entry again, so that no whole reward
-- pays for taking them. It gives Unconverted in conversion.ts, or null if the store has converted none since.
create function app.unconvert_for(
  p_card_id uuid, p_entry_id bigint, p_stamps int, p_business_day date, p_today date, p_now timestamptz
) returns jsonb language plpgsql as $$
declare
  debit ledger_entries;
  owed int := p_stamps;
  returned int;
  last_version int := (
    select max(r.version) from ledger_entries e join loyalty_rules r on r.store_id = e.store_id
    where e.id = p_entry_id and r.version > coalesce(e.rule_version, 0) and r.points_per_stamp is not null and r.undone_at is null);
begin
  for debit in select * from app.conversions_since(p_card_id, p_entry_id) loop
    exit when owed <= 0;
    returned := app.unconvert_stamps(debit, p_business_day, p_today, p_now);
    continue when returned = 0;
    owed := owed - returned;
    last_version := debit.rule_version;
  end loop;
  return case when last_version is not null
    then jsonb_build_object('id', p_card_id, 'version', last_version, 'spare', greatest(-owed, 0)) end;
end $$;
