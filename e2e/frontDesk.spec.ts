import { createServiceRequest, createVisitor } from './support/frontDesk';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function addVisitor(phone: Phone, name: string) {
  await phone.getButton('Add visitor').click();
  await expect(phone.getField('Name')).toBeFocused();
  await phone.page.keyboard.type(name);
  for (const field of ['Name', 'Company', 'Host', 'Purpose']) {
    await expect(phone.getField(field)).toBeFocused();
    await phone.page.keyboard.press('Enter');
  }
}

test('acceptance check 9: Visitor checkout', async ({ team, openPhone }) => {
  const phone = await openPhone(team.staff);
  await phone.openTab('visitors');
  await expect(phone.getText('No visitors logged today.')).toBeVisible();
  await addVisitor(phone, 'Daniel Okafor');

  await phone.getButton('Check out Daniel Okafor').click();

  const getVisitor = async () => (await team.staff.get('/visitors')).items[0];
  await expect.poll(async () => (await getVisitor())?.timeOut).toBeTruthy();
  const { timeIn, timeOut } = await getVisitor();
  await expect(phone.getText(`${timeIn.slice(11, 16)} to ${timeOut.slice(11, 16)}`)).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'Checked out' })).toBeVisible();
});

test('a visitor and a request handled offline sync once, with the times of the taps', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.staff);
  phone.goOffline();
  await phone.openTab('visitors');
  await addVisitor(phone, 'Sara Lindqvist');
  await phone.getButton('Check out Sara Lindqvist').click();
  await phone.openTab('requests');
  await phone.getButton('Add request').click();
  await phone.page.getByLabel('Category').selectOption('setup');
  await phone.getField('Requester').fill('Arjun Bose');
  await phone.getField('Description').fill('20 chairs in rows');
  await phone.getButton('Save request').click();
  await phone.getButton('Mark done: 20 chairs in rows').click();
  await phone.waitUntilStored('service_request_status');
  const lastTapMs = Date.now();

  await phone.page.reload();
  await phone.openTab('visitors');
  await expect(phone.getText('Pending sync')).toBeVisible();
  await phone.goOnline();

  const listRequests = async () => (await team.staff.get('/service-requests')).items;
  const listVisitors = async () => (await team.staff.get('/visitors')).items;
  await expect.poll(listRequests).toMatchObject([{ status: 'done' }]);
  await expect.poll(listVisitors).toMatchObject([{ timeOut: expect.any(String) }]);
  const [[visitor], [request]] = await Promise.all([listVisitors(), listRequests()]);
  const tapTimesMs = [visitor.timeIn, visitor.timeOut, request.createdAt, request.doneAt].map(
    Date.parse,
  );
  expect(tapTimesMs).toEqual(tapTimesMs.toSorted((first, second) => first - second));
  expect(Math.max(...tapTimesMs)).toBeLessThanOrEqual(lastTapMs);
  await expect(phone.getText('Pending sync')).toBeHidden();
});

test('two phones that check out one visitor both end with the earlier time', async ({
  team,
  openPhone,
}) => {
  await createVisitor(team, 'Tom Baker');
  const earlierPhone = await openPhone(team.staff);
  const laterPhone = await openPhone(await team.addUser('staff', 'Ravi Kumar'));
  const getTimeRange = (phone: Phone) => phone.getText(/^\d\d:\d\d to \d\d:\d\d$/);
  await earlierPhone.openTab('visitors');
  await laterPhone.openTab('visitors');
  await expect(earlierPhone.getText('Tom Baker')).toBeVisible();
  earlierPhone.goOffline();
  // The offline tap is made to happen 10 minutes before the other one.
  await earlierPhone.page.clock.setSystemTime(Date.now() - 10 * 60_000);
  await earlierPhone.getButton('Check out Tom Baker').click();
  const earlierRange = await getTimeRange(earlierPhone).innerText();
  await laterPhone.getButton('Check out Tom Baker').click();
  await expect.poll(async () => (await team.staff.get('/visitors')).onSiteCount).toBe(0);
  await expect(getTimeRange(laterPhone)).not.toHaveText(earlierRange);

  await earlierPhone.goOnline();

  await expect(getTimeRange(laterPhone)).toHaveText(earlierRange);
  await expect(earlierPhone.getText('Pending sync')).toBeHidden();
  await expect(getTimeRange(earlierPhone)).toHaveText(earlierRange);
});

test("a colleague's request arrives live, with an alert that opens it", async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.staff);

  const { description } = await createServiceRequest(team, team.manager);

  await expect(phone.page.getByRole('tab', { name: 'Requests, 1 open' })).toBeVisible();
  await phone.getButton('Alerts, 1 unread').click();
  await phone.getButton(/^Unread, New service request/).click();
  await expect(
    phone.page.getByRole('heading', { name: 'Service request', exact: true }),
  ).toBeVisible();
  await phone.getButton(`Mark done: ${description}`).click();
  await expect(phone.page.getByRole('radio', { name: 'Done 1' })).toBeVisible();
  await expect(phone.getButton('Alerts')).toBeVisible();
});
