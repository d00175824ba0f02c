export const payslipDeliverySql = `
  alter table payslips
    add column sent_at timestamptz,
    add column read_at timestamptz,
    add column email_status text check (email_status in ('queued', 'sent', 'failed')),
    add column paid_at timestamptz,
    add column payment_method text check (payment_method in ('cash', 'upi', 'bank')),
    add column payment_batch_id uuid,
    add check (sent_at is not null or (read_at is null and email_status is null)),
    add check ((paid_at is null) = (payment_method is null));
`;
