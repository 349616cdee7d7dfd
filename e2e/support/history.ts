import { Client } from 'pg';

import { databaseUrl } from './environment';
import type { Team } from './Team';

// The API creates no tasks for past dates. These statements copy today's, with a share of them
// done that varies by date and task.
const statements = [
  `INSERT INTO centre_days (centre_id, date, timezone, starts_at, ends_at)
   SELECT centre_id, date - age, timezone, starts_at - age * interval '24 h', ends_at - age * interval '24 h'
   FROM centre_days, generate_series(1, $3) age
   WHERE centre_id = ANY($1) AND date = $2`,

  `INSERT INTO daily_tasks (user_id, centre_id, template_id, date, area, title, instructions, sort_order,
     completed_at, received_at)
   SELECT user_id, centre_id, template_id, date - age, area, title, instructions, sort_order, done_at, done_at
   FROM daily_tasks, generate_series(1, $3) age,
     LATERAL (SELECT CASE WHEN sort_order < 7 + (age * age) % 5 THEN now() - age * interval '24 h' END) done (done_at)
   WHERE centre_id = ANY($1) AND date = $2`,

  `INSERT INTO daily_progress (centre_id, date, user_id, done_count, total_count)
   SELECT centre_id, date, user_id, count(completed_at), count(*) FROM daily_tasks
   WHERE centre_id = ANY($1) AND date < $2 AND date >= CAST($2 AS date) - CAST($3 AS integer)
   GROUP BY centre_id, date, user_id`,
];

/** Gives the organisation `dayCount` earlier days with the same checklists as today. */
export async function insertHistory(team: Team, dayCount: number): Promise<void> {
  const { centres } = await team.admin.get('/dashboard');
  const values = [centres.map(({ id }) => id), team.centre.today, dayCount];
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement, values);
  } finally {
    await client.end();
  }
}
