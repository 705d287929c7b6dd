import type { Clock } from '@/services/Clock';

export const clock: Clock = {
  getTime: () => new Date(),
  getUtcOffsetMinutes: instant => -instant.getTimezoneOffset(),
};
