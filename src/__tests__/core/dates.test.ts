import { formatRelativeDay, formatTime, getMsUntilMidnight } from '@/core/dates';
import { SettableClock } from '../../../dev/node/SettableClock';

/** Thursday 7 January 2027, 23:30, five hours behind UTC. */
function createClock(): SettableClock {
  const clock = new SettableClock();
  clock.setTime('2027-01-08T04:30:00Z');
  clock.utcOffsetMinutes = -300;
  return clock;
}

it.each([
  ['2027-01-07T05:00:00Z', 'Today'],
  ['2027-01-07T04:59:00Z', 'Yesterday'],
  ['2027-01-01T12:00:00Z', 'Friday'],
  ['2026-12-31T12:00:00Z', '31 Dec 2026'],
  ['2027-01-09T12:00:00Z', '9 Jan'],
])('names the local day of %s as %s', (timestamp, expected) => {
  expect(formatRelativeDay(createClock(), timestamp)).toBe(expected);
});

it('formats the local time', () => {
  expect(formatTime(createClock(), '2027-01-07T14:05:00Z')).toBe('9:05');
});

it('measures the time to local midnight', () => {
  expect(getMsUntilMidnight(createClock())).toBe(30 * 60_000);
});
