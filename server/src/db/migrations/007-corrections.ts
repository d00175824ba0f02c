export const correctionsSql = `
  create table correction_requests (
    id uuid primary key,
    staff_id uuid not null references staff on delete cascade,
    date date not null,
    in_time text not null,
    out_time text not null,
    break_min integer not null default 0 check (break_min >= 0),
    reason text not null,
    status text not null check (status in ('pending', 'approved', 'rejected', 'superseded')),
    created_at timestamptz not null
  );
  create index on correction_requests (staff_id, date);
  create unique index correction_requests_pending_unique
    on correction_requests (staff_id, date) where status = 'pending';

  create table review_dismissals (
    staff_id uuid not null references staff on delete cascade,
    date date not null,
    cause text not null,
    primary key (staff_id, date, cause)
  );

  create index on attendance_days (staff_id, date) where open_in is not null or flags <> '{}';
  create index on punches (staff_id, synced_at)
    where status = 'rejected' or 'clock_skew' = any(flags);
  create index on punches (installation_id, at) where installation_id is not null;
`;
