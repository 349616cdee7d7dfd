import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PhotoSource } from '@/api';
import { showToast } from '@/components/ui/showToast';
import { useServices, type LocalPhoto } from '@/services';
import { useAppDispatch } from '@/store';

import { CameraSheet, type CameraProblem } from './CameraSheet';
import { beginCapture, finishCapture, type CaptureTarget } from './captureThunks';

interface BlockedCapture {
  target: CaptureTarget;
  problem: CameraProblem;
}

/**
 * The one capture flow. `capturePhoto` delivers the photo to its target and reports any failure to
 * the user. Render `captureSheet`. Both `capturePhoto` and `onCaptured` should be stable.
 */
export function usePhotoCapture(onCaptured?: (photo: LocalPhoto, target: CaptureTarget) => void) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();
  const { photoPicker } = useServices();
  const navigation = use(NavigationContainerRefContext);
  const isPickerOpen = useRef(false);
  /** The targets whose photos are being compressed. */
  const [busyTargets, setBusyTargets] = useState<CaptureTarget[]>([]);
  // Outlasts `isSheetVisible`, so that the text does not change while the sheet closes.
  const [blockedCapture, setBlockedCapture] = useState<BlockedCapture>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openPicker = useCallback(
    async (target: CaptureTarget, source: PhotoSource) => {
      function showCameraSheet(problem: CameraProblem) {
        setBlockedCapture({ target, problem });
        setIsSheetVisible(true);
        return null;
      }
      function reportPickerFailure() {
        if (source === 'camera') return showCameraSheet('unavailable');
        showToast('error', t('errors.unreadable'));
        return null;
      }

      Keyboard.dismiss();
      const isPermitted =
        source === 'library' || (await photoPicker.requestCameraPermission().catch(() => false));
      if (!isPermitted) return showCameraSheet('denied');
      const capture = await dispatch(
        beginCapture({ target, source, route: navigation?.getCurrentRoute() }),
      );
      return { capture, uri: await photoPicker.pick(source).catch(reportPickerFailure) };
    },
    [dispatch, navigation, photoPicker, t],
  );

  const capturePhoto = useCallback(
    async (target: CaptureTarget, source: PhotoSource = 'camera') => {
      // A second launch would take over the result of the first.
      if (isPickerOpen.current) return;
      isPickerOpen.current = true;
      const picked = await openPicker(target, source).finally(() => (isPickerOpen.current = false));
      if (!picked) return;

      setBusyTargets((targets) => [...targets, target]);
      const result = await dispatch(finishCapture(picked.capture, picked.uri));
      setBusyTargets((targets) => targets.filter((other) => other !== target));
      if (result?.error) showToast('error', t(`errors.${result.error}`));
      else if (result) onCaptured?.(result.photo, target);
    },
    [dispatch, onCaptured, openPicker, t],
  );

  const captureSheet = blockedCapture && (
    <CameraSheet
      visible={isSheetVisible}
      problem={blockedCapture.problem}
      isPhotoRequired={blockedCapture.target.kind === 'task' && blockedCapture.target.completesTask}
      onClose={() => setIsSheetVisible(false)}
      onChooseFromLibrary={() => {
        setIsSheetVisible(false);
        void capturePhoto(blockedCapture.target, 'library');
      }}
    />
  );

  return { capturePhoto, busyTargets, captureSheet };
}
