import { Duration, type DurationLikeObject } from 'luxon';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function addDuration(instant: Date, duration: DurationLikeObject): Date {
  return new Date(instant.getTime() + Duration.fromObject(duration).toMillis());
}

export function subtractDuration(
  instant: Date,
  duration: DurationLikeObject,
): Date {
  return new Date(instant.getTime() - Duration.fromObject(duration).toMillis());
}
