import { defineDataScreen, defineScreen, type ScreenContext } from '../support/screens';
import type { Team } from '../support/Team';

async function seedAbsences(team: Team) {
  const userId = team.staff.user.id;
  const { today } = team.centre;
  await team.manager.post('/absences', { userId, startDate: today, endDate: today });
  await team.admin.post('/absences', { userId, startDate: '2025-12-22', endDate: '2025-12-26' });
}

async function openAbsences({ phone, t }: ScreenContext) {
  await phone.openTab('team');
  await phone.getButton(/^Asha Nair/).click();
  await phone.getButton(t('progress:employee.markAway')).click();
}

defineDataScreen({
  name: 'absences',
  role: 'manager',
  seed: seedAbsences,
  open: openAbsences,
  dataRoute: /^\/absences/,
  hasEmptyState: true,
});

defineScreen({
  name: 'absences-form',
  role: 'manager',
  async open(context) {
    await openAbsences(context);
    await context.phone.getButton(context.t('absences:away.add')).click();
  },
});
