-- What the entries of one step of an import, or of its undo, have in common.
create type app.import_step as (
  import_id bigint, store_id uuid, type text, replaces boolean, default_valid_through date,
  staff_id uuid, business_day date, today date, now timestamptz
);

-- ListedCustomer in imports/reading/customerList.ts, and its place in the import.
-- One with no lots brings only details, and one with no phone was erased after it was staged.
create type app.listed_customer as (
  position int, phone text, lots jsonb, total int, digest text, name text, memo text, visits int
);

create function app.listed_lots(p_step app.import_step, p_lots jsonb)
returns table (place bigint, amount int, valid_through date) language sql immutable as $$
  select place, (lot -> 'amount')::int, coalesce((lot ->> 'validThrough')::date, p_step.default_valid_through)
  from jsonb_array_elements(p_lots) with ordinality listed (lot, place) where (lot -> 'amount')::int > 0
$$;

-- A card's balance without the points that have lapsed and are not yet written off.
create function app.live_balance(p_card_id uuid, p_balance int, p_today date)
returns int language sql stable as $$
  select p_balance - coalesce(sum(remaining), 0)::int from lots
  where card_id = p_card_id and remaining > 0 and valid_through < p_today
$$;

-- Random ids that begin alike land side by side in the eight indexes that hold them.
-- They are hashed from one seed, because the embedded engine opens a file for each random id.
create function app.id_near(p_seed text, p_place int)
returns uuid language sql as $$
  select (left(p_seed, 20) || left(encode(sha256(p_seed::bytea || int4send(p_place)), 'hex'), 15))::uuid
$$;

-- Opens cards for the numbers that have none, in one statement. A new card has nothing to settle
-- or to merge with, so this writes what app.post_entry would, at a fraction of the cost.
create function app.open_imported_cards(p_step app.import_step, p_listed app.listed_customer[])
returns void language plpgsql as $$
declare
  stamp_version int := (select version from app.rule_in_force(p_step.store_id, 'stamp') where p_step.type = 'stamp');
  seed text := gen_random_uuid()::text || gen_random_uuid();
  entry_ids regclass := pg_get_serial_sequence('ledger_entries', 'id');
begin
  with numbered as materialized (
    select *, app.id_near(seed, -1 - position) as new_user_id, app.id_near(seed, position) as card_id
    from unnest(p_listed) where phone is not null),
  new_users as (
    insert into users (id, phone, created_at) select new_user_id, phone, p_step.now from numbered
    on conflict (phone) do nothing returning id),
  listed as materialized (
    select *, case when new_user_id in (select id from new_users) then new_user_id
                   else (select id from users where phone = numbered.phone for key share) end as user_id
    from numbered),
  new_cards as (
    insert into cards (id, user_id, store_id, type, last_four, balance, held_terms, visits, is_imported, created_at, updated_at)
    select card_id, user_id, p_step.store_id, p_step.type, right(phone, 4), total,
           case p_step.type when 'stamp' then app.add_stamps('{}', total, null, stamp_version) else '{}' end,
           coalesce(visits, 0), true, p_step.now, p_step.now
    from listed where user_id is not null on conflict (user_id, store_id, type) do nothing returning id),
  opened as materialized (select * from listed where card_id in (select id from new_cards offset 0) is true),
  credits as materialized (
    select nextval(entry_ids) as id, * from (
      select o.position, o.card_id, lot.* from opened o, app.listed_lots(p_step, o.lots) lot order by o.position, lot.place) lots),
  new_entries as (
    insert into ledger_entries (id, card_id, store_id, kind, delta, balance_after, staff_id, business_day, rule_version, created_at)
    select id, card_id, p_step.store_id, 'import', amount, sum(amount) over (partition by position order by id),
           p_step.staff_id, p_step.business_day, stamp_version, p_step.now
    from credits),
  new_lots as (
    insert into lots (card_id, entry_id, remaining, valid_through, reminded)
    select card_id, id, amount, valid_through, false from credits where p_step.type = 'point')
  insert into imported_cards (import_id, position, card_id, digest, visits, credit_ids)
  select p_step.import_id, position, card_id, max(digest), max(visits), array_remove(array_agg(id order by id), null)
  from (select position, card_id, digest, coalesce(visits, 0) as visits, null as id from opened
        union all select position, card_id, null, null, id from credits) both_kinds
  group by position, card_id;
