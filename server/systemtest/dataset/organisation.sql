CREATE FUNCTION make_id(kind text, number integer) RETURNS uuid IMMUTABLE
RETURN CAST(md5(kind || CAST(number AS text)) AS uuid);

INSERT INTO organisations VALUES (make_id('organisation', 0), 'Northwind', '{{.OrganisationCode}}', now());

INSERT INTO centres (id, organisation_id, name, timezone, on_track_threshold, active, created_at)
SELECT make_id('centre', number), make_id('organisation', 0), 'Centre ' || number, '{{.Timezone}}', 80, true, now()
FROM generate_series(0, {{.CentreCount}} - 1) number;

CREATE TEMPORARY TABLE people ON COMMIT DROP AS
SELECT 'staff' AS role, number, number / {{.StaffPerCentre}} AS centre_number
FROM generate_series(0, {{.GetStaffCount}} - 1) number
UNION ALL SELECT 'manager', number, number FROM generate_series(0, {{.CentreCount}} - 1) number
UNION ALL SELECT 'admin', 0, NULL;

INSERT INTO users (id, organisation_id, role, display_name, email, password_hash, password_changed_at, active, created_at)
SELECT make_id(role, number), make_id('organisation', 0), role, initcap(role) || ' ' || left(md5(role || number), 8),
    role || number || '@example.com', '{{.PasswordHash}}', now(), true, now()
FROM people;

INSERT INTO centre_members (user_id, centre_id)
SELECT make_id(role, number), make_id('centre', centre_number) FROM people WHERE centre_number IS NOT NULL;

-- Each user has one session, with the user's own id.
INSERT INTO sessions (id, user_id, created_at, last_used_at) SELECT id, id, now(), now() FROM users;

INSERT INTO task_sets (id, organisation_id, name, version, created_by, updated_at)
VALUES (make_id('set', 0), make_id('organisation', 0), 'Housekeeping', 1, make_id('admin', 0), now());

-- One task in ten requires a photo.
INSERT INTO task_templates (id, task_set_id, area, title, instructions, photo_required_since, sort_order)
SELECT make_id('template', number), make_id('set', 0),
    (ARRAY['washrooms', 'pantry', 'common_areas', 'soft_services'])[number % 4 + 1],
    'Clean and restock station ' || number, 'Wipe each surface, refill the supplies and report any damage.',
    CASE WHEN number < {{.TasksPerPerson}} / 10 THEN to_timestamp(0) END, number
FROM generate_series(0, {{.TasksPerPerson}} - 1) number;

INSERT INTO assignments (id, task_set_id, centre_id, weekdays, start_date, client_id, created_by, created_at)
SELECT gen_random_uuid(), make_id('set', 0), id, '{1,2,3,4,5,6,7}', DATE '{{.Today}}' - {{.DayCount}},
    gen_random_uuid(), make_id('admin', 0), now()
FROM centres;
