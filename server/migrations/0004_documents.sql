create type document_source as enum ('upload', 'client_link', 'email');
create type parse_status as enum ('pending', 'parsed', 'failed');

create table documents (
    id uuid primary key default gen_random_uuid(),
    claim_id uuid not null references claims on delete cascade,
    source document_source not null,
    -- The hash of the files' hashes, in page order.
    sha256 bytea not null,
    page_count integer not null default 0,
    parse_status parse_status not null default 'pending',
    ocr_progress jsonb,
    -- The parser's output, without the lines.
    content jsonb,
    has_corrections boolean not null default false,
    are_lines_confirmed boolean not null default false,
    received_at timestamptz not null,
    unique (claim_id, source, sha256)
);

create table document_files (
    document_id uuid not null references documents on delete cascade,
    position integer not null,
    file_id uuid not null references files on delete cascade,
    primary key (document_id, position)
);
create index on document_files (file_id);

create table estimate_lines (
    id uuid primary key default gen_random_uuid(),
    document_id uuid not null references documents on delete cascade,
    position integer not null,
    line_no text not null,
    code text,
    description text not null,
    action text not null,
    section text[] not null,
    notes text[] not null,
    quantity numeric not null,
    unit text not null,
    unit_price numeric,
    tax_and_markup numeric not null,
    total numeric,
    counted_in_total boolean not null,
    is_paid_when_incurred boolean not null,
    is_unverified boolean not null,
    page_number integer not null
);
create index on estimate_lines (document_id, position);

-- The estimate in use.
alter table claims add baseline_document_id uuid references documents on delete set null;
create index on claims (baseline_document_id);
