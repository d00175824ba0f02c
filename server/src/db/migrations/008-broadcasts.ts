export const broadcastsSql = `
  create table broadcasts (
    id uuid primary key,
    business_id uuid not null references businesses on delete cascade,
    outlet_id uuid references outlets on delete cascade,
    sender_staff_id uuid not null references staff on delete cascade,
    body text not null check (char_length(body) between 1 and 1000),
    sent_at timestamptz not null,
    recipient_count integer not null check (recipient_count > 0),
    read_count integer not null default 0 check (read_count between 0 and recipient_count)
  );
  create index on broadcasts (business_id, sent_at, id);
  create index on broadcasts (outlet_id, sent_at, id);
  create index on broadcasts (sender_staff_id);

  create table broadcast_recipients (
    broadcast_id uuid not null references broadcasts on delete cascade,
    staff_id uuid not null references staff on delete cascade,
    read_at timestamptz,
    primary key (broadcast_id, staff_id)
  );
  create index on broadcast_recipients (staff_id);
`;
