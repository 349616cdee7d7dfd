import { openAdmin, pressRow } from '../support/accountSteps';
import { defineDataScreen, defineScreen, type ScreenContext } from '../support/screens';
import type { Team } from '../support/Team';
import { expect } from '../support/test';

const requestDeletion = (team: Team) => team.staff.post('/me/deletion-requests');

async function seedPeople(team: Team): Promise<void> {
  const millYard = await team.addCentre('Mill Yard');
  await team.inviteUser('staff', 'Imran Khan', [millYard]);
  const formerStaff = await team.addUser('staff', 'Omar Ali');
  await team.admin.patch(`/admin/users/${formerStaff.user.id}`, { active: false });
  await requestDeletion(team);
}

async function openFilledInvite({ phone, t, team }: ScreenContext): Promise<void> {
  await openAdmin(phone);
  await phone.getButton(t('admin:people.invite')).click();
  await phone.getField(t('admin:user.name')).fill(team.formatName('Lata Joshi'));
  await phone.getField(t('admin:user.email')).fill('lata@northwind.example');
}

async function openCentre({ phone }: ScreenContext): Promise<void> {
  await openAdmin(phone, 'centres');
  await pressRow(phone, 'Harbour Point');
}

defineDataScreen({
  name: 'admin-people',
  role: 'admin',
  seed: seedPeople,
  open: ({ phone }) => openAdmin(phone),
  dataRoute: /^\/admin\/users/,
});

defineDataScreen({
  name: 'admin-centres',
  role: 'admin',
  seed: async (team) => {
    await team.addCentre('Lakeside Tower', { timezone: 'Europe/London', onTrackThreshold: 90 });
    const { id } = await team.addCentre('Mill Yard');
    await team.admin.patch(`/admin/centres/${id}`, { active: false });
  },
  open: ({ phone }) => openAdmin(phone, 'centres'),
  dataRoute: /^\/centres$/,
});

defineDataScreen({
  name: 'admin-deletion-requests',
  role: 'admin',
  seed: requestDeletion,
  open: ({ phone }) => openAdmin(phone, 'deletionRequests'),
  dataRoute: /^\/admin\/deletion-requests/,
  hasEmptyState: true,
});

defineScreen({
  name: 'admin-erase',
  role: 'admin',
  seed: requestDeletion,
  open: async ({ phone, t, team }) => {
    await openAdmin(phone, 'deletionRequests');
    await pressRow(phone, t('admin:deletion.reviewFor', { name: team.staff.user.displayName }));
  },
});

defineScreen({
  name: 'admin-invite',
  role: 'admin',
  seed: (team) => team.createTaskSet(),
  open: async (context) => {
    const { phone, page, t } = context;
    await openFilledInvite(context);
    await pressRow(phone, t('admin:user.taskSets'));
    await page.getByRole('checkbox', { name: 'Morning housekeeping' }).click();
    await phone.getButton(t('actions.done')).click();
  },
});

defineScreen({
  name: 'admin-temporary-password',
  role: 'admin',
  open: async (context) => {
    await openFilledInvite(context);
    await context.phone.getButton(context.t('admin:user.submitInvite')).click();
    await expect(context.page.getByTestId('temporary-password')).toBeVisible();
  },
});

defineScreen({
  name: 'admin-edit-person',
  role: 'admin',
  open: async ({ phone }) => {
    await openAdmin(phone);
    await pressRow(phone, 'Asha Nair');
  },
});

defineScreen({ name: 'admin-edit-centre', role: 'admin', open: openCentre });

defineScreen({
  name: 'admin-time-zones',
  role: 'admin',
  open: async (context) => {
    await openCentre(context);
    await pressRow(context.phone, context.t('admin:centre.timezone'));
    await expect(context.page.getByRole('searchbox')).toBeVisible();
  },
});
