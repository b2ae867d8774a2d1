create type language as enum ('en', 'es');

create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    company_name text,
    company_phone text,
    license_number text,
    language language not null,
    credit_balance integer not null default 0 check (credit_balance >= 0),
    followup_days integer not null default 7 check (followup_days between 3 and 30),
    created_at timestamptz not null
);

create table sign_in_codes (
    id bigint primary key generated always as identity,
    email text not null,
    ip_address text not null,
    -- Null until the mail job generates the code.
    code_hash bytea,
    attempt_count integer not null default 0,
    is_used boolean not null default false,
    created_at timestamptz not null
);
create index on sign_in_codes (email, id);
create index on sign_in_codes (ip_address);
create index on sign_in_codes (created_at);

create table sessions (
    token_hash bytea primary key,
    user_id uuid not null references users on delete cascade,
    created_at timestamptz not null
);
create index on sessions (user_id);