end $$;

-- Adds to, or replaces, what a card that is already here holds.
create function app.import_onto_card(p_step app.import_step, p_customer app.listed_customer)
returns void language plpgsql as $$
declare
  card cards := app.settle_card(app.card_for(p_step.store_id, p_customer.phone, p_step.type, p_step.now), p_step.today, p_step.now);
  earlier_visits int := coalesce(p_customer.visits, 0);
  clearing_id bigint;
  credit_ids bigint[] := '{}';
  lot record;
begin
  if p_step.replaces and p_customer.lots <> '[]' then
    -- Such a file is the whole truth, as this store's own export is, so it counts the visits made here.
    earlier_visits := greatest(earlier_visits - card.visits + (select coalesce(max(visits), 0) from app.imports_of(card.id)), 0);
    if card.balance > 0 then
      clearing_id := app.post_entry(
        p_card_id => card.id, p_kind => 'import', p_delta => -card.balance, p_staff_id => p_step.staff_id,
        p_business_day => p_step.business_day, p_today => p_step.today, p_now => p_step.now);
    end if;
  end if;
  for lot in select * from app.listed_lots(p_step, p_customer.lots) loop
    credit_ids := credit_ids || app.post_entry(
      p_card_id => card.id, p_kind => 'import', p_delta => lot.amount, p_staff_id => p_step.staff_id,
      p_valid_through => lot.valid_through, p_terms_from => clearing_id,
      p_business_day => p_step.business_day, p_today => p_step.today, p_now => p_step.now);
  end loop;
  -- The amounts of an erased customer go to a nameless card, which is emptied as theirs were.
  if p_customer.phone is null then
    perform app.post_entry(
      p_card_id => card.id, p_kind => 'erase', p_delta => -held.balance,
      p_business_day => p_step.business_day, p_today => p_step.today, p_now => p_step.now)
    from app.settle_card(card.id, p_step.today, p_step.now) held where held.balance > 0;
  end if;
  insert into imported_cards (import_id, position, card_id, digest, visits, clearing_id, credit_ids)
  values (p_step.import_id, p_customer.position, card.id, p_customer.digest, earlier_visits, clearing_id, credit_ids);
  perform app.recount_visits(card.id);
end $$;

-- A name or a memo that is already here is kept.
create function app.import_customers(p_step app.import_step, p_listed app.listed_customer[])
returns void language plpgsql as $$
begin
  perform app.open_imported_cards(p_step, p_listed);
  perform app.import_onto_card(p_step, l) from unnest(p_listed) l
  where not exists (select from imported_cards where import_id = p_step.import_id and position = l.position offset 0);

  insert into regulars as r (user_id, store_id, name, memo, name_import_id, memo_import_id)
  select u.id, p_step.store_id, l.name, l.memo, case when l.name is not null then p_step.import_id end,
         case when l.memo is not null then p_step.import_id end
  from unnest(p_listed) l, lateral (select id from users where phone = l.phone offset 0) u
  where l.name is not null or l.memo is not null
  on conflict (user_id, store_id) do update set
    name = coalesce(r.name, excluded.name),
    memo = coalesce(r.memo, excluded.memo),
    name_import_id = case when r.name is null then excluded.name_import_id else r.name_import_id end,
    memo_import_id = case when r.memo is null then excluded.memo_import_id else r.memo_import_id end;
end $$;

