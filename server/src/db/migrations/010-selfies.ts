export const selfiesSql = `
  create table selfie_requests (
    id uuid primary key default gen_random_uuid(),
    staff_id uuid not null references staff on delete cascade,
    requested_by uuid not null references staff on delete cascade,
    requested_at timestamptz not null,
    expires_at timestamptz not null,
    opened_at timestamptz,
    received_at timestamptz,
    taken_at timestamptz,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    is_mocked boolean,
    check (num_nulls(received_at, taken_at, lat, lng, accuracy_m, is_mocked) in (0, 6))
  );
  create index on selfie_requests (staff_id, requested_at);
  create index on selfie_requests (requested_by);
  create index on selfie_requests (requested_at);

  create table selfie_photos (
    selfie_request_id uuid primary key references selfie_requests on delete cascade,
    content bytea not null
  );
`;
