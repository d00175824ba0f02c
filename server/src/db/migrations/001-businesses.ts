export const businessesSql = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    auth_id text not null unique,
    name text not null default '',
    phone text,
    email text,
    created_at timestamptz not null
  );

  create table businesses (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    name text not null,
    currency text not null default 'INR' check (currency = 'INR'),
    pay_cycle_day integer not null check (pay_cycle_day between 1 and 28),
    time_zone text not null,
    created_at timestamptz not null
  );
  create index on businesses (owner_id);

  create table outlets (
    id uuid primary key default gen_random_uuid(),
    business_id uuid not null references businesses on delete cascade,
    name text not null,
    address text not null,
    lat double precision not null,
    lng double precision not null,
    radius_m integer not null check (radius_m between 50 and 1000),
    created_at timestamptz not null,
    deleted_at timestamptz
  );
  create index on outlets (business_id);

  create table outlet_schedules (
    outlet_id uuid not null references outlets on delete cascade,
    effective_from date not null,
    schedule jsonb not null,
    primary key (outlet_id, effective_from)
  );

  create table staff (
    id uuid primary key default gen_random_uuid(),
    business_id uuid not null references businesses on delete cascade,
    user_id uuid references users on delete set null,
    name text not null,
    phone text,
    email text,
    role text not null check (role in ('owner', 'manager', 'staff')),
    is_field boolean not null default false,
    join_date date not null,
    end_date date,
    status text not null check (status in ('invited', 'active', 'inactive')),
    invite_code text unique,
    invite_expires_at timestamptz,
    lock_version bigint not null default 0,
    created_at timestamptz not null,
    constraint staff_user_unique unique (user_id, business_id),
    constraint staff_phone_unique unique (phone, business_id)
  );
  create index on staff (business_id, name, id);
  create index on staff (email) where email is not null;

  create table outlet_assignments (
    staff_id uuid not null references staff on delete cascade,
    effective_from date not null,
    outlet_id uuid not null references outlets on delete cascade,
    primary key (staff_id, effective_from)
  );
  create index on outlet_assignments (outlet_id);

  create table staff_schedules (
    staff_id uuid not null references staff on delete cascade,
    effective_from date not null,
    schedule jsonb,
    primary key (staff_id, effective_from)
  );

  create table pay_terms (
    staff_id uuid not null references staff on delete cascade,
    effective_from date not null,
    pay_type text not null check (pay_type in ('monthly', 'daily', 'hourly')),
    rate_paise bigint not null check (rate_paise > 0),
    ot_rate_per_hour_paise bigint not null check (ot_rate_per_hour_paise >= 0),
    primary key (staff_id, effective_from)
  );

  create table employment_gaps (
    staff_id uuid not null references staff on delete cascade,
    from_date date not null,
    to_date date not null check (to_date >= from_date),
    primary key (staff_id, from_date)
  );
`;
