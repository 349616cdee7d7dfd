import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, replyError, replyRaw } from '@/test';
import { renderWithStore } from '@/test/renderScreen';

import { Photo } from './Photo';

function renderPhoto({ size = 'thumbnail', reply = replyRaw({ body: 'jpeg' }), prepare } = {}) {
  return renderWithStore(<Photo photoKey="photo-1" size={size} />, {
    routes: { 'GET /media/:photoKey': reply },
    prepare,
  });
}

const getSource = (size = 'thumbnail') => screen.getByTestId(`photo-${size}`).props.source[0];

async function failLoad(size = 'thumbnail') {
  fireEvent(screen.getByTestId(`photo-${size}`), 'error', { nativeEvent: { error: 'failed' } });
  await advanceTime();
}

it('loads a thumbnail with the token, under a cache key that has none', async () => {
  const app = await renderPhoto();

  expect(getSource()).toEqual({
    uri: expect.stringMatching(/\/media\/photo-1\?size=thumbnail$/),
    headers: { Authorization: `Bearer ${app.runtime.apiClient.getAccessToken()}` },
    cacheKey: 'photo-1-thumbnail',
  });
  expect(screen.queryByTestId('photo-full')).not.toBeOnTheScreen();
});

it('does not reload when the token is refreshed', async () => {
  const app = await renderPhoto();
  const { apiClient } = app.runtime;
  const initialSource = getSource();

  await app.dispatch(() => apiClient.refreshTokens(apiClient.getAccessToken()));

  expect(getSource()).toEqual(initialSource);
});

it('loads again with a new token when the old one has expired', async () => {
  const app = await renderPhoto();
  const { headers, cacheKey } = getSource();
  app.accounts.expireAccessTokens();

  await failLoad();

  expect(getSource().headers).not.toEqual(headers);
  expect(getSource().cacheKey).toBe(cacheKey);
});

it('falls back to the server when the local file cannot be loaded', async () => {
  await renderPhoto({ prepare: (app) => app.services.photoStore.save('photo-1') });
  expect(getSource().uri).toBe('file:///photo-1.jpg');

  await failLoad();

  expect(getSource().uri).toContain('/media/photo-1');
});

it('stops after a second failure', async () => {
  await renderPhoto();

  await failLoad();
  await failLoad();

  expect(screen.getByLabelText("Couldn't load this photo.")).toBeOnTheScreen();
});

it('shows "Photo removed" after a 410', async () => {
  await renderPhoto({ size: 'full', reply: replyError(410, 'photo_removed') });

  await failLoad();

  expect(screen.getByText('Photo removed')).toBeOnTheScreen();
});

it('shows a placeholder offline, and the photo after reconnecting', async () => {
  const app = await renderPhoto();
  await app.setOnline(false);

  await failLoad();
  expect(screen.getByLabelText(/back online/)).toBeOnTheScreen();

  await app.setOnline(true);
  await advanceTime();
  expect(screen.getByTestId('photo-thumbnail')).toBeOnTheScreen();
});

it('keeps the thumbnail when the full photo is unreachable', async () => {
  const app = await renderPhoto({ size: 'full' });
  await app.setOnline(false);

  await failLoad('full');

  expect(screen.getByTestId('photo-thumbnail')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/back online/)).not.toBeOnTheScreen();
});
