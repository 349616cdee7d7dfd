import { getDemoPhotoPath } from '../support/Account';
import { pressRow } from '../support/accountSteps';
import { getTaskCheckbox } from '../support/checklist';
import { defineScreen, type ScreenContext } from '../support/screens';
import type { Team } from '../support/Team';

const seedChecklist = (team: Team) => team.assignChecklist();

/** Completes a photo task, whose upload is refused. */
async function failPhotoUpload({ phone, page, t }: ScreenContext): Promise<void> {
  await page.route('**/media', (route) =>
    route.fulfill({ status: 413, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.choosePhoto(
    () => getTaskCheckbox(phone, 'Clean basins and mirrors').click(),
    getDemoPhotoPath('washroom'),
  );
  await phone.getText(t('errors:codes.photo_too_large')).waitFor();
}

async function openQueue(context: ScreenContext): Promise<void> {
  const { phone, page, t } = context;
  await failPhotoUpload(context);
  // After a failed request, the countdown would change the page every second.
  await page.route('**/complete', () => undefined);
  await getTaskCheckbox(phone, 'Refill soap').click();
  await phone.openTab('settings');
  await pressRow(phone, t('sync:title'));
  await phone.getText(t('common:syncStatus.pending')).first().waitFor();
}

defineScreen({ name: 'today-not-sent', role: 'staff', seed: seedChecklist, open: failPhotoUpload });

defineScreen({ name: 'sync-queue', role: 'staff', seed: seedChecklist, open: openQueue });

defineScreen({
  name: 'sync-discard',
  role: 'staff',
  seed: seedChecklist,
  async open(context) {
    await openQueue(context);
    await pressRow(context.phone, context.t('sync:discard.action'));
  },
});

defineScreen({
  name: 'sync-empty',
  role: 'staff',
  async open({ phone, t }) {
    await phone.openTab('settings');
    await pressRow(phone, t('sync:title'));
  },
});
