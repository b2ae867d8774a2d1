create table inbound_messages (
    id uuid primary key default gen_random_uuid(),
    -- Null for mail to the postmaster.
    claim_id uuid references claims on delete cascade,
    -- The SHA-256 of the Message-ID, or of the content if it has none.
    deduplication_hash bytea not null,
    has_null_sender boolean not null,
    -- Null once the claim has the message's event and documents.
    content bytea,
    received_at timestamptz not null,
    unique (claim_id, deduplication_hash)
);
