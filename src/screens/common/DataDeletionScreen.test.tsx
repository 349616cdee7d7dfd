import { screen } from '@testing-library/react-native';

import { buildPage, renderScreen } from '@/test';
import { buildDeletionRequest } from '@/test/accountFactories';
import { pressControl } from '@/test/formActions';

import { DataDeletionScreen } from './DataDeletionScreen';

function renderWithRequests(requests) {
  return renderScreen(DataDeletionScreen, {
    routes: {
      'GET /me/deletion-requests': () => buildPage(requests),
      'POST /me/deletion-requests': ({ body }) => {
        requests.push(buildDeletionRequest({ id: body.clientId }));
        return requests[0];
      },
    },
  });
}

it('explains what is erased and what stays', async () => {
  await renderWithRequests([]);

  expect(screen.getByText('Uploaded photos')).toBeOnTheScreen();
  expect(screen.getByText(/under “Deleted user”/)).toBeOnTheScreen();
});

it('creates a request after a confirmation', async () => {
  await renderWithRequests([]);

  await pressControl('Request data deletion');
  await pressControl('Send request');

  expect(screen.getByText('Deletion requested')).toBeOnTheScreen();
});

it('shows an open request instead of the button', async () => {
  await renderWithRequests([buildDeletionRequest()]);

  expect(screen.getByText('Today at 09:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request data deletion' })).not.toBeOnTheScreen();
});

it('says that the request needs a connection', async () => {
  const app = await renderWithRequests([]);
  await app.setOnline(false);

  await pressControl('Request data deletion');
  await pressControl('Send request');

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});
