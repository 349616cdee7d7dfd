import { getChecklistRing, getTaskCheckbox } from './support/checklist';
import { housekeepingTemplates } from './support/Team';
import { expect, test } from './support/test';

test('acceptance check 1: Staff checklist by area', async ({ team, openPhone }) => {
  await team.assignChecklist();
  const phone = await openPhone(team.staff);
  await phone.page.setViewportSize({ width: 390, height: 1400 });

  await expect(getChecklistRing(phone)).toHaveText('0%');
  await expect(phone.page.getByRole('checkbox', { checked: false })).toHaveCount(10);
  const titles = housekeepingTemplates.map(({ title }) => title);
  const expectedOrder = [
    ...['Washrooms', ...titles.slice(0, 3)],
    ...['Pantry', ...titles.slice(3, 5)],
    ...['Common areas', ...titles.slice(5, 8)],
    ...['Soft services', ...titles.slice(8)],
  ];
  const tops = await Promise.all(
    expectedOrder.map(async (text) => (await phone.getText(text).boundingBox()).y),
  );
  expect(tops).toEqual(tops.toSorted((first, second) => first - second));
});

test('acceptance check 2: Live completion', async ({ team, openPhone }) => {
  await team.assignChecklist();
  const phone = await openPhone(team.staff);

  for (const title of ['Refill soap', 'Clean the coffee machine', 'Restock tea']) {
    await getTaskCheckbox(phone, title).click();
  }

  await expect(getChecklistRing(phone)).toHaveText('30%');
  await expect
    .poll(async () => (await team.staff.listTodayTasks()).filter((task) => task.completedAt))
    .toHaveLength(3);
});

test('two offline ticks survive a reload and are stored once', async ({
  team,
  openPhone,
  queryDatabase,
}) => {
  await team.assignChecklist();
  const phone = await openPhone(team.staff);
  await phone.waitUntilStored('Restock tea');
  phone.goOffline();
  await getTaskCheckbox(phone, 'Refill soap').click();
  await getTaskCheckbox(phone, 'Restock tea').click();
  await expect(phone.getText('Pending sync')).toHaveCount(2);

  await phone.page.reload();
  await expect(getChecklistRing(phone)).toHaveText('20%');
  await expect(phone.getText('Offline. 2 changes saved.')).toBeVisible();
  await phone.goOnline();

  await expect(phone.getText(/^Done \d\d:\d\d$/)).toHaveCount(2);
  const rows = await queryDatabase(
    `SELECT e.type, t.title FROM task_events e JOIN daily_tasks t ON t.id = e.task_id
     WHERE e.user_id = $1 AND t.completed_at IS NOT NULL ORDER BY t.title`,
    [team.staff.user.id],
  );
  expect(rows).toEqual([
    { type: 'complete', title: 'Refill soap and paper' },
    { type: 'complete', title: 'Restock tea and cups' },
  ]);
});

test('a long press undoes a tick', async ({ team, openPhone }) => {
  await team.assignChecklist();
  await team.staff.completeTasks(2);
  const phone = await openPhone(team.staff);
  const checkbox = getTaskCheckbox(phone, 'Refill soap');

  await checkbox.hover();
  await phone.page.mouse.down();
  await expect(checkbox).not.toBeChecked();
  await phone.page.mouse.up();

  await expect.poll(async () => (await team.staff.listTodayTasks())[1].status).toBe('pending');
  await expect(getChecklistRing(phone)).toHaveText('10%');
});

for (const width of [320, 390]) {
  test(`no row moves when a tick brings the offline notice at ${width} dp`, async ({
    team,
    openPhone,
  }) => {
    await team.assignChecklist(undefined, [
      {
        area: 'common_areas',
        title: 'Wipe every desk, door handle and lift button',
        photoRequired: false,
      },
      { area: 'soft_services', title: 'Water the plants', photoRequired: false },
    ]);
    const phone = await openPhone(team.staff);
    await phone.page.setViewportSize({ width, height: 844 });
    const nextCheckbox = getTaskCheckbox(phone, 'Water the plants');
    await nextCheckbox.click({ trial: true });
    const initialBox = await nextCheckbox.boundingBox();
    phone.goOffline();

    await getTaskCheckbox(phone, 'Wipe every desk').click();

    await expect(phone.getText('Offline. 1 change saved.')).toBeVisible();
    await expect(phone.getText('Pending sync')).toBeVisible();
    expect(await nextCheckbox.boundingBox()).toEqual(initialBox);
  });
}

test('an 80-character title wraps at 320 dp and 200% text', async ({ team, openPhone }) => {
  const title = 'Disinfect the taps, basins, dispensers and door handles on the second floor east';
  await team.assignChecklist(undefined, [{ area: 'washrooms', title, photoRequired: true }]);
  const phone = await openPhone(team.staff);
  await phone.page.setViewportSize({ width: 320, height: 568 });
  const titleText = phone.getText(title);

  // A browser has no font scale setting.
  await titleText.evaluate(({ style }) =>
    Object.assign(style, { fontSize: '32px', lineHeight: '48px' }),
  );

  expect(title).toHaveLength(80);
  const titleBox = await titleText.boundingBox();
  const checkboxBox = await getTaskCheckbox(phone, title).boundingBox();
  const cameraBox = await phone.getButton(/^Take the required photo/).boundingBox();
  expect(checkboxBox).toMatchObject({ width: 48, height: 48 });
  expect(cameraBox).toMatchObject({ width: 48, height: 48 });
  expect(checkboxBox.x + checkboxBox.width).toBeLessThanOrEqual(titleBox.x);
  expect(titleBox.x + titleBox.width).toBeLessThanOrEqual(cameraBox.x);
  expect(cameraBox.x + cameraBox.width).toBeLessThanOrEqual(320);
  const overflowWidth = await titleText.evaluate((text) => text.scrollWidth - text.clientWidth);
  expect(overflowWidth).toBe(0);
});
