import { createServiceRequest, createVisitor, getTimeMinutesAgo } from '../support/frontDesk';
import { defineDataScreen, defineScreen, type ScreenContext } from '../support/screens';
import type { Team } from '../support/Team';

async function seedVisitors(team: Team) {
  const buildDetails = (company: string, purpose: string, host: string, minuteCount: number) => ({
    company: team.formatName(company),
    host: team.formatName(host),
    purpose,
    timeIn: getTimeMinutesAgo(minuteCount),
  });
  await createVisitor(
    team,
    'Daniel Okafor',
    buildDetails('Brightline Audio', 'Equipment demo', 'Priya Iyer', 40),
  );
  await createVisitor(
    team,
    'Sara Lindqvist',
    buildDetails('Fjord Legal', 'Meeting', 'Arjun Bose', 85),
  );
  const courier = await createVisitor(
    team,
    'Tom Baker',
    buildDetails('Swift Couriers', 'Delivery', 'Front desk', 170),
  );
  await team.staff.post(`/visitors/${courier.id}/check-out`, { timeOut: getTimeMinutesAgo(158) });
}

const seedEarlierVisitor = (team: Team) =>
  createVisitor(team, 'Leela Paul', { timeIn: getTimeMinutesAgo(20 * 60) });

async function seedRequests(team: Team) {
  await createServiceRequest(team, team.manager);
  await createServiceRequest(team, team.manager, {
    category: 'setup',
    requester: 'Arjun Bose',
    description: '20 chairs in rows for the evening talk',
    createdAt: getTimeMinutesAgo(130),
  });
  const spill = await createServiceRequest(team, team.staff, {
    category: 'cleaning',
    requester: 'Leela Paul',
    description: 'Coffee spill in cabin 4',
    createdAt: getTimeMinutesAgo(170),
  });
  await team.staff.put(`/service-requests/${spill.id}/status`, {
    status: 'done',
    changedAt: getTimeMinutesAgo(150),
  });
}

const withSecondCentre = (seed: (team: Team) => Promise<unknown>) => async (team: Team) => {
  await team.addCentre('Lakeside Tower');
  await seed(team);
};

const openVisitors = ({ phone }: ScreenContext) => phone.openTab('visitors');
const openRequests = ({ phone }: ScreenContext) => phone.openTab('requests');

async function openFromMore({ phone }: ScreenContext, title: string) {
  await phone.openTab('more');
  await phone.getButton(new RegExp(`^${title}`)).click();
}

defineDataScreen({
  name: 'visitors',
  role: 'staff',
  seed: seedVisitors,
  open: openVisitors,
  dataRoute: /^\/visitors/,
  hasEmptyState: true,
});

defineScreen({
  name: 'visitors-manager',
  role: 'manager',
  seed: withSecondCentre(async (team) => {
    await createVisitor(team, 'Daniel Okafor', { company: 'Brightline Audio' });
    await seedEarlierVisitor(team);
  }),
  open: (context) => openFromMore(context, context.t('visitors:title')),
});

defineScreen({
  name: 'visitors-time-out',
  role: 'staff',
  seed: seedEarlierVisitor,
  async open({ phone, t }) {
    await phone.openTab('visitors');
    await phone.getButton(/Leela Paul/).click();
    await phone.getButton(t('visitors:checkOut')).click();
  },
});

defineScreen({
  name: 'visitors-add',
  role: 'staff',
  async open({ phone, t }) {
    await phone.openTab('visitors');
    await phone.getButton(t('visitors:add')).click();
  },
});

defineDataScreen({
  name: 'requests',
  role: 'staff',
  seed: seedRequests,
  open: openRequests,
  dataRoute: /^\/service-requests/,
  hasEmptyState: true,
});

defineScreen({
  name: 'requests-manager',
  role: 'manager',
  seed: withSecondCentre(seedRequests),
  open: (context) => openFromMore(context, context.t('serviceRequests:title')),
});

defineScreen({
  name: 'requests-add-errors',
  role: 'staff',
  async open({ phone, t }) {
    await phone.openTab('requests');
    await phone.getButton(t('serviceRequests:add')).click();
    await phone.getButton(t('serviceRequests:form.submit')).click();
  },
});
