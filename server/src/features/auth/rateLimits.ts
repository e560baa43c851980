import type { RateLimit } from '../../http/RateLimiter.ts';

/** High and short, because all residents of a complex can share one IP address. */
export const authRequestsPerIp: RateLimit = {
  name: 'authPerIp',
  maxAttemptCount: 1200,
  windowSeconds: 60,
};

/** Lower than signInsPerEmail, so that one client cannot lock the owner out. */
export const signInsPerEmailAndIp: RateLimit = {
  name: 'signInPerEmailAndIp',
  maxAttemptCount: 10,
  windowSeconds: 900,
};

export const signInsPerEmail: RateLimit = {
  name: 'signInPerEmail',
  maxAttemptCount: 30,
  windowSeconds: 900,
};

export const mailsPerEmail: RateLimit = {
  name: 'mailPerEmail',
  maxAttemptCount: 5,
  windowSeconds: 3600,
};

export const passwordChecksPerUser: RateLimit = {
  name: 'passwordCheckPerUser',
  maxAttemptCount: 10,
  windowSeconds: 900,
};
