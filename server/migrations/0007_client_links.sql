create type link_channel as enum ('sms', 'email');

create table client_links (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    -- A link outlives its claim, so that deleting claims does not reset the daily email limit.
    claim_id uuid references claims on delete set null,
    -- Null until the link's email is sent.
    token_hash bytea unique,
    channel link_channel not null,
    used_count integer not null default 0,
    created_at timestamptz not null,
    expires_at timestamptz not null
);
create index on client_links (user_id, created_at);
create index on client_links (claim_id);
