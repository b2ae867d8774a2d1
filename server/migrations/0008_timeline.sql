create table timeline_events (
    id uuid primary key default gen_random_uuid(),
    -- Orders the events of one transaction, which share `at`.
    sequence_number bigint not null generated always as identity,
    claim_id uuid not null references claims on delete cascade,
    -- The event's type, with the fields of that type.
    details jsonb not null,
    at timestamptz not null
);
create index on timeline_events (claim_id);
