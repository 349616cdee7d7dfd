import type { Centre } from '@/api';
import { normaliseDigits } from '@/i18n/normaliseDigits';

const defaultThreshold = 80;

export interface CentreValues {
  name: string;
  timezone: string;
  onTrackThreshold: string;
  active: boolean;
}

/** Returns the values of `centre`, or those of a new centre in `defaultTimezone`. */
export function toCentreValues(centre: Centre | undefined, defaultTimezone: string): CentreValues {
  return {
    name: centre?.name ?? '',
    timezone: centre?.timezone ?? defaultTimezone,
    onTrackThreshold: String(centre?.onTrackThreshold ?? defaultThreshold),
    active: centre?.active ?? true,
  };
}

/** Accepts a whole number from 0 to 100, with or without a percent sign. */
export function parseThreshold(text: string): number | undefined {
  const digits = /^\s*(\d{1,3})\s*%?\s*$/.exec(normaliseDigits(text))?.[1];
  return digits !== undefined && Number(digits) <= 100 ? Number(digits) : undefined;
}

export function toCentreFields({ name, timezone, onTrackThreshold, active }: CentreValues) {
  return {
    name: name.trim(),
    timezone,
    onTrackThreshold: parseThreshold(onTrackThreshold),
    active,
  };
}

export type CentreFields = ReturnType<typeof toCentreFields>;
