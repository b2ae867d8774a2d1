create type claim_status as enum (
    'draft', 'analyzing', 'analyzed', 'opened', 'sent', 'awaiting_response',
    'approved', 'partially_approved', 'denied', 'closed'
);

create table claims (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    address text not null,
    lat double precision,
    lng double precision,
    property_confirmed boolean not null default false,
    client_name text,
    client_phone text,
    client_email text,
    carrier_name text,
    claim_number text,
    inbound_email text not null unique,
    status claim_status not null default 'draft',
    -- The status that reopening restores.
    previous_status claim_status not null default 'draft',
    finding_count integer not null default 0,
    recoverable_total numeric(24, 2) not null default 0,
    -- What remains of the sent counter. Null while the current counter has not been sent.
    ungranted_total numeric(24, 2),
    approved_total numeric(24, 2) not null default 0,
    collectible_total numeric(24, 2) not null default 0,
    has_unread_reply boolean not null default false,
    has_due_followup boolean not null default false,
    opened_at timestamptz,
    sent_at timestamptz,
    next_reminder_at timestamptz,
    job_completed_at timestamptz,
    next_collection_reminder_at timestamptz,
    collected_at timestamptz,
    created_at timestamptz not null
);
create index on claims (user_id, created_at desc);
create index on claims (next_reminder_at) where next_reminder_at is not null;

create table credit_spends (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    claim_id uuid not null unique references claims on delete cascade,
    created_at timestamptz not null
);
create index on credit_spends (user_id);
create index on claims (next_collection_reminder_at) where next_collection_reminder_at is not null;
