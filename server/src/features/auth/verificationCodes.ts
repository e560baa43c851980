import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { addDuration } from '../../clock.ts';
import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { FieldValidationError, UnavailableError } from '../../errors.ts';
import { areHashesEqual, computeKeyedHash } from '../../hashing.ts';
import { formatSixDigitCode } from '../../schemas/text.ts';
import type { AnonymousCaller } from '../access/callers.ts';
import { users } from '../users/tables.ts';
import { authRequestsPerIp, mailsPerEmail } from './rateLimits.ts';
import type { VerificationPurpose, VerificationRequest } from './schemas.ts';
import { verificationCodes } from './tables.ts';
import {
  buildIneligibleAddressMail,
  buildVerificationMail,
} from './verificationMail.ts';

const codeLifetimeMinutes = 10;
const maxAttemptCount = 5;

interface VerificationTarget {
  email: string;
  purpose: VerificationPurpose;
}

export class InvalidVerificationCodeError extends FieldValidationError {
  constructor() {
    super(
      'verificationCode',
      'invalid_verification_code',
      'verificationCode is incorrect, consumed or expired',
    );
  }
}

function hasTarget({ email, purpose }: VerificationTarget) {
  return and(
    eq(verificationCodes.email, email),
    eq(verificationCodes.purpose, purpose),
  );
}

function hashVerificationCode(
  serverSecret: string,
  { email, purpose }: VerificationTarget,
  verificationCode: string,
) {
  return computeKeyedHash(serverSecret, 'verificationCode', [
    email,
    purpose,
    verificationCode,
  ]);
}

/** Returns undefined if the current code was issued for the same idempotencyKey. */
async function issueVerificationCode(
  { db, config, clock }: ServiceDependencies,
  target: VerificationTarget,
  idempotencyKey: string,
): Promise<string | undefined> {
  const verificationCode = formatSixDigitCode(randomInt(1_000_000));
  const row = {
    email: target.email,
    purpose: target.purpose,
    codeHash: hashVerificationCode(
      config.serverSecret,
      target,
      verificationCode,
    ),
    attemptCount: 0,
    consumed: false,
    idempotencyKey,
    expiresAt: addDuration(clock.now(), { minutes: codeLifetimeMinutes }),
  };
  const { rowCount } = await db
    .insert(verificationCodes)
    .values(row)
    .onConflictDoUpdate({
      target: [verificationCodes.email, verificationCodes.purpose],
      set: row,
      setWhere: sql`${verificationCodes.idempotencyKey} is distinct from ${idempotencyKey}`,
    });
  return rowCount === 0 ? undefined : verificationCode;
}

/** Sends a mail in every case, so that only the owner of the address learns whether it has an account. */
export async function sendVerificationMail(
  dependencies: ServiceDependencies,
  { ipAddress }: AnonymousCaller,
  request: VerificationRequest,
  idempotencyKey: string,
): Promise<void> {
  const { db, rateLimiter, mailer, logger } = dependencies;
  await rateLimiter.consumeAttempt(mailsPerEmail, request.email);
  await rateLimiter.consumeAttempt(authRequestsPerIp, ipAddress);

  const verificationCode = await issueVerificationCode(
    dependencies,
    request,
    idempotencyKey,
  );
  if (!verificationCode) {
    return;
  }
  const hasAccount =
    (await db.$count(users, eq(users.authSubject, request.email))) > 0;
  const isEligible = request.purpose === 'signUp' ? !hasAccount : hasAccount;
  try {
    await mailer.sendMail(
      isEligible
        ? buildVerificationMail(request, verificationCode, codeLifetimeMinutes)
        : buildIneligibleAddressMail(request),
    );
  } catch (error) {
    logger.error({ err: error }, 'SMTP delivery failed');
    await db
      .update(verificationCodes)
      .set({ idempotencyKey: null })
      .where(hasTarget(request));
    throw new UnavailableError(
      'mail_unavailable',
      'The SMTP server did not accept the message',
    );
  }
}

/** Runs outside the caller's transaction, so that a failed attempt is counted. */
export async function checkVerificationCode(
  { db, config, clock }: ServiceDependencies,
  target: VerificationTarget,
  verificationCode: string,
): Promise<void> {
  const [row] = await db
    .update(verificationCodes)
    .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
    .where(
      and(
        hasTarget(target),
        lt(verificationCodes.attemptCount, maxAttemptCount),
        gt(verificationCodes.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (
    !row ||
    !areHashesEqual(
      row.codeHash,
      hashVerificationCode(config.serverSecret, target, verificationCode),
    )
  ) {
    throw new InvalidVerificationCodeError();
  }
}

/** Returns false if the code was already consumed. */
export async function consumeVerificationCode(
  transaction: Transaction,
  target: VerificationTarget,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(verificationCodes)
    .set({ consumed: true })
    .where(and(hasTarget(target), eq(verificationCodes.consumed, false)));
  return rowCount === 1;
}

export async function deleteExpiredVerificationCodes({
  db,
  clock,
}: ServiceDependencies): Promise<void> {
  await db
    .delete(verificationCodes)
    .where(lte(verificationCodes.expiresAt, clock.now()));
}
