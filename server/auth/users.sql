-- The user with this number, made as a placeholder if there is none.
-- The lock keeps the number from being erased until the caller's transaction ends.
create function app.user_for(p_phone text, p_now timestamptz)
returns uuid language plpgsql as $$
declare
  user_id uuid;
begin
  loop
    select id into user_id from users where phone = p_phone for key share;
    exit when found;
    insert into users (phone, created_at) values (p_phone, p_now)
    on conflict (phone) do nothing returning id into user_id;
    exit when found;
  end loop;
  return user_id;
end $$;
