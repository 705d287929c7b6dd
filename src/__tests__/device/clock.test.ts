import { clock } from '@/device/clock';

test('the offset is positive east of Greenwich', () => {
  const instantInIndia = Object.assign(new Date(), { getTimezoneOffset: () => -330 });
  expect(clock.getUtcOffsetMinutes(instantInIndia)).toBe(330);
});
