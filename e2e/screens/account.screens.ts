import { fillNewPassword, pressRow } from '../support/accountSteps';
import { defineDataScreen, defineScreen, type ScreenContext } from '../support/screens';
import { expect } from '../support/test';

async function openSettingsRow({ phone }: ScreenContext, title: string): Promise<void> {
  await phone.openTab('settings');
  await pressRow(phone, title);
}

const openDataDeletion = (context: ScreenContext) =>
  openSettingsRow(context, context.t('account:request'));

async function openForgotPassword({ phone, t, team }: ScreenContext): Promise<void> {
  const { organisationCode, email } = team.staff.credentials;
  await phone.getField(t('auth:signIn.organisationCode')).fill(organisationCode);
  await phone.getField(t('auth:signIn.email')).fill(email);
  await phone.getButton(t('auth:signIn.forgot')).click();
}

defineScreen({
  name: 'sign-in',
  open: ({ phone, t }) => phone.getButton(t('auth:signIn.submit')).waitFor(),
});

defineScreen({
  name: 'sign-in-wrong-details',
  open: async ({ phone, t, team }) => {
    await phone.submitSignIn({ ...team.staff.credentials, password: 'not the password' });
    await expect(phone.getText(t('errors:codes.invalid_credentials'))).toBeVisible();
  },
});

defineScreen({
  name: 'sign-in-access-removed',
  role: 'staff',
  open: async ({ phone, t, team }) => {
    await team.admin.patch(`/admin/users/${team.staff.user.id}`, { active: false });
    await expect(phone.getText(t('errors:codes.access_removed'))).toBeVisible();
  },
});

defineScreen({ name: 'forgot-password', open: openForgotPassword });

defineScreen({
  name: 'forgot-password-code',
  open: async (context) => {
    const { phone, page, t } = context;
    await openForgotPassword(context);
    await phone.getButton(t('auth:reset.sendCode')).click();
    await expect(phone.getField(t('auth:reset.code'))).toBeVisible();
    // The resend countdown would change the page every second.
    await page.clock.setFixedTime(Date.now());
  },
});

defineScreen({
  name: 'set-password',
  open: async ({ phone, t, team }) => {
    await phone.submitSignIn(await team.inviteUser('staff', 'Imran Khan'));
    await expect(phone.getField(t('auth:password.new'))).toBeVisible();
  },
});

defineScreen({ name: 'settings', role: 'staff', open: ({ phone }) => phone.openTab('settings') });

defineScreen({
  name: 'settings-language',
  role: 'staff',
  open: (context) => openSettingsRow(context, context.t('settings:language.title')),
});

defineScreen({
  name: 'settings-sign-out-unsent',
  role: 'staff',
  seed: (team) => team.assignChecklist(),
  open: async (context) => {
    const checkbox = context.page.getByRole('checkbox', { name: 'Refill soap and paper' });
    await expect(checkbox).toBeVisible();
    context.phone.goOffline();
    await checkbox.click();
    await openSettingsRow(context, context.t('settings:signOut.action'));
  },
});

defineScreen({ name: 'more', role: 'admin', open: ({ phone }) => phone.openTab('more') });

defineScreen({
  name: 'settings-manager',
  role: 'manager',
  open: async ({ phone, t }) => {
    await phone.openTab('more');
    await pressRow(phone, t('settings:more.settings.title'));
  },
});

defineScreen({
  name: 'change-password-errors',
  role: 'staff',
  open: async (context) => {
    const { phone, t } = context;
    await openSettingsRow(context, t('auth:changePassword.title'));
    await fillNewPassword(phone, 'short');
    await phone.getButton(t('auth:changePassword.submit')).click();
  },
});

defineDataScreen({
  name: 'data-deletion',
  role: 'staff',
  seed: (team) => team.staff.post('/me/deletion-requests'),
  open: openDataDeletion,
  dataRoute: /^\/me\/deletion-requests/,
  hasEmptyState: true,
});
