export const leaveSql = `
  create table leave_types (
    id uuid primary key default gen_random_uuid(),
    business_id uuid not null references businesses on delete cascade,
    name text not null check (name in ('privilege', 'sick', 'casual')),
    paid boolean not null,
    yearly_quota real check (yearly_quota >= 0),
    unique (business_id, name, paid),
    check (paid = (yearly_quota is not null))
  );

  create table leave_requests (
    id uuid primary key,
    staff_id uuid not null references staff on delete cascade,
    leave_type_id uuid not null references leave_types on delete cascade,
    from_date date not null,
    to_date date not null check (to_date >= from_date),
    half_day boolean not null check (not half_day or from_date = to_date),
    reason text not null,
    status text not null check (status in ('pending', 'approved', 'rejected', 'cancelled')),
    decided_by uuid references staff deferrable initially deferred,
    note text,
    created_at timestamptz not null
  );
  create index on leave_requests (staff_id, to_date);
  create index on leave_requests (staff_id) where status = 'pending';
  create index on leave_requests (decided_by);
`;
