CREATE TABLE alerts (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users,
    type           text NOT NULL CHECK (type IN (
        'issue_assigned', 'taskset_changed', 'checklist_overdue', 'issue_resolved', 'issue_raised',
        'issue_status_changed', 'issue_updated', 'service_request_created', 'deletion_requested'
    )),
    target_type    text NOT NULL CHECK (target_type IN (
        'issue', 'task_set', 'checklist', 'service_request', 'deletion_request'
    )),
    target_id      uuid NOT NULL,
    -- The centre whose time zone the alert is shown in.
    centre_id      uuid REFERENCES centres,
    issue_event_id uuid REFERENCES issue_events,
    -- date, done_count and total_count describe an overdue checklist.
    date           date,
    done_count     integer,
    total_count    integer,
    created_at     timestamptz NOT NULL,
    read           boolean NOT NULL
);
CREATE INDEX ON alerts (user_id, created_at DESC, id DESC);
CREATE INDEX ON alerts (user_id) WHERE NOT read;
CREATE UNIQUE INDEX alerts_overdue_key ON alerts (user_id, date) WHERE type = 'checklist_overdue';
