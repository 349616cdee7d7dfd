import type { User } from '@/api';
import { i18n } from '@/i18n';

/** Returns the name of the only centre, or the number of centres. */
export function describeCentres(centres: readonly { name: string }[]): string {
  const [firstCentre] = centres;
  return firstCentre && centres.length === 1
    ? firstCentre.name
    : i18n.t('settings:centreCount', { count: centres.length });
}

/** Returns the role and the centres that it covers, as in "Staff · Harbour Point". */
export function describeMembership({ role, centres }: User): string {
  const scope = role === 'admin' ? i18n.t('allCentres') : describeCentres(centres);
  return `${i18n.t(`roles.${role}`)} · ${scope}`;
}
