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
  create index on audit_entries (business_id, id);
  create index on audit_entries (actor_staff_id);
  create index on audit_entries (subject_staff_id);

  -- The Socket.IO adapter stores events that exceed the NOTIFY payload limit here.
  create table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );
`;
