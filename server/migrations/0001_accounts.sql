CREATE TABLE organisations (
    id         uuid PRIMARY KEY,
    name       text NOT NULL,
    code       text NOT NULL UNIQUE CHECK (code = upper(code)),
    created_at timestamptz NOT NULL
);

CREATE TABLE centres (
    id                 uuid PRIMARY KEY,
    organisation_id    uuid NOT NULL REFERENCES organisations,
    name               text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    timezone           text NOT NULL,
    on_track_threshold integer NOT NULL CHECK (on_track_threshold BETWEEN 0 AND 100),
    active             boolean NOT NULL,
    created_at         timestamptz NOT NULL
);
CREATE UNIQUE INDEX centres_name_key ON centres (organisation_id, lower(name));

CREATE TABLE users (
    id                            uuid PRIMARY KEY,
    organisation_id               uuid NOT NULL REFERENCES organisations,
    role                          text NOT NULL CHECK (role IN ('staff', 'manager', 'admin')),
    display_name                  text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 80),
    email                         text,
    password_hash                 text,
    -- Set while password_hash is a temporary password.
    temporary_password_expires_at timestamptz,
    -- Null until the user first chooses a password.
    password_changed_at           timestamptz,
    active                        boolean NOT NULL,
    created_at                    timestamptz NOT NULL,
    deleted_at                    timestamptz,
    CONSTRAINT users_email_key UNIQUE (organisation_id, email),
    CHECK ((deleted_at IS NULL) = (email IS NOT NULL)),
    CHECK (deleted_at IS NULL OR NOT active)
);

CREATE TABLE centre_members (
    user_id   uuid NOT NULL REFERENCES users,
    centre_id uuid NOT NULL REFERENCES centres,
    PRIMARY KEY (user_id, centre_id)
);
CREATE INDEX ON centre_members (centre_id, user_id);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    -- One more than the generation of the token that was exchanged for this one.
    generation integer NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);

-- A token identifies a device, so it belongs to the session that registered it last.
CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (session_id);

CREATE TABLE password_reset_codes (
    user_id       uuid PRIMARY KEY REFERENCES users,
    code_hash     bytea NOT NULL,
    failure_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- Attempts that count towards a limit, whether or not the login exists.
CREATE TABLE throttled_attempts (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- SHA-256 of the organisation code and email.
    login_hash bytea NOT NULL,
    kind       text NOT NULL CHECK (kind IN ('password', 'reset_request', 'reset_code')),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON throttled_attempts (login_hash, kind);

CREATE TABLE deletion_requests (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users,
    created_at   timestamptz NOT NULL,
    completed_at timestamptz,
    completed_by uuid REFERENCES users
);
CREATE UNIQUE INDEX deletion_requests_open_key ON deletion_requests (user_id) WHERE completed_at IS NULL;

-- The clientId of each write that creates no record of its own.
CREATE TABLE write_receipts (
    user_id   uuid NOT NULL REFERENCES users,
    client_id uuid NOT NULL,
    PRIMARY KEY (user_id, client_id)
);
