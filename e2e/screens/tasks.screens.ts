import { getTaskCheckbox, openTask } from '../support/checklist';
import { defineDataScreen, defineScreen } from '../support/screens';
import type { Team } from '../support/Team';

const photoTaskTitle = 'Clean basins and mirrors';

const seedChecklist = (doneCount: number) => async (team: Team) => {
  await team.assignChecklist();
  await team.staff.completeTasks(doneCount);
};

defineDataScreen({
  name: 'today',
  role: 'staff',
  seed: seedChecklist(2),
  open: ({ page }) => page.getByRole('tablist').waitFor(),
  dataRoute: /^\/tasks\/today/,
  hasEmptyState: true,
});

defineScreen({ name: 'today-all-done', role: 'staff', seed: seedChecklist(10) });

defineScreen({
  name: 'today-pending-sync',
  role: 'staff',
  seed: seedChecklist(5),
  async open({ phone }) {
    const checkbox = getTaskCheckbox(phone, 'Vacuum the lounge');
    await checkbox.waitFor();
    phone.goOffline();
    await checkbox.click();
  },
});

defineScreen({
  name: 'today-away',
  role: 'staff',
  async seed(team) {
    await team.assignChecklist();
    const { today } = team.centre;
    await team.manager.post('/absences', {
      userId: team.staff.user.id,
      startDate: today,
      endDate: today,
    });
  },
});

defineScreen({
  name: 'task-detail-pending',
  role: 'staff',
  seed: seedChecklist(0),
  open: ({ phone }) => openTask(phone, photoTaskTitle),
});

defineScreen({
  name: 'task-detail-done',
  role: 'staff',
  seed: seedChecklist(1),
  open: ({ phone }) => openTask(phone, photoTaskTitle),
});

defineScreen({
  name: 'photo-viewer',
  role: 'staff',
  seed: seedChecklist(1),
  open: ({ page, t }) =>
    page.getByRole('button', { name: t('photos:view', { title: photoTaskTitle }) }).click(),
});

defineScreen({
  name: 'camera-unavailable',
  role: 'staff',
  seed: seedChecklist(0),
  async open({ phone, page }) {
    // A browser's picker needs no permission. It rejects a file that is not an image or a video.
    await phone.choosePhoto(() => getTaskCheckbox(phone, photoTaskTitle).click(), __filename);
    await page.getByRole('dialog').waitFor();
  },
});
