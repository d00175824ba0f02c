export const locationsSql = `
  create table location_pings (
    id uuid primary key,
    staff_id uuid not null references staff on delete cascade,
    at timestamptz not null,
    lat double precision not null check (lat between -90 and 90),
    lng double precision not null check (lng between -180 and 180),
    accuracy_m double precision not null check (accuracy_m >= 0),
    source text not null check (source in ('tracker', 'scan', 'selfie'))
  );
  create index on location_pings (staff_id, at);
  create index on location_pings (at);

  create table tracking_statuses (
    staff_id uuid primary key references staff on delete cascade,
    status text not null check (status in ('enabled', 'permission_denied', 'services_off'))
  );
`;
