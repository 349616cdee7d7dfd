import { useEffect, useRef, useState } from 'react';

import { useSetPushTokensMutation } from '@/api';
import { selectIsOffline } from '@/features/connection';
import { useServices } from '@/services';
import { useAppSelector } from '@/store';

/** Asks for notification permission, and sends the push token if the gateway yields one. */
export function usePushRegistration(): void {
  const { pushGateway } = useServices();
  const [setPushTokens] = useSetPushTokensMutation();
  const isOffline = useAppSelector(selectIsOffline);
  const [token, setToken] = useState<string | null>(null);
  const isSentRef = useRef(false);

  useEffect(() => {
    pushGateway.register().then(setToken, () => setToken(null));
  }, [pushGateway]);

  useEffect(() => {
    if (!token || isOffline || isSentRef.current) return;
    void setPushTokens({ pushTokensInput: { pushTokens: [token] } }).then(({ error }) => {
      isSentRef.current = !error;
    });
  }, [isOffline, setPushTokens, token]);
}
