import { screen } from '@testing-library/react-native';

import { replyError } from '@/test';
import { fillFields, pressControl } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

async function openFilledForm(reply) {
  const app = await renderApp({ routes: { 'PUT /me/password': reply } });
  await pressControl(/Settings/, 'tab');
  await pressControl('Change password');
  await fillFields({
    'Current password': 'the old password',
    'New password': 'the new password',
    'Repeat new password': 'the new password',
  });
  return app;
}

it('changes the password and closes', async () => {
  const app = await openFilledForm(({ user }) => user);

  await pressControl('Save new password');

  expect(app.network.getRequests('PUT /me/password')[0].body).toEqual({
    currentPassword: 'the old password',
    newPassword: 'the new password',
  });
  expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
});

it('shows a wrong current password beside its field', async () => {
  await openFilledForm(replyError(422, 'invalid_input', { currentPassword: 'incorrect' }));

  await pressControl('Save new password');

  expect(screen.getByLabelText('Current password')).toHaveProp(
    'accessibilityHint',
    'This is incorrect.',
  );
});

it('asks before it discards typed passwords', async () => {
  await openFilledForm();

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
