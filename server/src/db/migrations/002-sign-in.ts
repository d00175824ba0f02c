export const signInSql = `
  create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash text not null unique,
    user_id uuid not null references users on delete cascade,
    scope_staff_id uuid references staff on delete cascade,
    created_at timestamptz not null
  );
  create index on sessions (user_id);
  create index on sessions (scope_staff_id);

  create table sign_in_codes (
    id uuid primary key default gen_random_uuid(),
    auth_id text not null,
    staff_id uuid unique references staff on delete cascade,
    code_hash text not null,
    expires_at timestamptz not null,
    unique (auth_id, code_hash)
  );

  create table sign_in_failures (
    auth_id text primary key,
    failure_count integer not null,
    expires_at timestamptz not null
  );

  create table sign_in_requests (
    staff_id uuid primary key references staff on delete cascade,
    requested_at timestamptz not null
  );

  -- rate-limiter-flexible requires these columns in this order.
  create table rate_limits (
    key text primary key,
    points integer not null default 0,
    expire bigint
  );
`;
