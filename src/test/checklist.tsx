import { screen } from '@testing-library/react-native';

import { PhotoViewerScreen } from '@/screens/common/PhotoViewerScreen';
import { TaskDetailScreen } from '@/screens/common/TaskDetailScreen';
import { TodayScreen } from '@/screens/staff/TodayScreen';

import { buildChecklist } from './factories';
import { renderScreen } from './renderScreen';

/** Routes that serve `initialTasks` as today's checklist, and apply each write to them. */
export function buildTaskRoutes(initialTasks) {
  const tasks = new Map(initialTasks.map((task) => [task.id, task]));
  function changeTask({ params, body }, fields) {
    const task = tasks.get(params.id);
    const photoKey = body.photoKey ?? task.photoKey;
    tasks.set(task.id, { ...task, ...fields, photoKey, version: task.version + 1 });
    return tasks.get(task.id);
  }
  return {
    'GET /tasks/today': () => buildChecklist([...tasks.values()]),
    'POST /tasks/:id/complete': (request) =>
      changeTask(request, { status: 'done', completedAt: request.body.completedAt }),
    'POST /tasks/:id/undo': (request) =>
      changeTask(request, { status: 'pending', completedAt: null }),
    'PUT /tasks/:id/photo': (request) => changeTask(request, {}),
  };
}

export function renderToday(tasks, { routes = {}, ...options } = {}) {
  return renderScreen(TodayScreen, {
    screens: { TaskDetail: TaskDetailScreen, PhotoViewer: PhotoViewerScreen },
    routes: { ...buildTaskRoutes(tasks), ...routes },
    ...options,
  });
}

export const getCheckbox = (title) => screen.getByRole('checkbox', { name: title });

export const findCheckbox = (title) => screen.findByRole('checkbox', { name: title });

export const getRingPercent = () =>
  screen.getByRole('progressbar', { name: "Today's progress" }).props['aria-valuenow'];
