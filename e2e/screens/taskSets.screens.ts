import { defineDataScreen, defineScreen, type ScreenContext } from '../support/screens';
import { housekeepingTemplates, type Team } from '../support/Team';

async function seedTaskSets(team: Team) {
  const centre = await team.addCentre('Lakeside Tower');
  const colleague = await team.addUser('staff', 'Ravi Menon');
  const taskSet = await team.assignChecklist([centre]);
  await team.admin.post(`/task-sets/${taskSet.id}/assignments`, {
    centreId: team.centre.id,
    userIds: [team.staff.user.id, colleague.user.id],
    weekdays: [1, 2, 3, 4, 5, 6],
    endDate: '2099-12-31',
  });
  await team.createTaskSet('Pantry service', housekeepingTemplates.slice(3, 5));
}

async function seedSetOfOtherCentre(team: Team) {
  const { timezone } = team.centre;
  await team.assignChecklist([
    await team.admin.post('/admin/centres', { name: 'Mill Yard', timezone }),
  ]);
}

const openList = ({ phone }: ScreenContext) => phone.openTab('taskSets');

async function openEditor(context: ScreenContext) {
  await openList(context);
  await context.phone
    .getButton(/^Morning housekeeping.* · /)
    .first()
    .click();
}

async function openNewSet(context: ScreenContext) {
  await openList(context);
  await context.phone.getButton(context.t('taskSets:editor.newTitle')).click();
}

async function openAssignSheet(context: ScreenContext) {
  const { phone, t, team } = context;
  await openList(context);
  const name = team.formatName('Morning housekeeping');
  await phone.getButton(t('taskSets:assign.title', { name })).click();
}

const seeded = { role: 'manager', seed: seedTaskSets } as const;

defineDataScreen({
  ...seeded,
  name: 'task-sets',
  open: openList,
  dataRoute: /^\/task-sets$/,
  hasEmptyState: true,
});

defineDataScreen({
  ...seeded,
  name: 'task-set-editor',
  open: openEditor,
  dataRoute: /^\/task-sets\/[^/]+$/,
});

defineDataScreen({
  ...seeded,
  name: 'task-set-assignments',
  dataRoute: /\/assignments/,
  async open(context) {
    const { page, t, team } = context;
    await openList(context);
    const name = team.formatName('Morning housekeeping');
    await page.getByRole('button', { name: t('taskSets:list.assignmentsOf', { name }) }).click();
  },
});

defineScreen({
  name: 'task-set-read-only',
  role: 'manager',
  seed: seedSetOfOtherCentre,
  open: openEditor,
});

defineScreen({
  name: 'task-set-new-errors',
  role: 'manager',
  async open(context) {
    await openNewSet(context);
    await context.phone.getButton(context.t('taskSets:editor.create')).click();
  },
});

defineScreen({
  name: 'task-set-examples',
  role: 'manager',
  async open(context) {
    await openNewSet(context);
    await context.phone.getButton(context.t('taskSets:examples.title')).click();
  },
});

defineScreen({
  ...seeded,
  name: 'task-set-task',
  async open(context) {
    await openEditor(context);
    await context.phone.getButton(/^Clean basins/).click();
  },
});

defineScreen({
  ...seeded,
  name: 'task-set-conflict',
  async open(context) {
    const { phone, t, team } = context;
    await openEditor(context);
    await phone.getField(t('taskSets:editor.name')).fill('Opening round');
    const route = `/task-sets/${(await team.admin.get('/task-sets')).items[0].id}`;
    await team.admin.put(route, await team.admin.get(route));
    await phone.getButton(t('taskSets:editor.save')).click();
  },
});

defineScreen({
  ...seeded,
  name: 'task-set-assign-people',
  async open(context) {
    await openAssignSheet(context);
    await context.page.getByRole('checkbox', { name: 'Asha Nair' }).click();
  },
});

defineScreen({
  ...seeded,
  name: 'task-set-assign-centres',
  async open(context) {
    await openAssignSheet(context);
    await context.page
      .getByRole('radio', { name: context.t('taskSets:assign.wholeCentre') })
      .click();
  },
});
