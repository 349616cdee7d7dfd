import { screen } from '@testing-library/react-native';

import { buildChecklist, buildIssue, buildPage, buildVisitor } from '@/test';
import { pressControl } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

const statusCounts = { raised: 1, acknowledged: 0, in_progress: 0, resolved: 0 };
const routes = {
  'GET /tasks/today': buildChecklist(),
  'GET /issues': buildPage([buildIssue({ title: 'Leak' })], { statusCounts }),
  'GET /visitors': buildPage([buildVisitor({ name: 'Tom Baker' })], {
    onSiteCount: 1,
    dayCount: 1,
  }),
};

it.each([
  ['Issues', 'Leak'],
  ['Visitors', 'Tom Baker'],
])('fills the %s tab when it is first opened offline', async (tabName, expectedText) => {
  const app = await renderApp({ routes });
  await app.setOnline(false);

  await pressControl(tabName, 'tab');

  expect(screen.getByText(expectedText)).toBeVisible();
});
