CREATE TABLE visitors (
    id        uuid PRIMARY KEY,
    centre_id uuid NOT NULL REFERENCES centres,
    name      text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    company   text NOT NULL CHECK (char_length(company) <= 80),
    host      text NOT NULL CHECK (char_length(host) <= 80),
    purpose   text NOT NULL CHECK (char_length(purpose) <= 80),
    -- The centre date of time_in.
    date      date NOT NULL,
    time_in   timestamptz NOT NULL,
    time_out  timestamptz CHECK (time_out >= time_in),
    logged_by uuid NOT NULL REFERENCES users,
    version   integer NOT NULL
);
CREATE INDEX ON visitors (centre_id, date);
CREATE INDEX ON visitors (centre_id) WHERE time_out IS NULL;

CREATE TABLE service_requests (
    id               uuid PRIMARY KEY,
    centre_id        uuid NOT NULL REFERENCES centres,
    requester        text NOT NULL CHECK (char_length(requester) BETWEEN 1 AND 80),
    category         text NOT NULL CHECK (category IN ('catering', 'cleaning', 'setup', 'other')),
    description      text NOT NULL CHECK (char_length(description) BETWEEN 1 AND 500),
    status           text NOT NULL CHECK (status IN ('open', 'done')),
    created_by       uuid NOT NULL REFERENCES users,
    created_at       timestamptz NOT NULL,
    -- The action time and clientId of the current status, for last-write-wins.
    changed_at       timestamptz NOT NULL,
    status_client_id uuid NOT NULL,
    version          integer NOT NULL
);
CREATE INDEX ON service_requests (centre_id, status DESC, created_at DESC, id DESC);
