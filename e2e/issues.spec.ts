import { getDemoPhotoPath } from './support/Account';
import { raiseIssue, setIssueStatus } from './support/issues';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

const title = 'Leak under the left basin';

const getIssueCard = (phone: Phone, status = '') =>
  phone.getButton(new RegExp(`^${title}, ${status}`));

async function openIssue(phone: Phone) {
  await phone.openTab('issues');
  await getIssueCard(phone).click();
}

async function openRaiseIssue(phone: Phone) {
  await phone.openTab('issues');
  await phone.getButton('Raise issue').click();
}

async function attachPhoto(phone: Phone, buttonName = 'Take photo') {
  await phone.choosePhoto(() => phone.getButton(buttonName).click(), getDemoPhotoPath('leak'));
  await expect(phone.getButton('Remove photo')).toBeVisible();
}

test('acceptance check 5: Raise issue', async ({ team, openPhone }) => {
  const [staff, manager] = await Promise.all([openPhone(team.staff), openPhone(team.manager)]);
  await manager.openTab('issues');
  await expect(manager.getText('No issues reported.')).toBeVisible();
  await openRaiseIssue(staff);

  await staff.getButton('Submit issue').click();
  await expect(staff.getText('Add a title for the issue.')).toBeVisible();

  await staff.getField('Title').fill(title);
  await attachPhoto(staff);
  await staff.getButton('Submit issue').click();

  await expect(getIssueCard(staff, 'Raised')).toBeVisible();
  await expect(getIssueCard(manager, 'Raised')).toBeVisible();
  await expect(getIssueCard(manager).locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('acceptance check 6: Resolution note', async ({ team, openPhone }) => {
  const issue = await setIssueStatus(team, await raiseIssue(team), 'acknowledged', 'in_progress');
  await team.staff.post('/alerts/read');
  const [staff, manager] = await Promise.all([openPhone(team.staff), openPhone(team.manager)]);
  await openIssue(manager);

  await manager.getButton('Resolve').click();
  await manager.getButton('Mark as resolved').click();
  await expect(manager.getText('Add a note about what was done.')).toBeVisible();
  expect((await team.manager.get(`/issues/${issue.id}`)).status).toBe('in_progress');

  await manager.getField('What was done?').fill('Replaced the washer.');
  await attachPhoto(manager, 'Add a photo of the fix');
  await manager.getButton('Mark as resolved').click();
  await expect(manager.getButton('Reopen')).toBeVisible();

  await staff.getButton(/^Alerts.*1/).click();
  await staff.getButton(/resolved.*Replaced the washer/i).click();
  await expect(staff.page.getByTestId('resolution')).toContainText('Replaced the washer.');
  await expect(staff.page.getByRole('listitem').last().locator('img').first()).toBeVisible();
});

test('acceptance check 11: Staff permissions', async ({ team, openPhone }) => {
  const issue = await raiseIssue(team);
  const [staff, manager] = await Promise.all([openPhone(team.staff), openPhone(team.manager)]);
  await Promise.all([openIssue(staff), openIssue(manager)]);

  await manager.getButton('Acknowledge').click();

  await expect(staff.page.getByRole('listitem').last()).toContainText('Acknowledged');
  await expect(manager.getButton('Start')).toBeVisible();
  await expect(
    staff.getButton(/^(Acknowledge|Start|Resolve|Reopen|Assign|More actions)$/),
  ).toHaveCount(0);
  await expect(
    team.staff.post(`/issues/${issue.id}/transitions`, {
      fromStatus: 'acknowledged',
      toStatus: 'in_progress',
    }),
  ).rejects.toThrow('403');
});

test('an issue raised offline survives a restart and syncs once', async ({ team, openPhone }) => {
  const staff = await openPhone(team.staff);
  await openRaiseIssue(staff);
  staff.goOffline();
  await staff.page.getByLabel('Area').selectOption('pantry');
  await staff.getField('Title').fill(title);
  await attachPhoto(staff);
  await staff.getButton('Submit issue').click();
  await expect(getIssueCard(staff)).toContainText('Pending sync');

  await staff.waitUntilStored('issue_create');
  await staff.page.reload();
  await staff.openTab('issues');
  await expect(getIssueCard(staff)).toContainText('Pending sync');
  await staff.goOnline();

  await expect(getIssueCard(staff)).toContainText(/Just now|min ago/);
  await expect
    .poll(async () => (await team.manager.get('/issues')).items)
    .toEqual([expect.objectContaining({ title, area: 'pantry', photoKey: expect.any(String) })]);
});

test('an assignee sees the issue and reports back to the manager', async ({ team, openPhone }) => {
  await raiseIssue(team, {}, team.manager);
  const [staff, manager] = await Promise.all([openPhone(team.staff), openPhone(team.manager)]);
  await staff.openTab('issues');
  await openIssue(manager);

  await manager.getButton('Assign').click();
  await manager.page.getByRole('radio', { name: /Asha Nair/ }).click();
  await expect(getIssueCard(staff)).toContainText('Assigned to you');
  await getIssueCard(staff).click();
  await staff.getButton('Add update').click();
  await staff.getField('What is new?').fill('Tightened the joint.');
  await staff.getButton('Post update').click();

  await expect(manager.page.getByRole('listitem').last()).toContainText('Tightened the joint.');
});

test('an update from a former assignee stays visible until it is discarded', async ({
  team,
  openPhone,
}) => {
  const issue = await raiseIssue(team, {}, team.manager);
  const assigneeRoute = `/issues/${issue.id}/assignee`;
  await team.manager.put(assigneeRoute, { assigneeId: team.staff.user.id });
  const staff = await openPhone(team.staff);
  await openIssue(staff);
  await staff.getButton('Add update').click();
  await staff.getField('What is new?').fill('Tightened the joint.');
  await team.manager.put(assigneeRoute, { assigneeId: null });
  await staff.getButton('Post update').click();
  await expect(staff.page.getByRole('listitem').last()).toContainText(
    /Not sent.*Tightened the joint/,
  );

  await staff.getButton('Discard').click();
  await staff.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(staff.getText('Tightened the joint.')).toHaveCount(0);
  await staff.getButton('Back').click();
  await expect(staff.getText('No issues reported.')).toBeVisible();
});

test('the board pages to its last issue and mounts only the rows near the viewport', async ({
  team,
  openPhone,
}) => {
  await raiseIssue(team, { raisedAt: new Date(Date.now() - 3_600_000).toISOString() });
  await Promise.all(
    Array.from({ length: 110 }, (_, index) => raiseIssue(team, { title: `Loose handle ${index}` })),
  );
  const manager = await openPhone(team.manager);
  await manager.openTab('issues');
  const handleCards = manager.getButton(/^Loose handle/);
  await handleCards.first().hover();

  await expect(async () => {
    await manager.page.mouse.wheel(0, 4000);
    await expect(getIssueCard(manager)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });

  expect(await handleCards.count()).toBeLessThan(40);
});
