import { screen, userEvent } from '@testing-library/react-native';

import { useListIssuesQuery } from '@/api';
import { Text } from '@/components/ui/Text';
import { CentreFilter, useCentreFilter } from '@/features/centres';
import { enqueueCompletion } from '@/features/outbox';
import { SyncScreen } from '@/screens/common/SyncScreen';
import {
  advanceTime,
  buildDailyTask,
  buildIssue,
  buildManager,
  buildPage,
  renderScreen,
  replyError,
  replyNever,
} from '@/test';

import { getQueryData, QueryFallback, SyncBanner } from '.';

function IssueTitles() {
  const query = useListIssuesQuery({ centreId: useCentreFilter().centreId });
  return (
    <>
      <CentreFilter />
      <SyncBanner query={query} />
      <QueryFallback query={query}>
        <Text>{getQueryData(query)?.items[0].title}</Text>
      </QueryFallback>
    </>
  );
}

const issues = buildPage([buildIssue({ title: 'Broken tap' })]);

const renderIssues = (reply = issues) =>
  renderScreen(IssueTitles, {
    user: buildManager(),
    routes: { 'GET /issues': reply },
    screens: { Sync: SyncScreen },
  });

it('shows a skeleton during the first load', async () => {
  await renderIssues(replyNever);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads again when Retry is pressed after an error', async () => {
  const app = await renderIssues(replyError(500, 'internal_error'));
  app.network.on('GET /issues', issues);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Broken tap')).toBeOnTheScreen();
});

it('shows saved data at a cold start before any request returns', async () => {
  const app = await renderIssues();
  app.network.on('GET /issues', replyNever);

  await app.restart();

  expect(screen.getByText('Broken tap')).toBeOnTheScreen();
});

it('shows saved data with its age when a refresh fails', async () => {
  const app = await renderIssues();
  await advanceTime(330_000);
  app.network.on('GET /issues', replyError(500, 'internal_error'));

  await app.setForeground(true);

  expect(screen.getByText('Broken tap')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't refresh. Last updated: 5 min ago.")).toBeOnTheScreen();
});

it('withholds saved data once the server denies access to it', async () => {
  const app = await renderIssues();
  app.network.on('GET /issues', replyError(404, 'not_found'));

  await app.setForeground(true);

  expect(screen.queryByText('Broken tap')).not.toBeOnTheScreen();
});

it("does not show all centres' data for a centre that was never loaded", async () => {
  const app = await renderIssues();
  await app.setOnline(false);

  await userEvent.press(screen.getByRole('button', { name: 'Centre, All centres' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Lakeside Tower' }));

  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.queryByText('Broken tap')).not.toBeOnTheScreen();
});

it('loads by itself when the connection returns', async () => {
  const app = await renderScreen(IssueTitles, {
    routes: { 'GET /issues': issues },
    prepare: ({ network }) => (network.isOffline = true),
  });

  await app.setOnline(true);

  expect(screen.getByText('Broken tap')).toBeOnTheScreen();
});

it('loads a mounted list again after the centres of the user change', async () => {
  const app = await renderIssues();
  app.accounts.setUser(buildManager({ centreIds: ['centre-2'] }));
  app.network.on('GET /issues', buildPage([buildIssue({ title: 'Flickering light' })]));

  await app.setForeground(true);

  expect(await screen.findByText('Flickering light')).toBeOnTheScreen();
});

it('counts the changes saved offline, and opens Sync', async () => {
  const app = await renderIssues();
  await app.setOnline(false);
  await app.dispatch(enqueueCompletion(buildDailyTask()));
  await app.dispatch(enqueueCompletion(buildDailyTask()));

  await userEvent.press(screen.getByRole('button', { name: 'Offline. 2 changes saved.' }));

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

it('tells the user when a change cannot be stored', async () => {
  const app = await renderIssues();
  app.services.storage.setItem.mockRejectedValue(new Error('Disk full'));

  await app.dispatch(enqueueCompletion(buildDailyTask()));

  expect(screen.getByText(/Can't save on this phone/)).toBeOnTheScreen();
});
