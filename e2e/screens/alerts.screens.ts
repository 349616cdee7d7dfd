import { createServiceRequest } from '../support/frontDesk';
import { defineDataScreen, defineScreen, type ScreenContext } from '../support/screens';
import type { Team } from '../support/Team';

async function seedAlerts(team: Team) {
  await team.assignChecklist();
  await team.staff.post('/alerts/read');
  await createServiceRequest(team, team.manager);
  const issue = await team.staff.post('/issues', {
    centreId: team.centre.id,
    area: 'washrooms',
    title: team.formatName('Leak under the left basin'),
    note: '',
    raisedAt: new Date().toISOString(),
  });
  await team.manager.post(`/issues/${issue.id}/transitions`, {
    fromStatus: 'raised',
    toStatus: 'resolved',
    resolutionNote: 'Replaced the washer and dried the floor.',
  });
}

const openAlerts = ({ phone, t }: ScreenContext) =>
  phone.getButton(new RegExp(`^${t('alerts:title')}`)).click();

defineDataScreen({
  name: 'alerts',
  role: 'staff',
  seed: seedAlerts,
  open: openAlerts,
  dataRoute: /^\/alerts/,
  hasEmptyState: true,
});

defineScreen({
  name: 'alerts-request-sheet',
  role: 'staff',
  seed: (team) => createServiceRequest(team, team.manager),
  async open(context) {
    await openAlerts(context);
    await context.phone
      .getButton(new RegExp(context.t('alerts:titles.service_request_created')))
      .click();
  },
});
