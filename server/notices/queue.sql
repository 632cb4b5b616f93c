-- The first channel, from p_first on in fallback order, that the user has on and that can deliver.
-- A local push token counts only while its app listens.
create function app.open_channel(u users, p_first text, p_relay_channels text[], p_now timestamptz)
returns text language sql immutable as $$
  select case
    when u.phone is null then null
    when p_first = 'push' and u.notify_push and case
      when u.push_token like 'local:%' then u.listening_until > p_now
      else u.push_token is not null and 'push' = any (p_relay_channels) end then 'push'
    when p_first in ('push', 'messenger') and u.notify_messenger
      and 'messenger' = any (p_relay_channels) then 'messenger'
    when p_first is not null and u.notify_sms and 'sms' = any (p_relay_channels) then 'sms'
  end
$$;

-- Puts a notice in the outbox, within the transaction of whatever it reports.
-- The default priority is an earn's.
create function app.queue_notice(
  p_user_id uuid, p_store_id uuid, p_subject_id uuid, p_template text, p_variables jsonb,
  p_relay_channels text[], p_now timestamptz, p_priority int default 2
) returns void language plpgsql as $$
begin
  insert into notices (user_id, store_id, subject_id, template, variables, priority, state, channel, due_at, created_at)
  select u.id, p_store_id, p_subject_id, p_template, p_variables, p_priority,
         case when channel is null then 'failed' else 'queued' end,
         channel, case when channel is not null then p_now end, p_now
  from users u, app.open_channel(u, 'push', p_relay_channels, p_now) channel
  where u.id = p_user_id and u.phone is not null;
end $$;