-- The stamps that a card got after an entry and that stand. A change of number adds none.
create function app.stamps_since(p_card_id uuid, p_entry_id bigint)
returns int language plpgsql stable as $$
begin
  return (
    select coalesce(sum(later.delta), 0) from app.entries_of(p_card_id) later
    left join lateral (select id, delta, visit_day from ledger_entries where id = later.undoes_id offset 0) undone on true
    where later.id > p_entry_id and later.kind <> 'undo_convert' and case
      when later.kind = 'move_out' and undone.visit_day is null
        then exists (select from number_changes where from_card_id = later.card_id and through_id >= later.id)
      else coalesce(undone.id > p_entry_id and undone.delta > 0, later.delta > 0) end);
end $$;

-- An import's credits, and what is left of each on the card that holds them now. Points know their own
-- lots. Stamps are spent oldest first, so what is left is all that is held, converted or not, less what came later.
create function app.imported_credits(p_row imported_cards, p_today date)
returns table (id bigint, origin_id bigint, remaining int) language sql stable as $$
  select e.id, origin.id, case c.type
    when 'point' then (select coalesce(sum(remaining), 0) from lots
                       where card_id = c.id and entry_id = e.id and (valid_through < p_today) is not true)
    else greatest(0, least((select delta from ledger_entries where id = origin.id), c.balance - app.stamps_since(c.id, origin.id) + (
      select coalesce(sum(stamps), 0) from app.conversions_since(c.id, origin.id) debit, app.conversion_left(debit, p_today))))
    end::int
  from cards c, unnest(p_row.credit_ids) origin (id),
  lateral (select id from ledger_entries where id = origin.id or origin_id = origin.id offset 0) e
  where c.id = coalesce(p_row.holder_id, p_row.card_id)
    and not exists (select from ledger_entries where undoes_id = e.id offset 0)
$$;

-- An import's rows at these places whose cards have seen anything else, if only a day pass their points.
create function app.used_imports(p_import_id bigint, p_from int, p_until int, p_today date)
returns setof imported_cards language plpgsql stable as $$
begin
  return query
    select * from imported_cards r
    where import_id = p_import_id and position >= p_from and position < p_until
      and (holder_id is not null
           or exists (select from ledger_entries where card_id = r.card_id and id <> all (r.credit_ids) offset 0)
           or exists (select from lots where card_id = r.card_id and valid_through < p_today offset 0));
end $$;

-- What a customer has spent of an import: not what has expired, nor what went with a deleted account.
create function app.import_spent(p_row imported_cards, p_today date)
returns int language plpgsql stable as $$
declare
  holder_id uuid := coalesce(p_row.holder_id, p_row.card_id);
begin
  if (select last_four is null from cards where id = holder_id) then
    return 0;
  end if;
  return (
    with credits as materialized (select * from app.imported_credits(p_row, p_today))
    select (select coalesce(sum(delta), 0) from ledger_entries where id = any (p_row.credit_ids))
         - (select coalesce(sum(remaining), 0) from credits)
         - (select coalesce(sum(expired + case when valid_through < p_today then remaining else 0 end), 0) from lots
            where card_id = holder_id and entry_id = any (p_row.credit_ids || array(select id from credits))));
end $$;

-- The reverse of app.open_imported_cards, for locked cards that are untouched since. It gives their holders.
create function app.empty_imported_cards(p_step app.import_step, p_card_ids uuid[], out holder_ids uuid[])
language plpgsql as $$
begin
  with undoing as (
    insert into ledger_entries (card_id, store_id, kind, delta, balance_after, staff_id, undoes_id, business_day,
                                rule_version, taken_terms, created_at)
    select card_id, store_id, 'undo_import', -delta, balance_after - delta, p_step.staff_id, id, p_step.business_day,
           rule_version, case when p_step.type = 'stamp' then jsonb_build_object(rule_version, delta) end, p_step.now
    from ledger_entries where card_id = any (p_card_ids) order by id desc
    returning id, card_id, undoes_id, delta),
  emptied as (update lots set remaining = 0 where card_id = any (p_card_ids))
  insert into lot_debits (entry_id, lot_id, points)
  select u.id, lot.id, -u.delta
  from undoing u, lateral (select id from lots where card_id = u.card_id and entry_id = u.undoes_id offset 0) lot;

  with emptied as (
    update cards set balance = 0, held_terms = '{}', visits = 0, is_imported = false, is_void = true, updated_at = p_step.now
    where id = any (p_card_ids) returning user_id)
  select array_agg(user_id) into holder_ids from emptied;
