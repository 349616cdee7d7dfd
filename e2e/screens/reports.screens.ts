import { insertHistory } from '../support/history';
import { defineDataScreen, defineScreen, type ScreenContext } from '../support/screens';
import type { Team } from '../support/Team';

async function seedHistory(team: Team, dayCount = 29) {
  await team.addCentre('Mill Yard');
  await team.assignChecklist();
  await team.staff.completeTasks(4);
  await insertHistory(team, dayCount);
}

async function openReports({ phone, t }: ScreenContext) {
  await phone.openTab('more');
  await phone.getButton(new RegExp(`^${t('reports:title')}`)).click();
}

async function choosePeriod(context: ScreenContext, period: 'month' | 'custom') {
  const { phone, page, t } = context;
  await openReports(context);
  await phone.getButton(new RegExp(`^${t('reports:period.label')},`)).click();
  await page.getByRole('radio', { name: t(`reports:period.${period}`) }).click();
}

async function openExport(context: ScreenContext) {
  await openReports(context);
  await context.phone.getButton(context.t('reports:export.title')).click();
}

defineDataScreen({
  name: 'reports',
  role: 'manager',
  seed: seedHistory,
  open: openReports,
  dataRoute: /^\/reports\/summary/,
  hasEmptyState: true,
});

defineScreen({
  name: 'reports-month',
  role: 'manager',
  seed: seedHistory,
  open: (context) => choosePeriod(context, 'month'),
});

defineScreen({
  name: 'reports-year',
  role: 'manager',
  seed: (team) => seedHistory(team, 365),
  async open(context) {
    const { phone, page, t, team } = context;
    const pressMonthButton = async (key: 'previousMonth' | 'nextMonth') => {
      for (let index = 0; index < 11; index += 1)
        await phone.getButton(t(`calendar.${key}`)).click();
    };
    const pressDay = (day: number) =>
      page.getByRole('button', { name: new RegExp(` ${day} \\S+ \\d{4}$`) }).click();
    await choosePeriod(context, 'custom');
    await pressMonthButton('previousMonth');
    await pressDay(1);
    await pressMonthButton('nextMonth');
    await pressDay(Number(team.centre.today.slice(8)));
    await phone.getButton(t('actions.done')).click();
  },
});

defineScreen({
  name: 'reports-export-running',
  role: 'manager',
  async open(context) {
    await context.page.route(/\/reports\/export/, () => undefined);
    await openExport(context);
    await context.phone.getButton(context.t('reports:export.types.tasks')).click();
  },
});

defineScreen({
  name: 'reports-export-failed',
  role: 'manager',
  async open(context) {
    await context.page.route(/\/reports\/export/, (route) => route.abort());
    await openExport(context);
    await context.phone.getButton(context.t('reports:export.types.tasks')).click();
  },
});
