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
-- An undo takes p_most cards, of which p_most_used may have been used since, which is slower work.
create function app.advance_import(
  p_id bigint, p_most int, p_most_used int, p_business_day date, p_today date, p_now timestamptz,
  out more boolean, out unconverted jsonb
) language plpgsql as $$
declare
  import imports;
  step app.import_step;
  batch jsonb;
  until int;
begin
  select * into strict import from imports where id = p_id for no key update;
  step := (p_id, import.store_id, import.type, import.replaces, import.default_valid_through,
           import.staff_id, p_business_day, p_today, p_now);
  if import.state = 'applying' then
    delete from import_batches where import_id = p_id and position = import.progress returning customers into strict batch;
    until := import.progress + jsonb_array_length(batch);
    perform app.import_customers(step, array(
      select jsonb_populate_record(row(import.progress + place - 1, null, null, null, null, null, null, null)::app.listed_customer, customer)
      from jsonb_array_elements(batch) with ordinality listed (customer, place)));
  elsif import.state = 'undoing' then
    select undone.until, import.shortfall + undone.spent, undone.unconverted into until, import.shortfall, unconverted
    from app.unimport_customers(step, import.progress, least(p_most, import.customers - import.progress), p_most_used) undone;
  else
    more := false;
    return;
  end if;

  perform app.analyze_outgrown('{users, cards, ledger_entries, lots, lot_debits, imported_cards, regulars}');
  update imports set progress = until, shortfall = import.shortfall,
    state = case when until < customers then state when state = 'applying' then 'applied' else 'undone' end
  where id = p_id;
  more := until < import.customers;
  -- A step that a power cut loses is taken again, so only the last one waits for the disk.
  if more then
    set local synchronous_commit = off;
  end if;
end $$;
