const padNumber = (value: number) => String(value).padStart(2, '0');

/** Returns "+05:30" for 330. */
export function formatOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const minutes = Math.abs(utcOffsetMinutes);
  return `${sign}${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}

/** Formats an instant as RFC 3339 at a centre's UTC offset, as the server does. */
export function toCentreTimestamp(timeMs: number, utcOffsetMinutes: number): string {
  const localTime = new Date(timeMs + utcOffsetMinutes * 60_000).toISOString().slice(0, -1);
  return localTime + formatOffset(utcOffsetMinutes);
}

/** Returns the centre's date, as YYYY-MM-DD, at an instant. */
export function toCentreDate(timeMs: number, utcOffsetMinutes: number): string {
  return toCentreTimestamp(timeMs, utcOffsetMinutes).slice(0, 10);
}
