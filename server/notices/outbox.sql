-- Which channels have notices due, and of what priority.
create function app.lanes_due(p_now timestamptz)
returns table (channel text, priority int) language plpgsql stable as $$
begin
  return query
  select c, p from generate_series(0, 3) p, unnest(array['push', 'messenger', 'sms']) c,
    lateral (select from notices n where n.channel = c and n.priority = p and n.due_at <= p_now limit 1) due
  order by p;
end $$;

-- Locks up to p_room due notices, an equal share from each of the stores that follow p_after.
-- `filled` says that the store may have more.
create function app.take_turns(p_channel text, p_priority int, p_room int, p_after uuid, p_now timestamptz)
returns table (id bigint, "storeId" uuid, filled boolean) language plpgsql as $$
declare
  in_turn uuid[] := '{}';
  store uuid := p_after;
  share int;
begin
  while cardinality(in_turn) < p_room loop
    select n.store_id into store from notices n
    where n.channel = p_channel and n.priority = p_priority and n.due_at <= p_now
      and n.store_id > coalesce(store, '00000000-0000-0000-0000-000000000000')
    order by n.store_id limit 1;
    if store is null then
      exit when p_after is null;
      p_after := null;
    else
      exit when store = in_turn[1];
      in_turn := in_turn || store;
    end if;
  end loop;

  for place in 1 .. cardinality(in_turn) loop
    -- What a store leaves of its share goes to those after it.
    share := p_room / (cardinality(in_turn) - place + 1);
    return query
    select due.id, in_turn[place], count(*) over () = share from (
      select n.id from notices n
      where n.channel = p_channel and n.priority = p_priority and n.store_id = in_turn[place] and n.due_at <= p_now
      order by n.due_at, n.id limit share for no key update skip locked) due;
    get diagnostics share = row_count;
    p_room := p_room - share;
  end loop;
end $$;

-- As Change in changes.ts.
create type app.notice_change as (
  id bigint, "from" text, state text, channel text, failures smallint, "dueAt" timestamptz,
  sending boolean, "sentDay" date, restarts smallint
);

-- A notice that the app has collected meanwhile, or that a report has moved on, is left as it is.
create function app.change_notices(p_changes json) returns void language plpgsql as $$
declare
  change app.notice_change;
begin
  for change in select * from json_populate_recordset(null::app.notice_change, p_changes) order by id loop
    update notices set
      state = change.state, channel = change.channel, failures = change.failures, due_at = change."dueAt",
      sending = change.sending, sent_day = coalesce(change."sentDay", sent_day),
      restarts = coalesce(change.restarts, restarts)
    where id = change.id and channel = change."from" and state = 'queued';
  end loop;
end $$;

create function app.count_messages(p_sent json) returns void language sql as $$
  insert into message_counts (store_id, business_day, channel, long, count)
  select "storeId", day, channel, long, count(*)
  from json_to_recordset(p_sent) as sent ("storeId" uuid, day date, channel text, long boolean)
  group by 1, 2, 3, 4 order by 1, 2, 3, 4
  on conflict (store_id, business_day, channel, long) do update set count = message_counts.count + excluded.count
$$;
