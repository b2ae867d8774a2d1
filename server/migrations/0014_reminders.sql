create type push_environment as enum ('sandbox', 'production');

create table push_devices (
    token text primary key,
    environment push_environment not null,
    -- Signing out ends the phone's notifications.
    session_token_hash bytea not null references sessions on delete cascade
);
create index on push_devices (session_token_hash);
