-- A card's balance without the points that have lapsed and are not yet written off.
create function app.live_balance(p_card_id uuid, p_balance int, p_today date)
returns int language sql stable as $$
  select p_balance - coalesce(sum(remaining), 0)::int from lots
  where card_id = p_card_id and remaining > 0 and valid_through < p_today
$$;

-- What a credit gave, less what of it has expired.
create function app.unexpired_credit(p_credit ledger_entries, p_today date)
returns int language sql stable as $$
  select p_credit.delta - coalesce(sum(expired + case when valid_through < p_today then remaining else 0 end), 0)::int
  from lots where card_id = p_credit.card_id and entry_id = p_credit.id
$$;

-- Whether the card, with what the import replaced given back, cannot cover what the import gave.
create function app.import_is_spent(p_row imported_cards, p_today date)
returns boolean language plpgsql stable as $$
declare
  card cards;
  credit_id bigint;
  cover int;
begin
  select * into strict card from cards where id = p_row.card_id;
  cover := app.live_balance(card.id, card.balance, p_today);
  if p_row.clearing_id is not null then
    cover := cover - (select delta from ledger_entries where id = p_row.clearing_id) - (
      select coalesce(sum(d.points), 0) from lot_debits d join lots l on l.card_id = card.id and l.id = d.lot_id
      where d.entry_id = p_row.clearing_id and l.valid_through < p_today);
  end if;
  foreach credit_id in array p_row.credit_ids loop
    cover := cover - (select app.unexpired_credit(e, p_today) from ledger_entries e where id = credit_id);
  end loop;
  -- A deleted account's card is passed over.
  return cover < 0 and card.last_four is not null;
end $$;

create function app.import_customer(
  p_import imports, p_position int, p_customer jsonb, p_business_day date, p_today date, p_now timestamptz
) returns void language plpgsql as $$
declare
  card_id uuid := app.card_for(p_import.store_id, p_customer ->> 'phone', p_import.type, p_now);
  card cards;
  clearing_id bigint;
  credit_ids bigint[] := '{}';
  lot jsonb;
begin
  if p_import.replaces then
    card := app.settle_card(card_id, p_today, p_now);
    if card.balance > 0 then
      clearing_id := app.post_entry(card_id, 'import', -card.balance, p_business_day, p_today, p_now, p_import.staff_id);
    end if;
  end if;
  for lot in select jsonb_array_elements(p_customer -> 'lots') loop
    continue when (lot ->> 'amount')::int = 0;
    credit_ids := credit_ids || app.post_entry(
      card_id, 'import', (lot ->> 'amount')::int, p_business_day, p_today, p_now, p_import.staff_id,
      coalesce((lot ->> 'validThrough')::date, p_import.default_valid_through), p_terms_from => clearing_id);
  end loop;
  -- Erased since it was staged: the amounts go to a nameless card, which is emptied as theirs were.
  if not p_customer ? 'phone' then
    perform app.post_entry(card_id, 'erase', -held.balance, p_business_day, p_today, p_now)
    from app.settle_card(card_id, p_today, p_now) held where held.balance > 0;
  end if;
  insert into imported_cards (import_id, position, card_id, digest, clearing_id, credit_ids)
  values (p_import.id, p_position, card_id, p_customer ->> 'digest', clearing_id, credit_ids);
end $$;

-- Gives back what the import replaced and takes back what it gave. It returns what was not there to take.
create function app.unimport_card(
  p_row imported_cards, p_staff_id uuid, p_business_day date, p_today date, p_now timestamptz
) returns int language plpgsql as $$
declare
  credit_id bigint;
  credit ledger_entries;
  owed int;
  taken int;
  shortfall int := 0;
begin
  -- A deleted account gets nothing back.
  perform from cards where id = p_row.card_id and last_four is not null for no key update;
  if not found then
    return 0;
  end if;
  perform app.post_entry(p_row.card_id, 'undo_import', -delta, p_business_day, p_today, p_now, p_staff_id,
                         p_undoes_id => id, p_dates_from => id)
  from ledger_entries where id = p_row.clearing_id;
  foreach credit_id in array p_row.credit_ids loop
    select * into strict credit from ledger_entries where id = credit_id;
    taken := (app.settle_card(p_row.card_id, p_today, p_now)).balance;
    owed := app.unexpired_credit(credit, p_today);
    taken := least(taken, owed);
    shortfall := shortfall + owed - taken;
    perform app.post_entry(p_row.card_id, 'undo_import', -taken, p_business_day, p_today, p_now, p_staff_id,
                           p_undoes_id => credit.id);
  end loop;
  return shortfall;
end $$;

-- Plans made while a table was tiny read all of it, and are kept until it is next analyzed. Left
-- to the usual timer, a new store's first import would slow with the square of its rows.
create function app.analyze_outgrown(p_tables regclass[])
returns void language plpgsql as $$
declare
  outgrown regclass;
begin
  for outgrown in
    select oid from pg_class
    where oid = any (p_tables) and relpages < 100 and pg_relation_size(oid) > 2 * relpages * 8192
  loop
    execute format('analyze (skip_locked) %s', outgrown);
  end loop;
end $$;

-- One step of an import or of its undo, under the import's lock. It says whether more remain.
create function app.advance_import(p_id bigint, p_size int, p_business_day date, p_today date, p_now timestamptz)
returns boolean language plpgsql as $$
declare
  import imports;
  batch jsonb;
  customer jsonb;
  imported imported_cards;
begin
  select * into strict import from imports where id = p_id for no key update;
  if import.state = 'applying' then
    delete from import_batches where import_id = p_id and position = import.progress returning customers into strict batch;
    for customer in select jsonb_array_elements(batch) loop
      perform app.import_customer(import, import.progress, customer, p_business_day, p_today, p_now);
      import.progress := import.progress + 1;
    end loop;
  elsif import.state = 'undoing' then
    for imported in
      delete from imported_cards where import_id = p_id and position >= import.progress and position < import.progress + p_size
      returning *
    loop
      import.shortfall := import.shortfall + app.unimport_card(imported, import.staff_id, p_business_day, p_today, p_now);
    end loop;
    import.progress := least(import.progress + p_size, import.customers);
  else
    return false;
  end if;

  perform app.analyze_outgrown('{users, cards, ledger_entries, lots, lot_debits, imported_cards}');
  update imports set progress = import.progress, shortfall = import.shortfall,
    state = case when import.progress < customers then state when state = 'applying' then 'applied' else 'undone' end
  where id = p_id;
  return import.progress < import.customers;
end $$;
