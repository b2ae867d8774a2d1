create type purchase_provider as enum ('app_store', 'google_play');
create type purchase_status as enum ('pending', 'succeeded', 'failed');

create table credit_purchases (
    id uuid primary key,
    -- Null after account deletion: the record stays for accounting.
    user_id uuid references users on delete set null,
    provider purchase_provider not null,
    -- The store's transaction key. Null until the store confirms that the transaction belongs to
    -- `user_id`, so that an unverified receipt cannot reserve another user's transaction.
    provider_ref text,
    product_id text not null,
    -- Kept only for polling.
    receipt text check ((receipt is not null) = (status = 'pending')),
    receipt_hash bytea not null,
    status purchase_status not null,
    failure_message text,
    pack_size integer not null,
    -- `pack_size` times the quantity bought.
    credit_count integer not null check (credit_count > 0),
    amount_cents bigint,
    currency text,
    -- A test purchase, which cost the buyer nothing.
    is_sandbox boolean not null default false,
    created_at timestamptz not null,
    polled_at timestamptz,
    unique (provider, provider_ref)
);
create index on credit_purchases (user_id);
create index on credit_purchases (created_at) where status = 'pending';

create table credit_refunds (
    id uuid primary key default gen_random_uuid(),
    purchase_id uuid not null unique references credit_purchases,
    deducted_count integer not null check (deducted_count >= 0),
    -- The refunded credits that had been spent, and so could not be deducted.
    shortfall_count integer not null check (shortfall_count >= 0),
    created_at timestamptz not null
);
