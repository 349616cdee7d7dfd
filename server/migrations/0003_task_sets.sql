CREATE DOMAIN area AS text CHECK (VALUE IN ('washrooms', 'pantry', 'common_areas', 'soft_services'));

CREATE TABLE task_sets (
    id              uuid PRIMARY KEY,
    organisation_id uuid NOT NULL REFERENCES organisations,
    name            text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    version         integer NOT NULL,
    created_by      uuid NOT NULL REFERENCES users,
    updated_at      timestamptz NOT NULL,
    archived_at     timestamptz
);
CREATE INDEX ON task_sets (organisation_id);

CREATE TABLE task_templates (
    id                   uuid PRIMARY KEY,
    task_set_id          uuid NOT NULL REFERENCES task_sets,
    area                 area NOT NULL,
    title                text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
    instructions         text NOT NULL CHECK (char_length(instructions) <= 500),
    -- When the photo requirement was switched on: the Unix epoch if from the start, null if it is off.
    photo_required_since timestamptz,
    sort_order           integer NOT NULL,
    archived_at          timestamptz
);
CREATE INDEX ON task_templates (task_set_id);

CREATE TABLE assignments (
    id          uuid PRIMARY KEY,
    task_set_id uuid NOT NULL REFERENCES task_sets,
    centre_id   uuid NOT NULL REFERENCES centres,
    -- Null for a whole centre.
    user_id     uuid REFERENCES users,
    weekdays    integer[] NOT NULL CHECK (weekdays <@ '{1,2,3,4,5,6,7}' AND cardinality(weekdays) > 0),
    start_date  date NOT NULL,
    end_date    date CHECK (end_date >= start_date),
    client_id   uuid NOT NULL,
    created_by  uuid NOT NULL REFERENCES users,
    created_at  timestamptz NOT NULL,
    ended_at    timestamptz
);
CREATE INDEX ON assignments (centre_id, user_id) WHERE ended_at IS NULL;
CREATE INDEX ON assignments (task_set_id);

-- A person who is away, or a centre that is closed.
CREATE TABLE absences (
    id           uuid PRIMARY KEY,
    user_id      uuid REFERENCES users,
    centre_id    uuid REFERENCES centres,
    start_date   date NOT NULL,
    end_date     date NOT NULL CHECK (end_date >= start_date),
    created_by   uuid NOT NULL REFERENCES users,
    created_at   timestamptz NOT NULL,
    cancelled_by uuid REFERENCES users,
    cancelled_at timestamptz,
    CHECK ((user_id IS NULL) <> (centre_id IS NULL))
);
CREATE INDEX ON absences (user_id, end_date);
CREATE INDEX ON absences (centre_id, end_date);
