create table roof_profiles (
    claim_id uuid primary key references claims on delete cascade,
    answers jsonb not null,
    saved_at timestamptz not null
);
