import { useCallback } from 'react';

import { useListCentresQuery, type CentreSummary } from '@/api';
import { selectUser } from '@/features/session';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { centreSelected, selectCentres, selectSelectedCentre } from './centresSlice';

/** Returns the active centres in the user's scope, also offline. */
export function useCentres(): CentreSummary[] {
  const role = useAppSelector((state) => selectUser(state)?.role);
  useListCentresQuery(undefined, {
    skip: role === undefined || role === 'staff',
    refetchOnMountOrArgChange: 60,
    selectFromResult: () => ({}),
  });
  return useAppSelector(selectCentres);
}

/** The centre filter that the manager tabs share. An undefined `centreId` means all centres. */
export function useCentreFilter() {
  const dispatch = useAppDispatch();
  const centres = useCentres();
  const centre = useAppSelector(selectSelectedCentre);
  const setCentreId = useCallback(
    (centreId: string | undefined) => void dispatch(centreSelected(centreId ?? null)),
    [dispatch],
  );
  /** The centre that a new record belongs to unless the user picks another. */
  const defaultCentre = centre ?? (centres.length === 1 ? centres[0] : undefined);
  return { centres, centre, centreId: centre?.id, defaultCentre, setCentreId };
}
