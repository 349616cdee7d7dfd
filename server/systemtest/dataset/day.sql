{{- $date := printf "(DATE '%s' - (%d))" .Today .DayAge -}}
{{- $startsAt := printf "(CAST(%s AS timestamp) AT TIME ZONE '%s')" $date .Timezone -}}

INSERT INTO centre_days (centre_id, date, timezone, starts_at, ends_at, generated)
SELECT id, {{$date}}, timezone, {{$startsAt}}, {{$startsAt}} + interval '24 hours', {{.DayAge}} >= 0 FROM centres;

-- 85% of a past day's tasks are done, and of today's first tasks.
CREATE TEMPORARY TABLE slots ON COMMIT DROP AS
SELECT *,
    CASE WHEN completed_at IS NOT NULL THEN gen_random_uuid() END AS client_id,
    CASE WHEN completed_at IS NOT NULL AND photo_required_since IS NOT NULL THEN gen_random_uuid() END AS photo_key
FROM (
    SELECT make_id('task', ({{.DayAge}} * {{.GetStaffCount}} + number) * {{.TasksPerPerson}} + sort_order) AS id,
        user_id, centre_id, template.id AS template_id, area, title, instructions, photo_required_since, sort_order,
        CASE WHEN random() < 0.85 AND ({{.DayAge}} > 0 OR {{.DayAge}} = 0 AND sort_order < {{.FirstPendingTemplate}})
            THEN {{$startsAt}} + interval '6 hours' + sort_order * interval '15 minutes' END AS completed_at
    FROM (
        SELECT number, make_id('staff', number) AS user_id, make_id('centre', number / {{.StaffPerCentre}}) AS centre_id
        FROM generate_series(0, {{.GetStaffCount}} - 1) number OFFSET 0
    ) person, task_templates template
    ORDER BY number, sort_order
) slot;

INSERT INTO photos (id, organisation_id, uploaded_by, source, object_prefix, created_at)
SELECT photo_key, make_id('organisation', 0), user_id, 'camera', photo_key, completed_at
FROM slots WHERE photo_key IS NOT NULL;

INSERT INTO daily_tasks (id, user_id, centre_id, template_id, date, area, title, instructions, photo_required_since,
    sort_order, completed_at, received_at, status_changed_at, status_client_id, photo_key)
SELECT id, user_id, centre_id, template_id, {{$date}}, area, title, instructions, photo_required_since,
    sort_order, completed_at, completed_at, completed_at, client_id, photo_key
FROM slots;

INSERT INTO task_events (user_id, client_id, task_id, type, acted_at, received_at, photo_key)
SELECT user_id, client_id, id, 'complete', completed_at, completed_at, photo_key FROM slots WHERE completed_at IS NOT NULL;

INSERT INTO daily_progress (centre_id, date, user_id, done_count, total_count)
SELECT centre_id, {{$date}}, user_id, count(completed_at), count(*) FROM slots GROUP BY centre_id, user_id ORDER BY centre_id;
