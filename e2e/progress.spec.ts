import { apiUrl } from './support/environment';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

const getRing = ({ page }: Phone) => page.getByRole('progressbar', { name: 'Overall completion' });

async function openEmployee(phone: Phone, name: string) {
  await phone.openTab('team');
  await phone.getButton(new RegExp(`^${name},`)).click();
}

test('acceptance check 4: Offline completion', async ({ team, openPhone, queryDatabase }) => {
  const titles = ['Refill soap and paper', 'Clean the coffee machine'];
  await team.assignChecklist();
  const [staffPhone, managerPhone] = [await openPhone(team.staff), await openPhone(team.manager)];
  await openEmployee(managerPhone, 'Asha Nair');
  await expect(staffPhone.getText(titles[0])).toBeVisible();

  staffPhone.goOffline();
  for (const name of titles) await staffPhone.page.getByRole('checkbox', { name }).click();
  await expect(staffPhone.getText(/Pending sync/)).toHaveCount(2);
  await expect(managerPhone.getText('Pending 10')).toBeVisible();
  await staffPhone.goOnline();

  await expect(managerPhone.getText('Done 2')).toBeVisible({ timeout: 30_000 });
  for (const title of titles) {
    await expect(managerPhone.getButton(new RegExp(`^${title}, Done`))).toHaveCount(1);
  }
  const userIds = [team.staff.user.id];
  expect(await queryDatabase('SELECT FROM task_events WHERE user_id = $1', userIds)).toHaveLength(
    2,
  );
});

test('acceptance check 7: Centre filter', async ({ team, openPhone }) => {
  const millYard = await team.addCentre('Mill Yard');
  const millYardStaff = await team.addUser('staff', 'Imran Khan', [millYard]);
  await team.assignChecklist([team.centre, millYard]);
  await Promise.all([team.staff.completeTasks(9), millYardStaff.completeTasks(4)]);

  const phone = await openPhone(team.manager);
  await expect(phone.getText(/1 of 2\s*on track$/)).toBeVisible();

  await phone.getButton('Centre, All centres').click();
  await phone.page.getByRole('radio', { name: 'Mill Yard' }).click();
  await expect(getRing(phone)).toHaveText('40%');
});

test('acceptance check 8: Employee detail', async ({ team, openPhone }) => {
  await team.assignChecklist();
  await team.staff.completeTasks(7);
  const phone = await openPhone(team.manager);
  await phone.openTab('team');

  await phone.getButton('Asha Nair, 70%, Harbour Point, 7 done, 3 pending').click();

  await expect(phone.getText('Pending 3')).toBeVisible();
  await expect(phone.getText('Done 7')).toBeVisible();
  await expect(phone.getButton(/, (Common areas|Soft services)/)).toHaveCount(3);
  await expect(phone.getButton(/, Done \d\d:\d\d/)).toHaveCount(7);
});

test("a tick moves the manager's ring without a reload", async ({ team, openPhone }) => {
  await team.assignChecklist();
  const [staffPhone, managerPhone] = [await openPhone(team.staff), await openPhone(team.manager)];
  await expect(managerPhone.getText(/^Live$/)).toBeVisible();
  await expect(getRing(managerPhone)).toHaveText('0%');

  await staffPhone.page.getByRole('checkbox', { name: 'Refill soap and paper' }).click();

  await expect(getRing(managerPhone)).toHaveText('10%');
});

test('a chart of 200 centres renders only the rows near the screen', async ({
  team,
  openPhone,
}) => {
  await team.assignChecklist();
  const phone = await openPhone();
  await phone.page.route(`${apiUrl}/dashboard`, async (route) => {
    const response = await route.fetch();
    const dashboard = await response.json();
    const centres = Array.from({ length: 200 }, (_, index) => ({
      ...dashboard.centres[0],
      id: `centre-${index}`,
      name: `Site ${index}`,
    }));
    await route.fulfill({ response, json: { ...dashboard, centres } });
  });

  await phone.signIn(team.manager.credentials);

  await expect(phone.getButton(/^Site 0,/)).toBeVisible();
  expect(await phone.getButton(/^Site /).count()).toBeLessThan(50);
});

test('searching Team keeps the field focused while results load', async ({ team, openPhone }) => {
  await team.inviteUser('staff', 'Imran Khan');
  const phone = await openPhone(team.manager);
  await phone.openTab('team');
  const searchField = phone.page.getByRole('searchbox');

  await searchField.pressSequentially('khan');

  await expect(phone.getButton(/^Asha Nair/)).toBeHidden();
  await expect(phone.getButton(/^Imran Khan/)).toBeVisible();
  await expect(searchField).toBeFocused();
});
