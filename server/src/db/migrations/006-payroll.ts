export const payrollSql = `
  create table payroll_runs (
    id uuid primary key default gen_random_uuid(),
    business_id uuid not null references businesses on delete cascade,
    outlet_id uuid not null references outlets on delete cascade,
    month text not null,
    from_date date not null,
    to_date date not null check (to_date > from_date),
    business_name text not null,
    outlet_name text not null,
    include_remaining_days boolean not null,
    finalised_at timestamptz not null,
    unique (outlet_id, month),
    unique (id, month)
  );
  create index on payroll_runs (business_id, from_date);

  create table payslips (
    id uuid primary key,
    run_id uuid not null,
    month text not null,
    staff_id uuid not null references staff on delete cascade,
    staff_name text not null,
    gross_paise bigint not null check (gross_paise >= 0),
    ot_pay_paise bigint not null check (ot_pay_paise >= 0),
    unpaid_leave_deduction_paise bigint not null check (unpaid_leave_deduction_paise >= 0),
    advance_deduction_paise bigint not null check (advance_deduction_paise >= 0),
    adjustments_paise bigint not null,
    net_paise bigint not null check (net_paise >= 0),
    breakdown jsonb not null,
    days json not null,
    foreign key (run_id, month) references payroll_runs (id, month) on delete cascade,
    constraint payslips_staff_month_unique unique (staff_id, month),
    check (
      net_paise = gross_paise + ot_pay_paise - unpaid_leave_deduction_paise
        - advance_deduction_paise + adjustments_paise
    )
  );
  create index on payslips (run_id);

  create table payroll_adjustments (
    id uuid primary key,
    staff_id uuid not null references staff on delete cascade,
    kind text not null check (kind in ('one_time', 'recurring')),
    label text not null,
    amount_paise bigint not null check (amount_paise <> 0),
    from_month text not null,
    to_month text check (to_month >= from_month),
    sequence_number bigint generated always as identity
  );
  create index on payroll_adjustments (staff_id, to_month);

  create table carried_deductions (
    staff_id uuid not null references staff on delete cascade,
    source_month text not null,
    amount_paise bigint not null check (amount_paise > 0),
    primary key (staff_id, source_month)
  );

  create table payslip_overrides (
    staff_id uuid not null references staff on delete cascade,
    month text not null,
    recovery_override_paise bigint check (recovery_override_paise >= 0),
    dismissed_difference_paise bigint,
    primary key (staff_id, month)
  );

  create table advances (
    id uuid primary key,
    staff_id uuid not null references staff on delete cascade,
    amount_paise bigint not null check (amount_paise > 0),
    date date not null,
    recover_per_month_paise bigint not null check (recover_per_month_paise > 0),
    balance_paise bigint not null check (balance_paise between 0 and amount_paise),
    note text not null,
    is_voided boolean not null default false check (not is_voided or balance_paise = 0),
    sequence_number bigint generated always as identity
  );
  create index on advances (staff_id, date);

  create table advance_entries (
    id uuid primary key default gen_random_uuid(),
    advance_id uuid not null references advances on delete cascade,
    payslip_id uuid references payslips on delete cascade,
    amount_paise bigint not null check (amount_paise > 0),
    date date not null,
    sequence_number bigint generated always as identity,
    unique (payslip_id, advance_id)
  );
  create index on advance_entries (advance_id);
`;
