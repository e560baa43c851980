import { desc, eq } from 'drizzle-orm';
import { getSingleRow, runTransaction } from '../../db/database.ts';
import type {
  OperatorDependencies,
  ServiceDependencies,
} from '../../dependencies.ts';
import { ConflictError, UnavailableError } from '../../errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { users } from '../users/tables.ts';
import type { ConsentDocument } from './schemas.ts';
import { consentDocuments } from './tables.ts';

export async function getConsentDocument({
  db,
}: OperatorDependencies): Promise<ConsentDocument> {
  const [document] = await db
    .select()
    .from(consentDocuments)
    .orderBy(desc(consentDocuments.version))
    .limit(1);
  if (!document) {
    throw new UnavailableError(
      'consent_not_published',
      'No consent document exists; run publish-consent',
    );
  }
  return { ...document, version: String(document.version) };
}

export async function recordConsent(
  dependencies: ServiceDependencies,
  userId: string,
  version: string,
): Promise<void> {
  const { db, clock, realtime } = dependencies;
  const currentDocument = await getConsentDocument(dependencies);
  if (version !== currentDocument.version) {
    throw new ConflictError(
      'consent_version_outdated',
      `version (${version}) is not the current consent version (${currentDocument.version})`,
    );
  }
  await db
    .update(users)
    .set({ consentVersion: version, consentAt: clock.now() })
    .where(eq(users.id, userId));
  realtime.disconnectRoom(`user:${userId}`);
}

/** Returns the new version. Every user must consent to it before using the API again. */
export async function publishConsentDocument(
  { db, clock }: OperatorDependencies,
  texts: Omit<ConsentDocument, 'version'>,
): Promise<string> {
  return runTransaction(db, async transaction => {
    const document = getSingleRow(
      await transaction
        .insert(consentDocuments)
        .values({ ...texts, publishedAt: clock.now() })
        .returning(),
    );
    await enqueueJob(transaction, 'disconnectSockets', { room: 'all' });
    return String(document.version);
  });
}
