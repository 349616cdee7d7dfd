import { fireEvent } from '@testing-library/react-native';

import * as listModule from '@/components/layout/List';
import { areas } from '@/components/ui/areas';
import * as areaTileModule from '@/components/ui/AreaTile';
import * as checkboxModule from '@/components/ui/Checkbox';
import * as ringModule from '@/components/ui/ProgressRing';
import { advanceTime, buildDailyTask } from '@/test';
import { getCheckbox, renderToday } from '@/test/checklist';

// Each row renders one Checkbox, and each area header one AreaTile.
const spies = {
  row: jest.spyOn(checkboxModule, 'Checkbox'),
  areaHeader: jest.spyOn(areaTileModule, 'AreaTile'),
  ring: jest.spyOn(ringModule, 'ProgressRing'),
  list: jest.spyOn(listModule, 'List'),
};

const getRenderedValues = (spy, propName) => [
  ...new Set(spy.mock.calls.map(([props]) => props[propName])),
];

it.each([
  [10, 10],
  [200, 1],
])(
  'a tick among %i tasks re-renders only its row, its area header and the ring',
  async (taskCount, expectedPercent) => {
    const tasks = Array.from({ length: taskCount }, (_, index) =>
      buildDailyTask({ title: `Task ${index}`, area: areas[index % areas.length] }),
    );
    const app = await renderToday(tasks);
    await advanceTime(500);
    expect(getRenderedValues(spies.row, 'label').length).toBeGreaterThan(2);
    Object.values(spies).forEach((spy) => spy.mockClear());

    fireEvent.press(getCheckbox('Task 0'));
    await advanceTime(500);

    expect(app.network.getRequests('POST /tasks/:id/complete')).toHaveLength(1);
    expect(getRenderedValues(spies.row, 'label')).toEqual(['Task 0']);
    expect(getRenderedValues(spies.areaHeader, 'area')).toEqual(['washrooms']);
    expect(getRenderedValues(spies.ring, 'percent')).toEqual([expectedPercent]);
    expect(spies.list.mock.calls.length).toBe(0);
  },
);
