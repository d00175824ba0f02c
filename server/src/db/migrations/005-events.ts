export const eventsSql = `
  create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    staff_id uuid not null references staff on delete cascade,
    title text not null,
    body text not null,
    data jsonb not null,
    created_at timestamptz not null,
    delivered_at timestamptz
  );
  create index on notifications (user_id, created_at);
  create index on notifications (staff_id);

  create table audit_entries (
    id bigint generated always as identity primary key,
    business_id uuid not null references businesses on delete cascade,
    actor_staff_id uuid not null references staff on delete cascade,
    subject_staff_id uuid references staff on delete cascade,
    event jsonb not null,
    created_at timestamptz not null
  );
  create index on audit_entries (business_id, created_at, id);
  create index on audit_entries (actor_staff_id);
  create index on audit_entries (subject_staff_id);

  -- The cascade from a deleted business is the only way to remove an entry.
  create function refuse_audit_change() returns trigger language plpgsql as $$
  begin
    if tg_op = 'DELETE' and not exists (select from businesses where id = old.business_id) then
      return old;
    end if;
    raise exception 'audit_entries is append-only: % refused', tg_op;
  end $$;
  create trigger refuse_row_change before update or delete on audit_entries
    for each row execute function refuse_audit_change();
  create trigger refuse_truncate before truncate on audit_entries
    execute function refuse_audit_change();

  -- The Socket.IO adapter stores events that exceed the NOTIFY payload limit here.
  create table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );
`;
