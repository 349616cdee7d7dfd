import * as Haptics from 'expo-haptics';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { DailyTask, PhotoSource } from '@/api';
import { enqueueCompletion, enqueueUndo, selectCompletionAwaitingPhoto } from '@/features/outbox';
import { usePhotoCapture, type CaptureTarget } from '@/features/photos';
import type { LocalPhoto } from '@/services';
import { useAppStore } from '@/store';

import { isPhotoOutstanding } from './taskCounts';

/** Each action takes the task with its queued changes applied. */
export interface TaskActions {
  completeTask(task: DailyTask): void;
  undoTask(task: DailyTask): void;
  attachPhoto(task: DailyTask, source?: PhotoSource): void;
}

export interface TaskControlProps {
  task: DailyTask;
  actions: TaskActions;
  isSavingPhoto: boolean;
}

function confirmAction(announcement: string, style: Haptics.ImpactFeedbackStyle): void {
  // A device without a vibrator rejects the call.
  Haptics.impactAsync(style).catch(() => undefined);
  AccessibilityInfo.announceForAccessibility(announcement);
}

/** `actions` is stable. Render `captureSheet`. */
export function useTaskActions() {
  const { t } = useTranslation('tasks');
  const store = useAppStore();

  const confirmPhoto = useCallback(
    (_photo: LocalPhoto, target: CaptureTarget) => {
      if (target.kind !== 'task') return;
      const key = target.completesTask ? 'announce.done' : 'announce.photoAdded';
      confirmAction(t(key, { title: target.task.title }), Haptics.ImpactFeedbackStyle.Medium);
    },
    [t],
  );
  const { capturePhoto, busyTargets, captureSheet } = usePhotoCapture(confirmPhoto);

  const actions = useMemo<TaskActions>(() => {
    const hasCompletionAwaitingPhoto = ({ id }: DailyTask) =>
      selectCompletionAwaitingPhoto(store.getState(), id) !== undefined;

    function attachPhoto(task: DailyTask, source?: PhotoSource) {
      const completesTask =
        (task.status === 'pending' && task.photoRequired) || hasCompletionAwaitingPhoto(task);
      const { id, centreId, title, lastActionAt } = task;
      void capturePhoto(
        { kind: 'task', task: { id, centreId, title, lastActionAt }, completesTask },
        source,
      );
    }
    function completeTask(task: DailyTask) {
      if (isPhotoOutstanding(task) || hasCompletionAwaitingPhoto(task)) {
        attachPhoto(task);
        return;
      }
      store.dispatch(enqueueCompletion(task));
      confirmAction(t('announce.done', { title: task.title }), Haptics.ImpactFeedbackStyle.Medium);
    }
    function undoTask(task: DailyTask) {
      store.dispatch(enqueueUndo(task));
      confirmAction(t('announce.undone', { title: task.title }), Haptics.ImpactFeedbackStyle.Heavy);
    }
    return { attachPhoto, completeTask, undoTask };
  }, [capturePhoto, store, t]);

  const isSavingPhoto = useCallback(
    (taskId: string) =>
      busyTargets.some((target) => target.kind === 'task' && target.task.id === taskId),
    [busyTargets],
  );

  return { actions, isSavingPhoto, captureSheet };
}
