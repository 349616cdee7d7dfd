-- When a person last left a centre. Work that their phone queued before then is still accepted there.
CREATE TABLE former_centre_members (
    user_id   uuid NOT NULL REFERENCES users,
    centre_id uuid NOT NULL REFERENCES centres,
    left_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, centre_id)
);
