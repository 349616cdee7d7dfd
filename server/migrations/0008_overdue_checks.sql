-- A row means that the overdue check has run for that centre and date.
CREATE TABLE overdue_checks (
    date       date NOT NULL,
    centre_id  uuid NOT NULL REFERENCES centres,
    checked_at timestamptz NOT NULL,
    PRIMARY KEY (date, centre_id)
);
