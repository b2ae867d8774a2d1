create type document_source as enum ('upload', 'client_link', 'email');
create type parse_status as enum ('pending', 'parsed', 'failed');

create table documents (
    id uuid primary key default gen_random_uuid(),
    claim_id uuid not null references claims on delete cascade,
    source document_source not null,
    page_count integer not null default 0,
    parse_status parse_status not null default 'pending',
    received_at timestamptz not null
);
create index on documents (claim_id);

-- The estimate in use.
alter table claims add baseline_document_id uuid references documents on delete set null;
create index on claims (baseline_document_id);
