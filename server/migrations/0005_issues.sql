CREATE DOMAIN issue_status AS text CHECK (VALUE IN ('raised', 'acknowledged', 'in_progress', 'resolved'));

CREATE TABLE issues (
    id              uuid PRIMARY KEY,
    organisation_id uuid NOT NULL REFERENCES organisations,
    centre_id       uuid NOT NULL REFERENCES centres,
    area            area NOT NULL,
    title           text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
    note            text NOT NULL CHECK (char_length(note) <= 500),
    photo_key       uuid,
    status          issue_status NOT NULL,
    raised_by       uuid NOT NULL REFERENCES users,
    raised_at       timestamptz NOT NULL,
    assignee_id     uuid REFERENCES users,
    resolution_note text,
    resolved_at     timestamptz,
    version         integer NOT NULL,
    FOREIGN KEY (raised_by, photo_key) REFERENCES photos (uploaded_by, id),
    CHECK ((status = 'resolved') = (resolved_at IS NOT NULL AND resolution_note IS NOT NULL))
);
CREATE INDEX ON issues (centre_id, status, raised_at DESC, id DESC);
CREATE INDEX ON issues (raised_by);
CREATE INDEX ON issues (photo_key) WHERE photo_key IS NOT NULL;
CREATE INDEX ON issues (assignee_id) WHERE assignee_id IS NOT NULL;

CREATE TABLE issue_events (
    id          uuid PRIMARY KEY,
    -- Orders the events of one issue that have the same timestamp.
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    issue_id    uuid NOT NULL REFERENCES issues,
    type        text NOT NULL CHECK (type IN ('raised', 'status_changed', 'assigned', 'update')),
    from_status issue_status,
    to_status   issue_status NOT NULL,
    by_user_id  uuid NOT NULL REFERENCES users,
    at          timestamptz NOT NULL,
    note        text NOT NULL CHECK (char_length(note) <= 500),
    photo_key   uuid,
    assignee_id uuid REFERENCES users,
    FOREIGN KEY (by_user_id, photo_key) REFERENCES photos (uploaded_by, id)
);
CREATE INDEX ON issue_events (issue_id);
CREATE INDEX ON issue_events (photo_key) WHERE photo_key IS NOT NULL;
