import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { showToast } from '@/components/ui/showToast';
import { selectClockSkewMs } from '@/features/connection/connectionSlice';
import { i18n } from '@/i18n';
import { useServices } from '@/services';
import { useAppStore } from '@/store';

import { finishCapture, selectUnfinishedCapture, type Capture } from './captureThunks';

/**
 * Finishes a capture during which Android ended the process or the session ended, and reopens the form that it belongs
 * to. Call it once, where the signed-in screens mount.
 */
export function useCaptureRecovery(): void {
  const store = useAppStore();
  const { photoPicker } = useServices();
  const navigation = useNavigation();
  const hasRun = useRef(false);

  useEffect(() => {
    async function recoverCapture(capture: Capture) {
      const deviceTimeMs = capture.startedAtMs - selectClockSkewMs(store.getState());
      const pickedUri = capture.photo
        ? null
        : await photoPicker.getPendingUri(deviceTimeMs).catch(() => null);
      const result = await store.dispatch(finishCapture(capture, pickedUri));
      if (capture.target.kind === 'draft' && capture.route) {
        navigation.dispatch(CommonActions.navigate(capture.route.name, capture.route.params));
      }
      if (result?.photo) showToast('success', i18n.t('photos:recovered'));
      else showToast('error', i18n.t(`photos:errors.${result?.error ?? 'interrupted'}`));
    }

    if (hasRun.current) return;
    hasRun.current = true;
    const capture = selectUnfinishedCapture(store.getState());
    if (capture) void recoverCapture(capture);
  }, [navigation, photoPicker, store]);
}
