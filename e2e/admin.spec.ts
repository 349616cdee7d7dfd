import { openAdmin, pressRow } from './support/accountSteps';
import { appUrl } from './support/environment';
import { expect, test } from './support/test';

const accessRemovedMessage = 'Your access has been removed. Contact your administrator.';

test('acceptance check 10: Disabled account', async ({ team, openPhone }) => {
  const staffPhone = await openPhone(team.staff);
  await staffPhone.waitUntilStored(team.staff.user.id);
  await staffPhone.page.goto('about:blank');
  const adminPhone = await openPhone(team.admin);
  await openAdmin(adminPhone);

  await adminPhone.page.getByRole('switch', { name: 'Access for Asha Nair' }).click();
  await expect(adminPhone.getText('Staff · Access removed')).toBeVisible();
  await expect
    .poll(() => team.admin.get(`/admin/users/${team.staff.user.id}`))
    .toMatchObject({ active: false });
  await staffPhone.page.goto(appUrl);

  await expect(staffPhone.getText(accessRemovedMessage)).toBeVisible();
  await expect(staffPhone.getButton('Sign in')).toBeVisible();
});

test('a disabled user cannot sign in', async ({ team, openPhone }) => {
  await team.admin.patch(`/admin/users/${team.staff.user.id}`, { active: false });
  const phone = await openPhone();

  await phone.submitSignIn(team.staff.credentials);

  await expect(phone.getText(accessRemovedMessage)).toBeVisible();
});

test('the last admin cannot remove their own access', async ({ team, openPhone }) => {
  const phone = await openPhone(team.admin);
  await openAdmin(phone);
  const accessSwitch = phone.page.getByRole('switch', { name: 'Access for Anita Rao' });

  await accessSwitch.click();
  await phone.getButton('Remove my access').click();

  await expect(phone.getText(/needs at least one active administrator/)).toBeVisible();
  await expect(accessSwitch).toBeChecked();
});

test('an invite names a duplicate email', async ({ team, openPhone }) => {
  const phone = await openPhone(team.admin);
  await openAdmin(phone);

  await phone.getButton('Invite person').click();
  await phone.getField('Name').fill('Asha Menon');
  await phone.getField('Email').fill(team.staff.user.email.toUpperCase());
  await phone.getButton('Create login').click();

  await expect(phone.getText('Someone in your organisation already has this email.')).toBeVisible();
});

test('an admin edits a centre, and finds its time zone by a former name', async ({
  team,
  openPhone,
}) => {
  const phone = await openPhone(team.admin);
  await openAdmin(phone, 'centres');

  await pressRow(phone, 'Harbour Point');
  await phone.getField('Daily target (%)').fill('90%');
  await pressRow(phone, 'Time zone');
  await phone.page.getByRole('searchbox').fill('calcutta');
  await phone.page.getByRole('radio', { name: 'Kolkata' }).click();
  await phone.getButton('Save changes').click();

  await expect(phone.getText('1 staff · Target 90% · Kolkata')).toBeVisible();
});

test('an admin completes a deletion request', async ({ team, openPhone, queryDatabase }) => {
  const staffPhone = await openPhone(team.staff);
  await staffPhone.openTab('settings');
  await staffPhone.getButton('Request data deletion').click();
  await expect(staffPhone.getText('What is erased')).toBeVisible();
  await staffPhone.getButton('Request data deletion').click();
  await staffPhone.getButton('Send request').click();
  await expect(staffPhone.getText('Deletion requested')).toBeVisible();

  const adminPhone = await openPhone(team.admin);
  await openAdmin(adminPhone, 'deletionRequests');
  await adminPhone.getButton('Review the request from Asha Nair').click();
  await adminPhone.getButton('Erase data').click();

  await expect(adminPhone.getText('No deletion requests')).toBeVisible();
  await expect(staffPhone.getButton('Sign in')).toBeVisible();
  expect(
    await queryDatabase('SELECT email, password_hash FROM users WHERE id = $1', [
      team.staff.user.id,
    ]),
  ).toEqual([{ email: null, password_hash: null }]);
});
