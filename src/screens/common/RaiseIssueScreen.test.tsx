import { fireEvent, screen } from '@testing-library/react-native';

import { uploadTimeoutMs } from '@/features/outbox/uploadPhoto';
import { advanceTime, buildManager, replyError, replyNever } from '@/test';
import { pressControl } from '@/test/formActions';
import {
  enterText,
  fillIssueForm,
  getButton,
  getField,
  openIssuesTab,
  queryButton,
  renderIssuesTab,
  submitIssue,
} from '@/test/issueHelpers';
import { renderScreen } from '@/test/renderScreen';

import { RaiseIssueScreen } from './RaiseIssueScreen';

const leak = { title: 'Leak', note: 'Under the left basin', hasPhoto: true };

describe('submitting', () => {
  it('asks for a title when it is blank', async () => {
    const app = await renderIssuesTab();

    await submitIssue({ title: '   ' });

    expect(screen.getByText('Add a title for the issue.')).toBeVisible();
    expect(app.issues.getAll()).toEqual([]);
  });

  it('starts with the area that the caller passes', async () => {
    await renderScreen(RaiseIssueScreen, { params: { area: 'pantry' } });

    expect(screen.getByText('Pantry', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('leads to the open issues of My issues, whichever filters were set', async () => {
    await renderIssuesTab();
    await pressControl('All at this centre', 'radio');
    await pressControl(/Resolved/, 'radio');

    await submitIssue(leak);

    expect(screen.getByRole('radio', { name: 'My issues' })).toBeChecked();
    expect(getButton(/^Leak, Raised/)).toBeVisible();
  });

  it('shows an offline issue as pending, counts it, and sends it on reconnect', async () => {
    const app = await renderIssuesTab();
    await app.setOnline(false);

    await submitIssue(leak);
    expect(getButton(/^Leak, Pending sync/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Open 1' })).toBeVisible();

    await app.setOnline(true);
    expect(getButton(/^Leak, .*Just now$/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Open 1' })).toBeVisible();
  });

  it('requires a manager of several centres to choose one', async () => {
    const app = await renderIssuesTab({ user: buildManager() });
    await submitIssue(leak);
    expect(app.issues.getAll()).toEqual([]);

    await pressControl(/^Centre/);
    await pressControl('Lakeside Tower', 'radio');
    await pressControl('Submit issue');

    expect(app.issues.getAll()).toEqual([expect.objectContaining({ centreId: 'centre-2' })]);
  });

  it('stores one issue and one photo after three taps and two upload timeouts', async () => {
    const app = await renderIssuesTab();
    app.network.once('POST /media', replyNever);
    app.network.once('POST /media', replyNever);
    await fillIssueForm(leak);

    const submitButton = getButton('Submit issue');
    [1, 2, 3].forEach(() => fireEvent.press(submitButton));
    await advanceTime(2 * uploadTimeoutMs + 40_000);

    const photoKeys = app.network.getRequests('POST /media').map(({ body }) => body.clientId);
    expect(photoKeys).toEqual(Array(3).fill(photoKeys[0]));
    expect(app.issues.getAll()).toEqual([expect.objectContaining({ photoKey: photoKeys[0] })]);
  });
});

describe('drafts', () => {
  it('restores the text and photo after a restart', async () => {
    const app = await renderIssuesTab();
    await fillIssueForm(leak);

    await app.restart();
    await openIssuesTab();
    await pressControl('You have an issue to finish writing.');

    expect(getField('Title')).toHaveDisplayValue('Leak');
    expect(getField('Note')).toHaveDisplayValue('Under the left basin');
    expect(getButton('Remove photo')).toBeVisible();
  });

  it.each([
    ['with the recovered photo', 'file:///cache/recovered.jpg', 'Remove photo'],
    ['ready for a new photo when none is recoverable', null, 'Take photo'],
  ])(
    'reopens after the process ends behind the camera, %s',
    async (_, pendingUri, expectedButton) => {
      const app = await renderIssuesTab();
      app.services.photoPicker.pick.mockImplementationOnce(replyNever);
      app.services.photoPicker.getPendingUri.mockResolvedValueOnce(pendingUri);
      await fillIssueForm(leak);

      app.stop();
      await app.start();

      expect(getField('Title')).toHaveDisplayValue('Leak');
      expect(getButton(expectedButton)).toBeEnabled();
      expect(getButton('Submit issue')).toBeEnabled();
    },
  );

  it('starts empty after a discard', async () => {
    await renderIssuesTab();
    await fillIssueForm(leak);

    await pressControl('Close');
    await pressControl('Discard');
    await pressControl('Raise issue');

    expect(getField('Title')).toHaveDisplayValue('');
  });

  it('starts a separate issue after a submit', async () => {
    const app = await renderIssuesTab();

    await submitIssue(leak);
    await submitIssue({ title: 'Blind' });

    expect(app.issues.getAll().map(({ title, photoKey }) => [title, Boolean(photoKey)])).toEqual([
      ['Leak', true],
      ['Blind', false],
    ]);
  });
});

describe('an issue that the server refuses', () => {
  async function openRefusedIssue() {
    const app = await renderIssuesTab();
    app.network.once('POST /issues', replyError(422, 'invalid_input'));
    await submitIssue(leak);
    await pressControl(/^Leak, .*Not sent/);
    return app;
  }

  it('holds back neither an issue that is retried nor one that is accepted', async () => {
    const app = await renderIssuesTab();
    await app.setOnline(false);
    for (const title of ['Leak', 'Blind', 'Kettle']) await submitIssue({ title });
    app.network.once('POST /issues', replyError(422, 'invalid_input'));
    app.network.once('POST /issues', replyError(503, 'unavailable'));

    await app.setOnline(true);
    expect(getButton(/^Blind, .*Pending sync/)).toBeVisible();
    await advanceTime(10 * 60_000);

    expect(getButton(/^Leak, .*Not sent/)).toBeVisible();
    expect(app.issues.getAll().map(({ title }) => title)).toEqual(['Kettle', 'Blind']);
  });

  it('opens with its reason, text and photo', async () => {
    await openRefusedIssue();

    expect(screen.getByText("Some details aren't valid. Check them and try again.")).toBeVisible();
    expect(screen.getByText('Under the left basin')).toBeVisible();
    expect(screen.getByTestId('photo-full')).toBeOnTheScreen();
  });

  it('is not called raised in the header', async () => {
    await openRefusedIssue();

    expect(screen.getAllByText('Not sent')).toHaveLength(2);
    expect(screen.getAllByText('Raised')).toHaveLength(1);
  });

  it('can be corrected from the Sync screen', async () => {
    const app = await renderIssuesTab();
    app.network.once('POST /issues', replyError(422, 'invalid_input'));
    await submitIssue(leak);
    await pressControl('1 change needs your attention.');

    await pressControl('Edit: Leak');
    enterText('Title', 'Burst pipe');
    await pressControl('Submit issue');

    expect(app.issues.getAll()).toMatchObject([{ title: 'Burst pipe' }]);
  });

  it('can be retried', async () => {
    const app = await openRefusedIssue();

    await pressControl('Retry');

    expect(app.issues.getAll()).toHaveLength(1);
    expect(screen.getByText('Under the left basin')).toBeVisible();
    expect(queryButton('Retry')).toBeNull();
  });

  it('can be corrected, and keeps its time, photo and queued update', async () => {
    const app = await openRefusedIssue();
    await pressControl('Add update');
    enterText('What is new?', 'Getting worse');
    await pressControl('Post update');

    await pressControl('Edit');
    enterText('Title', ' Burst pipe ');
    await pressControl('Submit issue');

    const [refused, corrected] = app.network.getRequests('POST /issues').map(({ body }) => body);
    expect(corrected).toEqual({ ...refused, title: 'Burst pipe' });
    expect(app.issues.getAll()[0].events.at(-1).note).toBe('Getting worse');
  });

  it('explains that the user has left its centre', async () => {
    await renderIssuesTab({ routes: { 'POST /issues': replyError(404, 'not_found') } });
    await submitIssue(leak);

    await pressControl(/^Leak, .*Not sent/);

    expect(screen.getByText(/no longer at this centre/)).toBeVisible();
  });

  it('can be discarded, which returns to the list', async () => {
    await openRefusedIssue();

    await pressControl('Discard');
    await pressControl('Discard');

    expect(screen.getByText('No issues reported.')).toBeVisible();
  });
});
