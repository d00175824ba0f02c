export const weeklyReportsSql = `
  create table weekly_report_subscriptions (
    staff_id uuid primary key references staff on delete cascade,
    language text not null check (language in ('en', 'hi')),
    last_due_date date not null
  );
`;
