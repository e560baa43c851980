import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Clock } from '../../src/clock.ts';
import { getSingleRow, type Database } from '../../src/db/database.ts';
import { deriveGatewaySecret } from '../../src/features/complexes/gatewayEndpoint.ts';
import { featureKeySchema } from '../../src/features/complexes/schemas.ts';
import {
  complexes,
  type Complex,
} from '../../src/features/complexes/tables.ts';
import { hashRegistrationCode } from '../../src/features/households/registrationCodes.ts';
import {
  households,
  type Household,
} from '../../src/features/households/tables.ts';
import { formatSixDigitCode } from '../../src/schemas/text.ts';
import { FakeGateway } from './FakeGateway.ts';

/** The part of TestEnvironment that factories need. A server in another process can provide it too. */
export interface FactoryContext {
  db: Database;
  clock: Clock;
  serverUrl: string;
  serverSecret: string;
  registerCleanup(callback: () => unknown): void;
}

export interface TestComplex extends Complex {
  gateway: FakeGateway;
}

export interface TestHousehold extends Household {
  complex: TestComplex;
  registrationCode: string;
}

/** Creates a complex with every feature and its own running FakeGateway. */
export async function createComplex(
  context: FactoryContext,
  overrides: Partial<Complex> = {},
): Promise<TestComplex> {
  const gateway = new FakeGateway(context.clock);
  await gateway.start();
  context.registerCleanup(() => gateway.stop());
  const complex = getSingleRow(
    await context.db
      .insert(complexes)
      .values({
        name: '한빛마을 1단지',
        completedOn: '2023-05-01',
        iotEnabled: true,
        features: featureKeySchema.options,
        gatewayUrl: gateway.url,
        ...overrides,
      })
      .returning(),
  );
  gateway.connection = {
    serverUrl: context.serverUrl,
    complexId: complex.id,
    secret: deriveGatewaySecret(
      context.serverSecret,
      complex.gatewaySecretSalt,
    ),
  };
  return { ...complex, gateway };
}

/** Creates an unoccupied household. By default, units in a complex are 101/1201, 101/1202 and so on. */
export async function createHousehold(
  context: FactoryContext,
  options: { complex?: TestComplex; building?: string; unit?: string } = {},
): Promise<TestHousehold> {
  const { db, serverSecret } = context;
  const complex = options.complex ?? (await createComplex(context));
  const unit =
    options.unit ??
    String(
      1201 +
        (await db.$count(households, eq(households.complexId, complex.id))),
    );
  const address = {
    complexId: complex.id,
    building: options.building ?? '101',
    unit,
  };
  const registrationCode = formatSixDigitCode(randomInt(1, 1_000_000));
  const registrationCodeHash = hashRegistrationCode(
    serverSecret,
    address,
    registrationCode,
  );
  const household = getSingleRow(
    await db
      .insert(households)
      .values({ ...address, floor: 12, registrationCodeHash })
      .returning(),
  );
  return { ...household, complex, registrationCode };
}
