import { normaliseDigits } from '@/i18n/normaliseDigits';

const timePattern = /^(\d{1,2}?)(?:[:.,\s-]?(\d{2}))?\s*(?:([ap])\.?m?\.?)?$/i;

/** Reads "17:30", "1730", "17.30", "9" or "5:30 pm". Returns HH:MM, or null for anything else. */
export function parseTimeOfDay(text: string): string | null {
  const asciiText = normaliseDigits(text.trim());
  const [, hourText, minuteText = '00', period] = timePattern.exec(asciiText) ?? [];
  if (!hourText || Number(minuteText) > 59) return null;

  let hour = Number(hourText);
  if (period) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (period.toLowerCase() === 'p' ? 12 : 0);
  }
  return hour > 23 ? null : `${String(hour).padStart(2, '0')}:${minuteText}`;
}
