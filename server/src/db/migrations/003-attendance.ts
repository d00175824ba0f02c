export const attendanceSql = `
  create table checkpoints (
    id uuid primary key default gen_random_uuid(),
    outlet_id uuid not null references outlets on delete cascade,
    name text not null,
    secret text not null,
    lat double precision,
    lng double precision,
    relocate_until timestamptz,
    created_at timestamptz not null,
    deactivated_at timestamptz,
    check ((lat is null) = (lng is null))
  );
  create index on checkpoints (outlet_id);

  create table revoked_checkpoint_secrets (
    checkpoint_id uuid not null references checkpoints on delete cascade,
    secret text not null,
    revoked_at timestamptz not null,
    primary key (checkpoint_id, secret)
  );

  create table replaced_geofences (
    id bigint generated always as identity primary key,
    checkpoint_id uuid not null references checkpoints on delete cascade,
    lat double precision not null,
    lng double precision not null,
    radius_m integer not null,
    replaced_at timestamptz not null
  );
  create index on replaced_geofences (checkpoint_id, replaced_at);

  create table punches (
    id uuid primary key,
    staff_id uuid not null references staff on delete cascade,
    checkpoint_id uuid references checkpoints deferrable initially deferred,
    at timestamptz not null,
    lat double precision not null,
    lng double precision not null,
    accuracy_m double precision not null,
    status text not null check (status in ('valid', 'rejected')),
    reason text,
    flags text[] not null default '{}',
    clock_skew_ms bigint not null default 0,
    device_model text,
    installation_id text,
    synced_at timestamptz not null,
    check ((status = 'rejected') = (reason is not null))
  );
  create index on punches (staff_id, at);

  create table attendance_days (
    staff_id uuid not null references staff on delete cascade,
    date date not null,
    first_in timestamptz not null,
    last_out timestamptz,
    open_in timestamptz,
    worked_min integer not null check (worked_min >= 0),
    gap_min integer not null check (gap_min >= 0),
    flags text[] not null default '{}',
    primary key (staff_id, date)
  );

  create table attendance_corrections (
    staff_id uuid not null references staff on delete cascade,
    date date not null,
    class text check (class in ('full', 'half', 'absent', 'off')),
    in_at timestamptz,
    out_at timestamptz check (out_at > in_at + break_min * interval '1 minute'),
    break_min integer not null default 0 check (break_min >= 0),
    reason text not null,
    corrected_by_name text not null,
    corrected_at timestamptz not null,
    primary key (staff_id, date),
    check ((class is null) = (in_at is not null) and (in_at is null) = (out_at is null))
  );

  create table holidays (
    id uuid primary key default gen_random_uuid(),
    business_id uuid not null references businesses on delete cascade,
    outlet_id uuid references outlets on delete cascade,
    date date not null,
    name text not null
  );
  create unique index holidays_date_unique
    on holidays (business_id, date, coalesce(outlet_id, business_id));
`;
