import type { Clock } from '@/services/Clock';
import { devSettings } from '../devSettings';

export const browserClock: Clock = {
  getTime() {
    const time = new Date();
    time.setDate(time.getDate() + devSettings.getState().clockOffsetDays);
    return time;
  },
  getUtcOffsetMinutes: instant => -instant.getTimezoneOffset(),
};
