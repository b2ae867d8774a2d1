-- What the carrier granted of a sent line. A line without a row is not marked yet.
create table line_grants (
    revision_line_id uuid primary key references revision_lines on delete cascade,
    quantity numeric(24, 2) not null,
    amount numeric(24, 2) not null,
    is_complete boolean not null,
    -- Set by the contractor. A comparison never replaces it.
    is_manual boolean not null
);

-- The revisions whose ungranted lines were carried into the next supplement.
create table superseded_revisions (
    revision_id uuid primary key references counter_revisions on delete cascade
);
