import { fileURLToPath } from 'node:url';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../../src/db/database.ts';
import type { ServiceDependencies } from '../../src/dependencies.ts';
import { complexes } from '../../src/features/complexes/tables.ts';
import { publishConsentDocument } from '../../src/features/consent/consent.ts';
import { readConsentFiles } from '../../src/features/consent/consentFiles.ts';
import { communityOnlyPosts, iotComplexPosts } from './communityContent.ts';
import { seedCommunity } from './seedCommunity.ts';
import { seedDevices } from './seedDevices.ts';
import { iotComplexId, seedResidents } from './seedResidents.ts';
import { seedServices } from './seedServices.ts';

const consentDirectory = fileURLToPath(
  new URL('../../consent', import.meta.url),
);

/** Seeds an empty database and leaves a seeded one unchanged. */
export async function seedDatabase(
  dependencies: ServiceDependencies,
): Promise<void> {
  const { db, clock, config } = dependencies;
  if ((await db.$count(complexes, eq(complexes.id, iotComplexId))) > 0) {
    return;
  }
  if ((await db.$count(complexes)) > 0) {
    throw new Error(
      'DATABASE_URL names a database with complexes that are not seed data; test logins must not be added to it',
    );
  }
  const consentVersion = await publishConsentDocument(
    dependencies,
    await readConsentFiles(consentDirectory),
  );
  await runTransaction(db, async transaction => {
    const { iotContext, communityOnlyContext } = await seedResidents({
      transaction,
      consentVersion,
      now: clock.now(),
      serverSecret: config.serverSecret,
    });
    await seedDevices(iotContext);
    await seedServices(iotContext);
    await seedCommunity(iotContext, iotComplexPosts);
    await seedCommunity(communityOnlyContext, communityOnlyPosts);
  });
}
