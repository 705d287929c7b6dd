import type { Clock } from '@/services/Clock';

/** Follows the system time, in UTC, until `setTime` stops it. */
export class SettableClock implements Clock {
  utcOffsetMinutes = 0;
  private fixedTimeMs: number | undefined;

  setTime(time: Date | string): void {
    this.fixedTimeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.fixedTimeMs = this.getTime().getTime() + durationMs;
  }

  getTime(): Date {
    return new Date(this.fixedTimeMs ?? Date.now());
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }
}
