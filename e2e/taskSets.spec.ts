import type { Locator } from '@playwright/test';

import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function openEditor(phone: Phone) {
  await phone.openTab('taskSets');
  await phone.getButton(/^Morning housekeeping, \d+ tasks/).click();
  await expect(phone.getField('Name')).toHaveValue('Morning housekeeping');
}

async function getBounds(locator: Locator) {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator.toString()} is not visible`);
  return bounds;
}

const listTitles = (tasks: { title: string }[]) => tasks.map(({ title }) => title);

test('a new task set reaches an open checklist when it is assigned', async ({
  team,
  openPhone,
}) => {
  const staffPhone = await openPhone(team.staff);
  await expect(staffPhone.getText('No checklist assigned')).toBeVisible();
  const phone = await openPhone(team.manager);

  await phone.openTab('taskSets');
  await phone.getButton('New task set').click();
  await phone.getField('Name').fill('Lobby round');
  await phone.getButton('Add task to Pantry').click();
  await phone.getField('Title').fill('Descale the kettle');
  await phone.getButton('Add and start another').click();
  await expect(phone.getField('Title')).toHaveValue('');
  await phone.getField('Title').fill('Restock sugar');
  await phone.getButton('Add task').click();
  await phone.getButton('Create task set').click();
  await phone.getButton('Assign').click();
  await phone.page.getByRole('checkbox', { name: 'Asha Nair' }).click();
  await phone.getButton('Assign to 1 person').click();

  await expect(phone.getButton('End for Asha Nair')).toBeVisible();
  await expect(staffPhone.getText('Descale the kettle')).toBeVisible();
  await expect(staffPhone.getText('Restock sugar')).toBeVisible();
});

test('ending an assignment empties the checklist', async ({ team, openPhone }) => {
  await team.assignChecklist();
  const phone = await openPhone(team.manager);

  await phone.openTab('taskSets');
  await phone.getButton(/^Assignments of/).click();
  await phone.getButton('End for Everyone at Harbour Point').click();
  await phone.getButton('End assignment').click();

  await expect(phone.getText('Not assigned yet')).toBeVisible();
  expect(await team.staff.listTodayTasks()).toEqual([]);
});

test('dragging a task reorders the checklist', async ({ team, openPhone }) => {
  await team.assignChecklist();
  const phone = await openPhone(team.manager);
  await openEditor(phone);
  const { page } = phone;
  const getTop = async (title: RegExp) => (await getBounds(phone.getButton(title))).y;

  await page.getByTestId('drag-handle').first().hover();
  const handle = await getBounds(page.getByTestId('drag-handle').first());
  const [x, y] = [handle.x + handle.width / 2, handle.y + handle.height / 2];
  const getWidth = async (title: RegExp) => (await getBounds(phone.getButton(title))).width;
  // The grid ignores a press until it has measured its rows. The drag starts when the row has grown.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(() => getWidth(/^Clean basins/), { timeout: 3000 })
      .toBeGreaterThan(await getWidth(/^Refill soap/));
  }).toPass({ timeout: 30_000 });
  await page.mouse.move(x, y + handle.height * 1.2, { steps: 10 });
  await expect.poll(async () => (await getTop(/^Refill soap/)) < y).toBe(true);
  await page.mouse.up();
  await phone.getButton('Save changes').click();

  await expect
    .poll(async () => listTitles(await team.staff.listTodayTasks()).slice(0, 2))
    .toEqual(['Refill soap and paper', 'Clean basins and mirrors']);
});

test('a version conflict keeps the draft and combines both edits', async ({ team, openPhone }) => {
  const { id, name, version, templates } = await team.createTaskSet();
  const phone = await openPhone(team.manager);
  await openEditor(phone);
  await phone.getField('Name').fill('Opening round');
  await team.admin.put(`/task-sets/${id}`, {
    name,
    version,
    templates: [...templates, { area: 'pantry', title: 'Restock sugar', photoRequired: false }],
  });

  await phone.getButton('Save changes').click();
  await phone.getButton('Combine changes').click();
  await expect(phone.getButton('Restock sugar')).toBeVisible();
  await phone.getButton('Save changes').click();

  await expect(phone.getButton(/^Opening round, 11 tasks/)).toBeVisible();
});

test('marking a person away removes their tasks until it is undone', async ({
  team,
  openPhone,
}) => {
  await team.assignChecklist();
  const staffPhone = await openPhone(team.staff);
  const phone = await openPhone(team.manager);

  await phone.openTab('team');
  await phone.getButton(/^Asha Nair/).click();
  await phone.getButton(phone.t('progress:employee.markAway')).click();
  await phone.getButton('Mark away').click();
  await phone.getButton('Mark away for 1 day').click();

  await expect(phone.getText('Marked by Meera Shah')).toBeVisible();
  await expect(staffPhone.getText("You're marked as away today")).toBeVisible();

  await phone.getButton('Undo Today').click();
  await phone.getButton('Undo dates').click();

  await expect(staffPhone.getText('Refill soap and paper')).toBeVisible();
});
