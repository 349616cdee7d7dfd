import { useRef } from 'react';

import { createClientId } from './clientId';

/**
 * Returns a function that gives the clientId for a request body. The same body keeps its clientId,
 * so that a retry is a replay. A changed body gets a new one, so that it is not ignored as a replay.
 */
export function useClientId(): (body: object) => string {
  const lastWrite = useRef<{ json: string; clientId: string }>(undefined);
  return (body) => {
    const json = JSON.stringify(body);
    if (lastWrite.current?.json !== json) lastWrite.current = { json, clientId: createClientId() };
    return lastWrite.current.clientId;
  };
}
