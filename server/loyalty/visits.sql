-- The entries that are a card's now: its own since it last changed number, and those that came with a change.
create function app.entries_of(p_card_id uuid)
returns setof ledger_entries language sql stable as $$
  select * from ledger_entries
  where card_id = p_card_id
    and id > (select coalesce(max(through_id), 0) from number_changes where from_card_id = p_card_id)
  union all
  select e.* from number_changes n
  join ledger_entries e on e.card_id = n.from_card_id and e.id > n.after_id and e.id <= n.through_id
  where n.to_card_id = p_card_id
$$;

-- The card that has an entry now.
create function app.holder_of(p_card_id uuid, p_entry_id bigint)
returns uuid language plpgsql stable as $$
begin
  return coalesce((select to_card_id from number_changes
                   where from_card_id = p_card_id and after_id < p_entry_id and through_id >= p_entry_id), p_card_id);
end $$;

-- The standing imports that are a card's now.
create function app.imports_of(p_card_id uuid)
returns setof imported_cards language sql stable as $$
  select * from imported_cards where card_id = p_card_id and holder_id is null
  union all
  select * from imported_cards where holder_id = p_card_id
$$;

-- Works out again what a locked card says of its customer, after something was taken back or moved.
-- Nothing changes if that was an earn of p_lost_day and another of that day stands.
create function app.recount_visits(p_card_id uuid, p_lost_day date default null)
returns void language plpgsql as $$
begin
  if p_lost_day is not null and exists (
    select from app.entries_of(p_card_id) e
    where visit_day = p_lost_day and not exists (select from ledger_entries where undoes_id = e.id offset 0)
  ) then
    return;
  end if;
  with entries as materialized (select id, kind, visit_day, undoes_id from app.entries_of(p_card_id))
  update cards set
    visits = standing.days + coalesce(imported.visits, 0),
    first_visit_day = standing.first_day,
    last_visit_day = standing.last_day,
    is_imported = imported.visits is not null,
    is_void = balance = 0 and standing.entries = 0 and imported.visits is null
  from (select count(*) as entries, count(distinct visit_day) as days, min(visit_day) as first_day, max(visit_day) as last_day
        from entries
        where (visit_day is not null or kind in ('redeem', 'adjust', 'convert_in'))
          and id not in (select undoes_id from entries where undoes_id is not null)) standing,
       (select max(visits) as visits from app.imports_of(p_card_id)) imported
  where id = p_card_id;
end $$;
