CREATE TABLE photos (
    id              uuid PRIMARY KEY,
    organisation_id uuid NOT NULL REFERENCES organisations,
    uploaded_by     uuid NOT NULL REFERENCES users,
    source          text NOT NULL CHECK (source IN ('camera', 'library')),
    created_at      timestamptz NOT NULL,
    deleted_at      timestamptz,
    -- The target of foreign keys that require a photo of the record's own author.
    UNIQUE (uploaded_by, id)
);
