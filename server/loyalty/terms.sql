-- The rule in force: the store's, or its last of one type, now or as of a version. An undone
-- change gives way to the rule before it, unless the store never had another of that type.
create function app.rule_in_force(p_store_id uuid, p_type text default null, p_as_of int default 2147483647)
returns setof loyalty_rules language sql stable as $$
  (select * from loyalty_rules
   where store_id = p_store_id and version <= p_as_of and type = coalesce(p_type, type) and undone_at is null
   order by version desc limit 1)
  union all
  (select * from loyalty_rules
   where store_id = p_store_id and version <= p_as_of and type = p_type
   order by version desc limit 1)
  limit 1
$$;

-- What a card redeems by, as CardTerms in contract/loyalty/terms.ts. A stamp card has a goal for
-- each rule in its held_terms and one for the rule in force. The cheapest, then oldest, leads.
create function app.card_terms(
  p_store_id uuid, p_type text, p_held_terms jsonb, out threshold int, out reward_text text, out goals jsonb,
  out smaller_rewards jsonb, out rate_basis_points int, out is_store_type boolean
) language plpgsql stable as $$
declare
  own loyalty_rules;
begin
  select * into own from app.rule_in_force(p_store_id);
  is_store_type := own.type = p_type;
  smaller_rewards := case when is_store_type then own.smaller_rewards else '[]' end;
  if not is_store_type then
    select * into own from app.rule_in_force(p_store_id, p_type);
  end if;
  rate_basis_points := own.rate_basis_points;
  if p_type = 'point' then
    threshold := case when is_store_type then own.threshold else 1 end;
    reward_text := own.reward_text;
    goals := '[]';
    return;
  end if;

  goals := jsonb_build_array(app.goal_of(own, null));
  -- Nearly every earn takes the second branch, which runs no query.
  if p_held_terms - own.version::text <> '{}' then
    select jsonb_agg(goal order by goal -> 'stamps', (goal ->> 'heldStamps')::int) into goals
    from (select app.goal_of(r, sum(value::int) over (order by key::int)) as goal
          from jsonb_each(p_held_terms), app.rule_in_force(p_store_id, p_type, key::int) r
          union all select goals -> 0) listed;
  elsif p_held_terms <> '{}' then
    goals := app.goal_of(own, (p_held_terms -> own.version::text)::int) || goals;
  end if;
  threshold := (goals -> 0 -> 'stamps')::int;
  reward_text := goals -> 0 ->> 'rewardText';
end $$;

create function app.goal_of(p_rule loyalty_rules, p_held_stamps bigint)
returns jsonb language sql stable as $$
  select jsonb_build_object('stamps', p_rule.threshold, 'rewardText', p_rule.reward_text, 'heldStamps', p_held_stamps)
$$;

-- Takes stamps off a card's held_terms: from version p_first_from, then the oldest or the newest.
-- A version with no stamps left of its own still holds for the older ones, which were on the card
-- when it earned under it. It lapses with the last of them, or when its own earn is taken back.
create function app.take_stamps(
  p_held jsonb, p_count int, p_oldest_first boolean, p_first_from int, out kept jsonb, out taken jsonb
) language plpgsql immutable as $$
declare
  run record;
  owed int := p_count;
  part int;
begin
  kept := p_held;
  taken := '{}';
  for run in
    select key, value::int as stamps from jsonb_each(p_held)
    order by key::int is distinct from p_first_from, case when p_oldest_first then key::int else -key::int end
  loop
    exit when owed = 0;
    part := least(owed, run.stamps);
    owed := owed - part;
    taken := taken || jsonb_build_object(run.key, part);
    kept := case when part = run.stamps and run.key::int = p_first_from then kept - run.key
                 else kept || jsonb_build_object(run.key, run.stamps - part) end;
  end loop;
  for run in select key, value::int as stamps from jsonb_each(kept) order by key::int loop
    exit when run.stamps > 0;
    kept := kept - run.key;
    taken := jsonb_build_object(run.key, 0) || taken;
  end loop;
end $$;

-- Adds stamps to a card's held_terms: on the terms in p_brought as far as those go, then on p_version's.
create function app.add_stamps(p_held jsonb, p_count int, p_brought jsonb, p_version int)
returns jsonb language plpgsql immutable as $$
declare
  run record;
  part int;
begin
  if p_brought is not null and p_count > 0 then
    for run in select key, value::int as stamps from jsonb_each(p_brought) order by key::int loop
      part := least(p_count, run.stamps);
      p_count := p_count - part;
      p_held := p_held || jsonb_build_object(run.key, coalesce((p_held -> run.key)::int, 0) + part);
    end loop;
  end if;
  if p_count = 0 then
    return p_held;
  end if;
  return p_held || jsonb_build_object(p_version, coalesce((p_held -> p_version::text)::int, 0) + p_count);
end $$;

-- A store's promotions that may apply around a day, oldest first, as Promotion in the contract. Null if none.
create function app.promotions_around(p_store_id uuid, p_day date)
returns table (promotions json) language sql stable as $$
  select json_agg(json_build_object(
    'id', id, 'title', title, 'multiplier', multiplier, 'from', first_day, 'to', last_day,
    'days', days, 'start', start_time, 'end', end_time) order by created_at, id)
  from promotions
  where store_id = p_store_id and ended_at is null and last_day >= p_day - 1 and first_day <= p_day
$$;

-- The promotion that an entry was multiplied by, as Offer in the contract.
create function app.offer_of(p_promotion_id uuid, p_multiplier int)
returns jsonb language sql stable strict as $$
  select jsonb_build_object('id', id, 'title', title, 'multiplier', p_multiplier)
  from promotions where id = p_promotion_id
$$;
