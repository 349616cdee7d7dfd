import { readFile } from 'node:fs/promises';

import { insertHistory } from './support/history';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function openReports(phone: Phone) {
  await phone.openTab('more');
  await phone.getButton(/^Reports/).click();
}

test.beforeEach(async ({ team }) => {
  await team.assignChecklist();
  await team.staff.completeTasks(4);
  await insertHistory(team, 29);
});

test("a week's export equals the dashboard's totals", async ({ team, openPhone }) => {
  const phone = await openPhone(team.manager);
  await openReports(phone);
  await phone.getButton('Export as CSV').click();

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.getButton('Tasks').click(),
  ]);

  // No seeded text contains a comma or a line break.
  const text = await readFile(await download.path(), 'utf8');
  const [headers, ...rows] = text
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  const dates = new Set(rows.map(([date]) => date));
  expect(dates.size).toBe(7);
  for (const date of dates) {
    const dateRows = rows.filter((row) => row[0] === date);
    const doneRows = dateRows.filter((row) => row[headers.indexOf('Status')] === 'Done');
    expect(await team.manager.get(`/dashboard?date=${date}`)).toMatchObject({
      doneCount: doneRows.length,
      totalCount: dateRows.length,
    });
  }
});

test('a day of an earlier week opens Team for that date', async ({ team, openPhone }) => {
  const phone = await openPhone(team.manager);
  await openReports(phone);
  await phone.getButton('Dates, Last 7 days').click();
  await phone.page.getByRole('radio', { name: 'Last 30 days' }).click();

  await phone.getButton('Chart of the whole period').click({ position: { x: 4, y: 30 } });
  await expect(phone.getButton('Previous week')).toBeDisabled();
  await phone.getButton(/, 80%$/).click();

  await expect(phone.getText(/^1 person had tasks on/)).toBeVisible();
  await expect(phone.getButton(/^Asha Nair, 80%/)).toBeVisible();

  await phone.getButton('Back').click();
  await expect(phone.getButton('Dates, Last 30 days')).toBeVisible();
});
