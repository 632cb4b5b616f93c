-- The reply already given under a key, as {"reply": …}, or null.
-- The lock makes a twin request wait until the first has committed or failed.
create function app.recall_reply(p_key_hash uuid, p_request_hash uuid)
returns json language plpgsql as $$
declare
  stored idempotency_keys;
begin
  perform pg_advisory_xact_lock(uuid_hash_extended(p_key_hash, 0));
  select * into stored from idempotency_keys where key_hash = p_key_hash;
  if not found then
    return null;
  elsif stored.request_hash <> p_request_hash then
    raise 'Idempotency key reused' using errcode = 'SS422';
  end if;
  return json_build_object('reply', stored.reply);
end $$;

create function app.remember_reply(
  p_key_hash uuid, p_request_hash uuid, p_actor_id uuid, p_reply json, p_expires_at timestamptz
) returns void language plpgsql as $$
begin
  insert into idempotency_keys (key_hash, request_hash, actor_id, reply, expires_at)
  values (p_key_hash, p_request_hash, p_actor_id, p_reply, p_expires_at);
end $$;
