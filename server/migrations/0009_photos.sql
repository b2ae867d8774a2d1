-- Keyed by shot instead of by line, so that a photo survives re-analysis and exclusion.
create table photos (
    claim_id uuid not null references claims on delete cascade,
    shot text not null,
    file_id uuid not null references files on delete cascade,
    -- The deleted upload that `file_id` was made from. It identifies a repeated request.
    upload_file_id uuid not null,
    primary key (claim_id, shot)
);
create index on photos (file_id);
