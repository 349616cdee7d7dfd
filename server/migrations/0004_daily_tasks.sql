CREATE TABLE centre_days (
    centre_id  uuid NOT NULL REFERENCES centres,
    date       date NOT NULL,
    timezone   text NOT NULL,
    starts_at  timestamptz NOT NULL,
    ends_at    timestamptz NOT NULL CHECK (ends_at >= starts_at),
    -- The tasks of all of the centre's staff exist for this date.
    generated  boolean NOT NULL DEFAULT false,
    -- This date's daily_template_counts rows are current.
    summarised boolean NOT NULL DEFAULT false,
    PRIMARY KEY (centre_id, date)
);
CREATE INDEX ON centre_days (centre_id, ends_at);
CREATE INDEX ON centre_days (ends_at) WHERE NOT summarised;

CREATE TABLE daily_tasks (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id              uuid NOT NULL REFERENCES users,
    centre_id            uuid NOT NULL,
    template_id          uuid NOT NULL REFERENCES task_templates,
    date                 date NOT NULL,
    area                 area NOT NULL,
    title                text NOT NULL,
    instructions         text NOT NULL,
    photo_required_since timestamptz,
    sort_order           integer NOT NULL,
    -- The task is done if and only if completed_at is set.
    completed_at         timestamptz,
    received_at          timestamptz,
    status_changed_at    timestamptz,
    status_client_id     uuid,
    photo_key            uuid,
    photo_attached_at    timestamptz,
    photo_client_id      uuid,
    -- The date is covered by an absence. The task counts only if it is done.
    excused              boolean NOT NULL DEFAULT false,
    -- The task is no longer assigned.
    removed_at           timestamptz,
    -- The centre that the task was at before its owner moved.
    previous_centre_id   uuid REFERENCES centres,
    version              integer NOT NULL DEFAULT 1,
    UNIQUE (user_id, date, template_id),
    FOREIGN KEY (centre_id, date) REFERENCES centre_days,
    FOREIGN KEY (user_id, photo_key) REFERENCES photos (uploaded_by, id),
    CONSTRAINT daily_tasks_photo_required CHECK (
        completed_at IS NULL OR photo_key IS NOT NULL
        OR photo_required_since IS NULL OR completed_at < photo_required_since
    ),
    CHECK (completed_at IS NULL OR removed_at IS NULL)
);
CREATE INDEX ON daily_tasks (centre_id, date);
CREATE INDEX ON daily_tasks (photo_key) WHERE photo_key IS NOT NULL;

CREATE TABLE task_events (
    user_id     uuid NOT NULL REFERENCES users,
    client_id   uuid NOT NULL,
    task_id     uuid NOT NULL REFERENCES daily_tasks,
    type        text NOT NULL CHECK (type IN ('complete', 'undo', 'photo')),
    acted_at    timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    photo_key   uuid,
    PRIMARY KEY (user_id, client_id),
    FOREIGN KEY (user_id, photo_key) REFERENCES photos (uploaded_by, id)
);
CREATE INDEX ON task_events (photo_key) WHERE photo_key IS NOT NULL;

-- Counts of the daily_tasks rows that are done, or pending and neither excused nor removed.
-- A row exists only while total_count is positive. Future dates have rows too.
CREATE TABLE daily_progress (
    centre_id   uuid NOT NULL,
    date        date NOT NULL,
    user_id     uuid NOT NULL REFERENCES users,
    done_count  integer NOT NULL,
    total_count integer NOT NULL,
    PRIMARY KEY (centre_id, date, user_id),
    FOREIGN KEY (centre_id, date) REFERENCES centre_days,
    CHECK (done_count BETWEEN 0 AND total_count)
);
CREATE INDEX ON daily_progress (user_id, date);

-- Counts of an ended day's daily_tasks rows that are neither excused nor removed.
-- They are valid only while the day is summarised.
CREATE TABLE daily_template_counts (
    centre_id    uuid NOT NULL,
    date         date NOT NULL,
    template_id  uuid NOT NULL REFERENCES task_templates,
    missed_count integer NOT NULL,
    total_count  integer NOT NULL,
    PRIMARY KEY (centre_id, date, template_id),
    FOREIGN KEY (centre_id, date) REFERENCES centre_days
);
