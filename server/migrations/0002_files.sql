create type file_type as enum ('pdf', 'jpeg', 'png');

create table files (
    id uuid primary key,
    -- No cascade: deleting a row must also enqueue the deletion of its stored object.
    user_id uuid not null references users,
    name text,
    file_type file_type not null,
    size_bytes integer not null,
    sha256 bytea not null,
    created_at timestamptz not null
);
create index on files (user_id);

alter table users add logo_file_id uuid references files on delete set null;
create index on users (logo_file_id);
