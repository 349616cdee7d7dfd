CREATE TABLE photos (
    id              uuid PRIMARY KEY,
    organisation_id uuid NOT NULL REFERENCES organisations,
    uploaded_by     uuid NOT NULL REFERENCES users,
    source          text NOT NULL CHECK (source IN ('camera', 'library')),
    -- The key prefix of the photo and its thumbnail in the object store.
    object_prefix   text NOT NULL,
    created_at      timestamptz NOT NULL,
    deleted_at      timestamptz,
    -- Set when the orphan job finds a reference, so that it examines each photo once.
    is_retained     boolean NOT NULL DEFAULT false,
    -- The target of foreign keys that require a photo of the record's own author.
    UNIQUE (uploaded_by, id)
);
CREATE INDEX ON photos (created_at) WHERE NOT is_retained;

-- Objects to delete from the store. A row stays until the store confirms the deletion.
CREATE TABLE object_deletions (
    object_prefix text PRIMARY KEY,
    due_at        timestamptz NOT NULL
);
