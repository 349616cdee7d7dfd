import { Account } from '../support/Account';
import { defineDataScreen, defineScreen, type ScreenContext } from '../support/screens';
import { createOrganisation, type Team } from '../support/Team';

async function seedCentres(team: Team) {
  const millYard = await team.addCentre('Mill Yard');
  const lakeside = await team.addCentre('Lakeside');
  const oldExchange = await team.addCentre('Old Exchange');
  const [imran, lata] = await Promise.all([
    team.addUser('staff', 'Imran Khan', [millYard]),
    team.addUser('staff', 'Lata Joshi', [lakeside]),
    team.inviteUser('staff', 'Nisha Rao', [oldExchange]),
  ]);
  await team.assignChecklist([team.centre, millYard, lakeside]);
  await Promise.all([team.staff.completeTasks(9), imran.completeTasks(4), lata.completeTasks(7)]);
}

async function seedOneCentre(team: Team) {
  await team.assignChecklist();
  await team.staff.completeTasks(7);
}

const openTeam = ({ phone }: ScreenContext) => phone.openTab('team');

async function openEmployee(context: ScreenContext) {
  await openTeam(context);
  await context.phone.getButton(/^Asha Nair/).click();
}

defineDataScreen({
  name: 'dashboard',
  role: 'manager',
  seed: seedCentres,
  dataRoute: /^\/dashboard/,
  hasEmptyState: true,
});

defineScreen({ name: 'dashboard-one-centre', role: 'manager', seed: seedOneCentre });

defineScreen({
  name: 'dashboard-new-organisation',
  async open({ phone }) {
    await phone.signIn((await Account.activate(await createOrganisation())).credentials);
  },
});

defineDataScreen({
  name: 'team',
  role: 'manager',
  seed: seedCentres,
  open: openTeam,
  dataRoute: /^\/employees(\?|$)/,
  hasEmptyState: true,
});

defineScreen({
  name: 'team-sort',
  role: 'manager',
  async open(context) {
    await openTeam(context);
    await context.phone.getButton(new RegExp(`^${context.t('progress:sort.label')},`)).click();
  },
});

defineDataScreen({
  name: 'employee',
  role: 'manager',
  seed: seedOneCentre,
  open: openEmployee,
  dataRoute: /^\/employees\/.+\/tasks/,
  hasEmptyState: true,
});
