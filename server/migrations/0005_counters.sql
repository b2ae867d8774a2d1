create table roof_profiles (
    claim_id uuid primary key references claims on delete cascade,
    -- A question that was never answered is absent, and a cleared answer is null.
    answers jsonb not null,
    saved_at timestamptz not null
);

create table counter_lines (
    id uuid primary key default gen_random_uuid(),
    -- Orders the manual lines.
    sequence_number bigint not null generated always as identity,
    claim_id uuid not null references claims on delete cascade,
    -- The generated values. Null for a manual line, whose values are all in `edits`.
    finding jsonb,
    finding_key text generated always as (finding ->> 'key') stored,
    edits jsonb not null,
    -- The latest analysis did not produce `finding`. The row stays, in case a later one does.
    is_obsolete boolean not null,
    needs_review boolean not null,
    unique (claim_id, finding_key)
);

create table saved_prices (
    user_id uuid not null references users on delete cascade,
    price_key text not null,
    unit_price numeric(12, 2) not null check (unit_price > 0),
    primary key (user_id, price_key)
);
