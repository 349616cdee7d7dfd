-- Record n is by staff member n modulo the number of staff, so a centre's rows are spread over the table.
CREATE TEMPORARY TABLE records ON COMMIT DROP AS
SELECT number, make_id('staff', number % {{.GetStaffCount}}) AS user_id,
    make_id('centre', number % {{.GetStaffCount}} / {{.StaffPerCentre}}) AS centre_id,
    number / {{.GetStaffCount}} AS round
FROM generate_series(0, {{.GetStaffCount}} * 30 - 1) number;

-- 250 issues a centre. The newest tenth is open.
INSERT INTO issues (id, organisation_id, centre_id, area, title, note, status, raised_by, raised_at,
    resolution_note, resolved_at, version)
SELECT make_id('issue', number), make_id('organisation', 0), centre_id, 'pantry', 'Tap is leaking at station ' || number,
    'Water collects under the sink and the floor is slippery.',
    CASE WHEN round = 0 THEN (ARRAY['raised', 'acknowledged', 'in_progress'])[number % 3 + 1] ELSE 'resolved' END,
    user_id, raised_at, CASE WHEN round > 0 THEN 'Replaced the washer.' END,
    CASE WHEN round > 0 THEN raised_at + random() * interval '48 hours' END, 1
FROM (SELECT *, now() - (round + random()) * interval '72 hours' AS raised_at FROM records WHERE round < 10) issue
ORDER BY raised_at;

INSERT INTO issue_events (id, issue_id, type, to_status, by_user_id, at, note)
SELECT id, id, 'raised', 'raised', raised_by, raised_at, note FROM issues;

INSERT INTO alerts (id, user_id, type, target_type, target_id, centre_id, issue_event_id, created_at, read)
SELECT gen_random_uuid(), member.user_id, CASE users.role WHEN 'manager' THEN 'issue_raised' ELSE 'issue_status_changed' END,
    'issue', issues.id, centre_id, issues.id, raised_at, status = 'resolved'
FROM issues JOIN centre_members member USING (centre_id) JOIN users ON users.id = member.user_id
WHERE users.role = 'manager' OR users.id = raised_by
ORDER BY raised_at;

-- 25 visitors a centre and day. Today's are still on site.
INSERT INTO visitors (id, centre_id, name, company, host, purpose, date, time_in, time_out, logged_by, version)
SELECT make_id('visitor', number), centre_id, 'Visitor ' || number, 'Contoso', 'Anita Rao', 'Meeting',
    DATE '{{.Today}}' - round, now() - round * interval '24 hours',
    CASE WHEN round > 0 THEN now() - round * interval '24 hours' + interval '1 hour' END, user_id, 1
FROM records WHERE round < {{.DayCount}};

-- 125 service requests a centre. The newest fifth is open.
INSERT INTO service_requests (id, centre_id, requester, category, description, status, created_by, created_at,
    changed_at, status_client_id, version)
SELECT make_id('request', number), centre_id, 'Contoso', 'catering', 'Tea for twelve in the board room.',
    CASE WHEN round = 0 THEN 'open' ELSE 'done' END, user_id, now() - (round + random()) * interval '144 hours',
    now(), gen_random_uuid(), 1
FROM records WHERE round < 5;

-- Everyone was away once, before the first day with tasks.
INSERT INTO absences (id, user_id, start_date, end_date, created_by, created_at)
SELECT gen_random_uuid(), user_id, DATE '{{.Today}}' - {{.DayCount}} - 3, DATE '{{.Today}}' - {{.DayCount}} - 1,
    make_id('admin', 0), now()
FROM records WHERE round = 0;
