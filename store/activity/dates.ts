/** The local date of `timestamp`, as YYYY-MM-DD. These strings sort in date order. */
export function getLocalDate(timestamp: number): string {
  const date = new Date(timestamp);
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** The first instant of the local day `dayOffset` days from the one that holds `timestamp`. */
export function getDayStart(timestamp: number, dayOffset = 0): number {
  const date = new Date(timestamp);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

export interface TimeSpan {
  startedAt: number;
  endedAt: number;
}

export function splitAtMidnight({ startedAt, endedAt }: TimeSpan): TimeSpan[] {
  const midnight = getDayStart(startedAt, 1);
  if (endedAt <= midnight) return [{ startedAt, endedAt }];
  return [{ startedAt, endedAt: midnight }, ...splitAtMidnight({ startedAt: midnight, endedAt })];
}
