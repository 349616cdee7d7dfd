import { screen } from '@testing-library/react-native';

import { buildManager, buildPage, renderScreen, replyLost } from '@/test';
import { pressControl } from '@/test/formActions';

import { AbsencesScreen } from './AbsencesScreen';

const absence = {
  id: 'absence-1',
  kind: 'away',
  userId: 'user-1',
  centreId: null,
  startDate: '2027-01-11',
  endDate: '2027-01-13',
  createdBy: 'manager-1',
  createdByName: 'Meera Shah',
  createdAt: '2027-01-11T08:12:00+05:30',
};

function renderAbsences(params: object = { userId: 'user-1', name: 'Asha Nair' }) {
  return renderScreen(AbsencesScreen, {
    params: { centreId: 'centre-1', ...params },
    user: buildManager(),
    routes: {
      'GET /absences': buildPage([absence]),
      'POST /absences': ({ body }) => ({ ...absence, ...body }),
      'DELETE /absences/:id': () => undefined,
    },
  });
}

it('shows the dates and who marked them', async () => {
  await renderAbsences();

  expect(await screen.findByText('Today to Wed 13 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Marked by Meera Shah')).toBeOnTheScreen();
});

it('marks a person away on a past date', async () => {
  const app = await renderAbsences();
  await pressControl('Mark away');
  await pressControl('First day, Today');
  await pressControl(/Friday 8 January/);

  await pressControl('Mark away for 1 day');

  expect(app.network.getRequests('POST /absences')[0].body).toEqual({
    clientId: expect.any(String),
    userId: 'user-1',
    startDate: '2027-01-08',
    endDate: '2027-01-08',
  });
});

it('marks a centre closed for a range', async () => {
  const app = await renderAbsences({ name: 'Harbour Point' });
  await pressControl('Mark closed');
  await pressControl('Last day, Today');
  await pressControl(/Friday 15 January/);

  await pressControl('Mark closed for 5 days');

  expect(app.network.getRequests('POST /absences')[0].body).toMatchObject({
    centreId: 'centre-1',
    endDate: '2027-01-15',
  });
});

it('cancels an attempt whose reply was lost before it saves other dates', async () => {
  const app = await renderAbsences();
  app.network.once('POST /absences', replyLost);
  await pressControl('Mark away');
  await pressControl('Mark away for 1 day');
  await pressControl('First day, Today');
  await pressControl(/Friday 8 January/);

  await pressControl('Mark away for 1 day');

  const [lostAttempt, retry] = app.network.getRequests('POST /absences');
  expect(app.network.getRequests('DELETE /absences/:id')[0].params.id).toBe(
    lostAttempt.body.clientId,
  );
  expect(retry.body.startDate).toBe('2027-01-08');
});

it('says that an undo needs a connection', async () => {
  const app = await renderAbsences();
  await pressControl(/^Undo Today/);
  await app.setOnline(false);

  await pressControl('Undo dates');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
