import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAdmin,
  buildCentre,
  buildPage,
  renderScreen,
  replyError,
  replyLost,
} from '@/test';
import { fillFields, pressControl } from '@/test/formActions';

import { CentreFormScreen } from './CentreFormScreen';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Asia/Calcutta' }],
}));

const createRoute = 'POST /admin/centres';
const updateRoute = 'PATCH /admin/centres/:id';
const editParams = { centreId: 'centre-1' };
const EmptyScreen = () => null;

async function openForm(params, routes) {
  const app = await renderScreen(EmptyScreen, {
    user: buildAdmin(),
    screens: { CentreForm: CentreFormScreen, Absences: EmptyScreen },
    routes: {
      'GET /timezones': buildPage([
        { name: 'America/New_York', country: 'United States', utcOffsetMinutes: -300 },
        { name: 'Asia/Kolkata', country: 'India', utcOffsetMinutes: 330 },
      ]),
      [createRoute]: ({ body }) => buildCentre(body),
      [updateRoute]: buildCentre(),
      ...routes,
    },
  });
  act(() => app.navigation.navigate('CentreForm', params));
  await advanceTime();
  return app;
}

it("creates a centre in the phone's time zone, which it reports by a legacy alias", async () => {
  const app = await openForm();

  await fillFields({ 'Centre name': ' Mill Yard ' });
  await pressControl('Create centre');

  expect(app.network.getRequests(createRoute)[0].body).toEqual({
    clientId: expect.any(String),
    name: 'Mill Yard',
    timezone: 'Asia/Kolkata',
    onTrackThreshold: 80,
  });
});

it('applies an edit made after the reply to a create was lost', async () => {
  const app = await openForm(undefined, { [createRoute]: buildCentre({ name: 'Mil Yard' }) });
  app.network.once(createRoute, replyLost);
  await fillFields({ 'Centre name': 'Mil Yard' });
  await pressControl('Create centre');

  await fillFields({ 'Centre name': 'Mill Yard' });
  await pressControl('Create centre');

  expect(app.network.getRequests(updateRoute)[0].body).toEqual({
    clientId: expect.any(String),
    name: 'Mill Yard',
  });
});

it('closes without a question when only the default time zone is filled in', async () => {
  const app = await openForm();

  await pressControl('Close');

  expect(app.navigation.getCurrentRoute().name).toBe('Subject');
});

it('rejects a target over 100', async () => {
  await openForm();

  await fillFields({ 'Centre name': 'Mill Yard', 'Daily target (%)': '120' });
  await pressControl('Create centre');

  expect(screen.getByText('Enter a whole number from 0 to 100.')).toBeOnTheScreen();
});

it('sends only the changed fields of an edit', async () => {
  const app = await openForm(editParams);

  await pressControl(/^Time zone/);
  await pressControl(/^New York/, 'radio');
  await pressControl('Save changes');

  expect(app.network.getRequests(updateRoute)[0].body).toEqual({
    clientId: expect.any(String),
    timezone: 'America/New_York',
  });
});

it('explains why a centre with staff stays active', async () => {
  await openForm(editParams, { [updateRoute]: replyError(409, 'centre_has_staff') });

  await pressControl(/^Active/, 'switch');
  await pressControl('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent(/still has active staff/);
});

it("opens the centre's closed dates", async () => {
  const app = await openForm(editParams);

  await pressControl(/^Closed dates/);

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: 'Absences',
    params: { centreId: 'centre-1', name: 'Harbour Point' },
  });
});
