create type revision_state as enum ('sending', 'sent', 'failed', 'bounced');
create type send_failure as enum ('refused', 'unavailable');

create table counter_revisions (
    id uuid primary key,
    claim_id uuid not null references claims on delete cascade,
    -- Counts the claim's revisions in every state.
    sequence_number integer not null,
    idempotency_key text not null,
    -- Printed on the PDF. The next revision reuses the number of one that failed or bounced.
    number integer not null,
    language language not null,
    pdf_file_id uuid not null references files on delete cascade,
    total numeric(24, 2) not null,
    -- The mail's four fields are null for a counter that was marked as sent.
    recipient text,
    message_id text,
    subject text,
    body text,
    baseline_document_id uuid references documents on delete set null,
    -- Null for the main dwelling.
    roof_section text[],
    created_at timestamptz not null,

    -- Only the columns below change.
    state revision_state not null,
    -- The first request and each retry.
    request_count integer not null,
    requested_at timestamptz not null,
    failure_reason send_failure,
    -- The mail server's reply to a refused message.
    failure_detail text,
    sent_at timestamptz,
    -- The claim's values just before `sent_at`, which a bounce restores.
    previous_status claim_status,
    previous_reminder_at timestamptz,

    unique (claim_id, sequence_number),
    unique (claim_id, idempotency_key),
    check (num_nulls(recipient, message_id, subject, body) in (0, 4))
);
create index on counter_revisions (pdf_file_id);
create index on counter_revisions (baseline_document_id);

create table revision_lines (
    id uuid primary key default gen_random_uuid(),
    revision_id uuid not null references counter_revisions on delete cascade,
    -- As printed on the PDF, from 1.
    line_number integer not null,
    -- Both are null for a line that the contractor added.
    finding_key text,
    rule text,
    -- The counter line that this one copies. It can have changed or been deleted since.
    counter_line_id uuid not null,
    description_en text not null,
    description_es text not null,
    quantity numeric(24, 2) not null,
    unit text not null,
    unit_price numeric(24, 2) not null,
    total numeric(24, 2) not null,
    payable_on_completion boolean not null,
    unique (revision_id, line_number)
);
