import type { DurationLikeObject } from 'luxon';
import { addDuration, type Clock } from '../../src/clock.ts';

/** A Wednesday. */
export const defaultTestTime = '2030-03-06T10:00:00+09:00';

export class FakeClock implements Clock {
  private currentTime = new Date(defaultTestTime);

  now(): Date {
    return this.currentTime;
  }

  setTime(isoTimestamp: string): void {
    this.currentTime = new Date(isoTimestamp);
  }

  advanceTime(duration: DurationLikeObject): void {
    this.currentTime = addDuration(this.currentTime, duration);
  }
}
