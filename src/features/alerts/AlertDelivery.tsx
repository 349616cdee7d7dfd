import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { api, getPageItems } from '@/api';
import { selectUserId } from '@/features/session';
import { useServices } from '@/services';
import { useAppSelector, useAppStore } from '@/store';

import { selectAlertPages, selectNewestAlerts, useAlertPagesInfiniteQuery } from './alertsApi';
import { receiveAlertList, showNewAlerts } from './alertThunks';
import { useOpenAlert } from './useOpenAlert';
import { usePushRegistration } from './usePushRegistration';

/**
 * Keeps the bell's count current, shows each new alert once as a notification, and opens a pressed
 * one. Mount it after the signed-in navigator. It renders nothing.
 */
export function AlertDelivery() {
  const { pushGateway, notificationTray } = useServices();
  const store = useAppStore();
  const navigation = useNavigation();
  const openAlert = useOpenAlert();
  const newestAlerts = useAppSelector(selectNewestAlerts);
  useAlertPagesInfiniteQuery();
  usePushRegistration();

  useEffect(() => {
    if (newestAlerts) store.dispatch(receiveAlertList(newestAlerts));
  }, [newestAlerts, store]);

  useEffect(
    () =>
      pushGateway.onReceive((alert) => {
        void store.dispatch(showNewAlerts([alert]));
        store.dispatch(api.util.invalidateTags(['alerts']));
      }),
    [pushGateway, store],
  );

  useEffect(
    () =>
      notificationTray.onPress((alertId) => {
        const alerts = getPageItems(selectAlertPages(store.getState()).data);
        const alert = alerts.find(({ id }) => id === alertId);
        if (alert) openAlert(alert);
        else navigation.navigate('Alerts');
      }),
    [navigation, notificationTray, openAlert, store],
  );

  // On a shared phone, the next user must not find this user's notifications.
  useEffect(
    () => () => {
      if (!selectUserId(store.getState())) notificationTray.clear().catch(() => undefined);
    },
    [notificationTray, store],
  );

  return null;
}