end $$;

-- Takes what is left of an import off a card, and gives back what it replaced.
create function app.unimport_card(p_step app.import_step, p_row imported_cards, out spent int, out unconverted jsonb)
language plpgsql as $$
declare
  card cards := app.settle_card(coalesce(p_row.holder_id, p_row.card_id), p_step.today, p_step.now);
  credit record;
begin
  spent := app.import_spent(p_row, p_step.today);
  -- A deleted account gets nothing back.
  if card.last_four is not null then
    for credit in select * from app.imported_credits(p_row, p_step.today) order by id desc loop
      -- A stamp card has one credit at most.
      if card.type = 'stamp' then
        unconverted := app.unconvert_for(card.id, credit.origin_id, credit.remaining, p_step.business_day, p_step.today, p_step.now);
      end if;
      perform app.post_entry(
        p_card_id => card.id, p_kind => 'undo_import', p_delta => -credit.remaining, p_undoes_id => credit.id,
        p_staff_id => p_step.staff_id, p_business_day => p_step.business_day, p_today => p_step.today, p_now => p_step.now);
    end loop;
    perform app.post_entry(
      p_card_id => card.id, p_kind => 'undo_import', p_delta => -delta, p_undoes_id => id, p_staff_id => p_step.staff_id,
      p_business_day => p_step.business_day, p_today => p_step.today, p_now => p_step.now)
    from ledger_entries where id = p_row.clearing_id;
  end if;
  perform app.recount_visits(card.id);
end $$;

-- Undoes the import from p_from on for p_most customers, of whom p_most_used may have used their cards.
-- It gives the place that it stopped at, what they had spent, and the cards that must be converted again.
create function app.unimport_customers(
  p_step app.import_step, p_from int, p_most int, p_most_used int, out until int, out spent bigint, out unconverted jsonb
) language plpgsql as $$
declare
  used_places int[];
  untouched uuid[];
  others imported_cards[];
  holder_ids uuid[];
begin
  perform from cards where id = any (array(
    select coalesce(holder_id, card_id) from imported_cards
    where import_id = p_step.import_id and position >= p_from and position < p_from + p_most))
  order by id for no key update;
  used_places := array(select position from app.used_imports(p_step.import_id, p_from, p_from + p_most, p_step.today) order by 1);
  until := coalesce(used_places[p_most_used + 1], p_from + p_most);

  with gone as (
    delete from imported_cards r where import_id = p_step.import_id and position >= p_from and position < until
    returning r, card_id, position = any (used_places)
      or exists (select from imported_cards where card_id = r.card_id and import_id <> r.import_id offset 0)
      or exists (select from imported_cards where holder_id = r.card_id offset 0)
      or exists (select from number_changes where to_card_id = r.card_id offset 0) as has_more)
  select array_agg(card_id) filter (where not has_more), array_agg(r) filter (where has_more) into untouched, others from gone;
  holder_ids := app.empty_imported_cards(p_step, untouched)
    || array(select user_id from cards where id = any (array(select coalesce(holder_id, card_id) from unnest(others))));

  update regulars set name = null, name_import_id = null
  where user_id = any (holder_ids) and store_id = p_step.store_id and name_import_id = p_step.import_id;
  update regulars set memo = null, memo_import_id = null
  where user_id = any (holder_ids) and store_id = p_step.store_id and memo_import_id = p_step.import_id;

  select coalesce(sum(one.spent), 0), jsonb_agg(one.unconverted) filter (where one.unconverted is not null) into spent, unconverted
  from unnest(others) r, app.unimport_card(p_step, r) one;
end $$;
