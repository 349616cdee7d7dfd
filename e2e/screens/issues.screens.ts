import { getDemoPhotoPath } from '../support/Account';
import { raiseIssue, setIssueStatus } from '../support/issues';
import { defineDataScreen, defineScreen, type ScreenContext } from '../support/screens';
import type { Team } from '../support/Team';

const leakNote = 'Dripping from the pipe joint. I put the wet floor sign out.';

const getTimeAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();

async function seedLeak(team: Team) {
  const photoKey = await team.staff.uploadPhoto('leak');
  const issue = await raiseIssue(team, { note: leakNote, photoKey, raisedAt: getTimeAgo(130) });
  await team.manager.put(`/issues/${issue.id}/assignee`, { assigneeId: team.staff.user.id });
  return setIssueStatus(team, issue, 'acknowledged', 'in_progress');
}

async function seedResolvedLeak(team: Team) {
  const issue = await seedLeak(team);
  await team.staff.post(`/issues/${issue.id}/updates`, {
    note: 'The plumber has been. The floor is dry.',
    photoKey: await team.staff.uploadPhoto('washroom'),
    postedAt: getTimeAgo(0),
  });
  await setIssueStatus(team, issue, 'resolved');
}

async function seedBoard(team: Team) {
  const millYard = await team.addCentre('Mill Yard');
  await seedLeak(team);
  const coffeeMachine = {
    centreId: millYard.id,
    area: 'pantry',
    title: team.formatName('Coffee machine will not heat'),
    photoKey: await team.manager.uploadPhoto('pantry'),
    raisedAt: getTimeAgo(12),
  };
  await raiseIssue(team, coffeeMachine, team.manager);
  await raiseIssue(team, {
    area: 'soft_services',
    title: team.formatName('Air freshener is empty'),
    raisedAt: getTimeAgo(70),
  });
  const blind = await raiseIssue(team, {
    area: 'common_areas',
    title: team.formatName('Lounge blind is stuck'),
    photoKey: await team.staff.uploadPhoto('lounge'),
    raisedAt: getTimeAgo(24 * 60),
  });
  await setIssueStatus(team, blind, 'acknowledged');
}

const openList = ({ phone }: ScreenContext) => phone.openTab('issues');

async function openLeak(context: ScreenContext) {
  await openList(context);
  await context.phone.getButton(/^Leak under/).click();
}

/** Opens the issue, and presses the button whose label has `translationKey`. */
const createSheetOpener = (translationKey: string) => async (context: ScreenContext) => {
  await openLeak(context);
  await context.phone.getButton(context.t(translationKey)).click();
};

async function openRaiseIssue(context: ScreenContext) {
  await openList(context);
  await context.phone.getButton(context.t('issues:raise.title')).click();
}

/** Submits the form with a note and a photo. */
async function submitIssue(context: ScreenContext, title: string) {
  const { phone, t } = context;
  await openRaiseIssue(context);
  await phone.getField(t('issues:raise.issueTitle')).fill(title);
  await phone.getField(t('issues:raise.note')).fill(leakNote);
  await phone.choosePhoto(
    () => phone.getButton(t('photos:take')).click(),
    getDemoPhotoPath('leak'),
  );
  await phone.getButton(t('photos:remove')).waitFor();
  await phone.getButton(t('issues:raise.submit')).click();
}

defineDataScreen({
  name: 'issues-board',
  role: 'manager',
  seed: seedBoard,
  open: openList,
  dataRoute: /^\/issues\?/,
  hasEmptyState: true,
});
defineScreen({ name: 'issues-mine', role: 'staff', seed: seedBoard, open: openList });
defineScreen({
  name: 'issues-pending-sync',
  role: 'staff',
  async open(context) {
    await context.page.route('**/issues', (route) => route.abort());
    await submitIssue(context, context.team.formatName('Leak under the left basin'));
    await context.phone.getText(context.t('common:syncStatus.pending')).waitFor();
  },
});

defineScreen({
  name: 'raise-issue-manager',
  role: 'manager',
  seed: (team) => team.addCentre('Mill Yard'),
  open: openRaiseIssue,
});
defineScreen({
  name: 'raise-issue-invalid',
  role: 'staff',
  open: (context) => submitIssue(context, ''),
});

defineDataScreen({
  name: 'issue-detail',
  role: 'manager',
  seed: seedLeak,
  open: openLeak,
  dataRoute: /^\/issues\/[^/]+$/,
});
defineScreen({
  name: 'issue-detail-resolved',
  role: 'staff',
  seed: seedResolvedLeak,
  async open(context) {
    await openList(context);
    await context.page.getByRole('radio', { name: context.t('issues:statuses.resolved') }).click();
    await context.phone.getButton(/^Leak under/).click();
    await context.page.getByRole('listitem').nth(5).scrollIntoViewIfNeeded();
  },
});
defineScreen({
  name: 'issue-detail-not-sent',
  role: 'staff',
  async open(context) {
    // A centre outside the user's scope makes the server refuse the issue.
    await context.page.route('**/issues', (route) =>
      route.fallback({
        postData: { ...route.request().postDataJSON(), centreId: crypto.randomUUID() },
      }),
    );
    await submitIssue(context, context.team.formatName('Leak under the left basin'));
    await context.phone.getText(context.t('common:syncStatus.failed')).click();
  },
});

for (const [name, translationKey] of [
  ['issue-actions', 'common:actions.more'],
  ['issue-assign', 'issues:actions.reassign'],
  ['issue-resolve', 'issues:actions.resolve'],
  ['issue-update', 'issues:actions.addUpdate'],
]) {
  defineScreen({ name, role: 'manager', seed: seedLeak, open: createSheetOpener(translationKey) });
}
