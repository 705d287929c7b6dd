import type { Clock } from '@/services/Clock';

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

// The formatters use UTC because `toWallTime` has already applied the Clock's offset.
const createFormatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
const weekdayFormatter = createFormatter({ weekday: 'long' });
const dayMonthFormatter = createFormatter({ day: 'numeric', month: 'short' });
const fullDateFormatter = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

/** Returns a Date whose UTC fields equal the device's wall clock at `instant`. */
function toWallTime(clock: Clock, instant: Date): Date {
  return new Date(instant.getTime() + clock.getUtcOffsetMinutes(instant) * 60_000);
}

/** Returns the local calendar day as YYYY-MM-DD. */
export function getLocalDate(clock: Clock, instant: Date = clock.getTime()): string {
  return toWallTime(clock, instant).toISOString().slice(0, 10);
}

export function isToday(clock: Clock, timestamp: string): boolean {
  return getLocalDate(clock, new Date(timestamp)) === getLocalDate(clock);
}

export function getMsUntilMidnight(clock: Clock): number {
  return MS_PER_DAY - (toWallTime(clock, clock.getTime()).getTime() % MS_PER_DAY);
}

/** Returns text such as "9:32". */
export function formatTime(clock: Clock, timestamp: string): string {
  const wallTime = toWallTime(clock, new Date(timestamp));
  return `${wallTime.getUTCHours()}:${String(wallTime.getUTCMinutes()).padStart(2, '0')}`;
}

/** Returns text such as "7 Jan 2027". */
export function formatDate(clock: Clock, timestamp: string): string {
  return fullDateFormatter.format(toWallTime(clock, new Date(timestamp)));
}

/** Returns "Today", "Yesterday", a weekday within the past week, or a date. */
export function formatRelativeDay(clock: Clock, timestamp: string): string {
  const today = new Date(getLocalDate(clock));
  const day = new Date(getLocalDate(clock, new Date(timestamp)));
  const elapsedDayCount = (today.getTime() - day.getTime()) / MS_PER_DAY;
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  if (elapsedDayCount > 1 && elapsedDayCount < 7) return weekdayFormatter.format(day);
  const isThisYear = day.getUTCFullYear() === today.getUTCFullYear();
  return (isThisYear ? dayMonthFormatter : fullDateFormatter).format(day);
}
