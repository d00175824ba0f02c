export const documentsSql = `
  create table staff_documents (
    id uuid primary key,
    staff_id uuid not null references staff on delete cascade,
    name text not null,
    mime_type text not null check (mime_type in ('image/jpeg', 'application/pdf')),
    content bytea not null,
    size_bytes integer not null generated always as (octet_length(content)) stored,
    created_at timestamptz not null
  );
  create index on staff_documents (staff_id);
`;
