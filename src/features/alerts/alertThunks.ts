import { api, createClientId, type Alert } from '@/api';
import { selectUserId } from '@/features/session';
import type { AppThunk } from '@/store';

import { alertsApi } from './alertsApi';
import { getAlertText } from './getAlertText';
import { alertsHandled, firstListLoaded } from './shownAlertsSlice';

/** After a long absence only the newest alerts are shown. The bell counts the rest. */
const maxNotificationCount = 3;

/** Shows the unread alerts among `alerts`, which are newest first, unless they were shown before. */
export function showNewAlerts(alerts: Alert[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, flushStorage }) => {
    const { alertIds } = getState().shownAlerts;
    const newAlerts = alerts.filter(({ id, read }) => !read && !alertIds.includes(id));
    if (newAlerts.length === 0) return;

    dispatch(alertsHandled(newAlerts.map(({ id }) => id)));
    // The ids are stored first, so that a restart cannot show an alert again.
    await flushStorage();
    for (const alert of newAlerts.slice(0, maxNotificationCount).reverse()) {
      if (alert.userId !== selectUserId(getState())) continue;
      // The alert is in the Alerts list whether or not the device displays it.
      await services.pushGateway.show({ ...alert, ...getAlertText(alert) }).catch(() => undefined);
    }
  };
}

/** Handles the first page of the Alerts list. */
export function receiveAlertList(alerts: Alert[]): AppThunk {
  return (dispatch, getState) => {
    if (getState().shownAlerts.hasLoadedList) return void dispatch(showNewAlerts(alerts));
    dispatch(alertsHandled(alerts.map(({ id }) => id)));
    dispatch(firstListLoaded());
  };
}

/**
 * Marks one unread alert as read, or all alerts without `alertId`. The cached list changes at
 * once, and changes back if the request fails. Resolves with that request's error, if any.
 */
export function markAlertsRead(alertId?: string): AppThunk<Promise<unknown>> {
  return async (dispatch) => {
    const patch = dispatch(
      alertsApi.util.updateQueryData('alertPages', undefined, ({ pages }) => {
        for (const page of pages) {
          page.unreadCount = alertId ? Math.max(page.unreadCount - 1, 0) : 0;
          for (const alert of page.items) alert.read ||= !alertId || alert.id === alertId;
        }
      }),
    );
    const alertIds = alertId ? [alertId] : undefined;
    const { error } = await dispatch(
      api.endpoints.markAlertsRead.initiate({
        alertsReadInput: { clientId: createClientId(), alertIds },
      }),
    );
    if (error) patch.undo();
    return error;
  };
}
