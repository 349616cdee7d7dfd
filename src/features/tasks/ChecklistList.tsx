import { useCallback, useMemo, useState } from 'react';

import type { Area, DailyTask } from '@/api';
import { List } from '@/components/layout/List';
import type { RefreshProps } from '@/components/layout/useBodyScroll';
import { areas } from '@/components/ui/areas';
import { useAppStore } from '@/store';

import { AreaHeader } from './AreaHeader';
import { isAllDone, selectTaskCounts } from './taskCounts';
import { TaskRow } from './TaskRow';
import { useTaskActions } from './useTaskActions';

interface AreaGroup {
  area: Area;
  tasks: DailyTask[];
}

type ChecklistItem =
  | { type: 'area'; key: string; group: AreaGroup; isCollapsed: boolean }
  | { type: 'task'; key: string; task: DailyTask; isLast: boolean };

function groupByArea(tasks: readonly DailyTask[]): AreaGroup[] {
  return areas
    .map((area) => ({ area, tasks: tasks.filter((task) => task.area === area) }))
    .filter((group) => group.tasks.length > 0);
}

function buildItems(group: AreaGroup, isCollapsed: boolean): ChecklistItem[] {
  const rows = (isCollapsed ? [] : group.tasks).map((task, index): ChecklistItem => {
    return { type: 'task', key: task.id, task, isLast: index === group.tasks.length - 1 };
  });
  return [{ type: 'area', key: group.area, group, isCollapsed }, ...rows];
}

const getItemKey = (item: ChecklistItem) => item.key;
const getItemType = (item: ChecklistItem) => item.type;

interface ChecklistListProps extends RefreshProps {
  fetchedTasks: readonly DailyTask[];
}

/** One day's tasks by area. An area collapses on a tap, or on mounting if it is complete. */
export function ChecklistList({ fetchedTasks, ...refreshProps }: ChecklistListProps) {
  const store = useAppStore();
  const { actions, isSavingPhoto, captureSheet } = useTaskActions();
  const groups = useMemo(() => groupByArea(fetchedTasks), [fetchedTasks]);
  const [collapsedAreas, setCollapsedAreas] = useState(() =>
    groups
      .filter((group) => isAllDone(selectTaskCounts(store.getState(), group.tasks)))
      .map((group) => group.area),
  );
  const items = useMemo(
    () => groups.flatMap((group) => buildItems(group, collapsedAreas.includes(group.area))),
    [collapsedAreas, groups],
  );

  const toggleArea = useCallback((area: Area) => {
    setCollapsedAreas((current) =>
      current.includes(area) ? current.filter((other) => other !== area) : [...current, area],
    );
  }, []);

  function renderItem({ item, index }: { item: ChecklistItem; index: number }) {
    return item.type === 'area' ? (
      <AreaHeader
        area={item.group.area}
        fetchedTasks={item.group.tasks}
        isFirstArea={index === 0}
        isCollapsed={item.isCollapsed}
        onToggle={toggleArea}
      />
    ) : (
      <TaskRow
        fetchedTask={item.task}
        actions={actions}
        isLast={item.isLast}
        isSavingPhoto={isSavingPhoto(item.task.id)}
      />
    );
  }

  return (
    <>
      <List
        variant="plain"
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        {...refreshProps}
      />
      {captureSheet}
    </>
  );
}
