import { setPassword } from './support/accountSteps';
import { createOrganisation, getMorningTimezone } from './support/Team';
import { expect, test } from './support/test';

// A new centre takes the phone's time zone.
test.use({ timezoneId: getMorningTimezone() });

test('a new organisation reaches its first completed task', async ({ openPhone }) => {
  test.slow();
  const adminCredentials = await createOrganisation();
  const adminPhone = await openPhone();
  const staffEmail = 'asha@northwind.example';

  await test.step('the admin signs in and sets a password', async () => {
    await adminPhone.submitSignIn(adminCredentials);
    await setPassword(adminPhone, 'the admin password');
  });

  await test.step('the admin creates a centre', async () => {
    await adminPhone.getButton('Add centre').click();
    await adminPhone.getField('Centre name').fill('Harbour Point');
    await expect(adminPhone.getButton(/^Time zone, .+\(UTC/)).toBeVisible();
    await adminPhone.getButton('Create centre').click();
  });

  const temporaryPassword = await test.step('the admin invites a staff member', async () => {
    await adminPhone.getButton('Invite a person').click();
    await adminPhone.getField('Name').fill('Asha Nair');
    await adminPhone.getField('Email').fill(staffEmail);
    await expect(adminPhone.getButton('Centre, Harbour Point')).toBeVisible();
    await adminPhone.getButton('Create login').click();
    const password = await adminPhone.page.getByTestId('temporary-password').innerText();
    await adminPhone.getButton('Done').click();
    return password;
  });

  await test.step('the admin creates and assigns a task set', async () => {
    await adminPhone.getButton('Open task sets').click();
    await adminPhone.getButton('New task set').click();
    await adminPhone.getField('Name').fill('Lobby round');
    await adminPhone.getButton('Add task to Pantry').click();
    await adminPhone.getField('Title').fill('Descale the kettle');
    await adminPhone.getButton('Add task').click();
    await adminPhone.getButton('Create task set').click();
    await adminPhone.getButton('Assign').click();
    await adminPhone.page.getByRole('checkbox', { name: 'Asha Nair' }).click();
    await adminPhone.getButton('Assign to 1 person').click();
    await expect(adminPhone.getButton('End for Asha Nair')).toBeVisible();
    await adminPhone.getButton('Back').click();
    await adminPhone.openTab('dashboard');
    await expect(adminPhone.getText('0 of 1 task done')).toBeVisible();
  });

  await test.step('the staff member sets a password and ticks the task', async () => {
    const staffPhone = await openPhone();
    const { organisationCode } = adminCredentials;
    await staffPhone.submitSignIn({
      organisationCode,
      email: staffEmail,
      password: temporaryPassword,
    });
    await setPassword(staffPhone, 'the staff password');
    await staffPhone.page.getByRole('checkbox', { name: 'Descale the kettle' }).click();
  });

  await expect(adminPhone.getText('1 of 1 task done')).toBeVisible();
});
