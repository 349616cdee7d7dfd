import { randomUUID } from 'node:crypto';

import {
  fillNewPassword,
  findResetCode,
  openAdmin,
  pressRow,
  setPassword,
} from './support/accountSteps';
import { expect, test } from './support/test';

const newPassword = 'three plain words';

test('the first sign-in must replace the temporary password', async ({ team, openPhone }) => {
  const credentials = await team.inviteUser('staff', 'Imran Khan');
  const phone = await openPhone();

  await phone.submitSignIn(credentials);
  await expect(phone.getText('Set your password')).toBeVisible();
  await expect(phone.page.getByRole('tablist')).toBeHidden();
  await setPassword(phone, newPassword);
  await expect(phone.getText('Hello, Imran')).toBeVisible();

  const secondPhone = await openPhone();
  await secondPhone.submitSignIn(credentials);
  await expect(secondPhone.getText(/email or password is wrong/)).toBeVisible();
  await secondPhone.signIn({ ...credentials, password: newPassword });
});

test('a forgotten password is replaced with the emailed code', async ({ team, openPhone }) => {
  // All tests share the mail directory.
  const email = `${randomUUID()}@northwind.example`;
  await team.admin.patch(`/admin/users/${team.staff.user.id}`, { email });
  const phone = await openPhone();

  await phone.getButton('Forgot password?').click();
  await phone.getField('Organisation code').fill(team.staff.credentials.organisationCode);
  await phone.getField('Email').fill(email);
  await phone.getButton('Send code').click();
  await expect.poll(() => findResetCode(email)).toBeDefined();
  await phone.getField('Code from the email').fill(findResetCode(email) ?? '');
  await fillNewPassword(phone, newPassword);
  await phone.getButton('Save and sign in').click();

  await expect(phone.getText('Hello, Asha')).toBeVisible();
});

test('a password change signs out the other phone', async ({ team, openPhone }) => {
  const otherPhone = await openPhone(team.staff);
  const phone = await openPhone(team.staff);

  await phone.openTab('settings');
  await phone.getButton('Change password').click();
  await phone.getField('Current password').fill(team.staff.credentials.password);
  await fillNewPassword(phone, newPassword);
  await phone.getButton('Save new password').click();

  await expect(phone.getButton('Sign out')).toBeVisible();
  await expect(otherPhone.getText('Your session has expired. Sign in again.')).toBeVisible();
});

test("an admin's reset gives a temporary password that is not stored on the phone", async ({
  team,
  openPhone,
}) => {
  const adminPhone = await openPhone(team.admin);
  await openAdmin(adminPhone);
  await pressRow(adminPhone, 'Asha Nair');
  await adminPhone.getButton('Reset password').click();
  await adminPhone.getButton('Create temporary password').click();
  const password = await adminPhone.page.getByTestId('temporary-password').innerText();

  const staffPhone = await openPhone();
  await staffPhone.submitSignIn({ ...team.staff.credentials, password });

  await expect(staffPhone.getText('Set your password')).toBeVisible();
  expect(await adminPhone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    password,
  );
});
