import { once } from 'node:events';
import { and, eq } from 'drizzle-orm';
import express from 'express';
import { getSingleRow, type Database } from '../src/db/database.ts';
import type { ServiceDependencies } from '../src/dependencies.ts';
import { deriveGatewaySecret } from '../src/features/complexes/gatewayEndpoint.ts';
import { complexes } from '../src/features/complexes/tables.ts';
import { devices } from '../src/features/devices/tables.ts';
import { households } from '../src/features/households/tables.ts';
import { securityStates } from '../src/features/security/tables.ts';
import { FakeGateway } from '../test/support/FakeGateway.ts';
import { getGatewayControlPort } from './developmentConfig.ts';
import {
  gatewaySimulations,
  simulateElevatorTrip,
} from './gatewaySimulations.ts';
import { buildSeedDevices } from './seedData/buildSeedDevices.ts';
import { iotComplexId, seedAddress } from './seedData/seedResidents.ts';

/** FakeGateway keeps its state in memory, so it continues from the state that the server last stored. */
async function restoreGatewayState(
  db: Database,
  gateway: FakeGateway,
): Promise<void> {
  gateway.getHousehold(seedAddress).devices = buildSeedDevices();
  const rows = await db
    .select({
      household: households,
      device: devices,
      securityMode: securityStates.mode,
    })
    .from(devices)
    .innerJoin(
      households,
      and(
        eq(households.id, devices.householdId),
        eq(households.complexId, iotComplexId),
      ),
    )
    .innerJoin(securityStates, eq(securityStates.householdId, households.id));
  for (const { household, device, securityMode } of rows) {
    const fakeHousehold = gateway.getHousehold(household);
    fakeHousehold.securityMode = securityMode;
    // The database can have a device that the current seed data lacks.
    const fakeDevice = fakeHousehold.devices.find(
      ({ externalId }) => externalId === device.externalId,
    );
    if (fakeDevice) {
      fakeDevice.state = device.state;
    }
  }
}

/** Starts FakeGateway and the loopback endpoint of `npm run dev:gateway`. Returns a function that stops both. */
export async function startDevelopmentGateway({
  db,
  clock,
  config,
}: ServiceDependencies): Promise<() => Promise<void>> {
  const gateway = new FakeGateway(clock);
  await gateway.start();
  const complex = getSingleRow(
    await db
      .update(complexes)
      .set({ gatewayUrl: gateway.url })
      .where(eq(complexes.id, iotComplexId))
      .returning(),
  );
  gateway.connection = {
    serverUrl: `http://127.0.0.1:${config.port}`,
    complexId: complex.id,
    secret: deriveGatewaySecret(config.serverSecret, complex.gatewaySecretSalt),
  };
  gateway.onRequest = request => {
    if (
      request.operation === 'elevator-call' &&
      gateway.delayMs === 0 &&
      gateway.failureMode === 'none'
    ) {
      simulateElevatorTrip(gateway, request, request.floor).catch(
        console.error,
      );
    }
  };
  await restoreGatewayState(db, gateway);

  const controlApp = express();
  for (const [name, runSimulation] of Object.entries(gatewaySimulations)) {
    controlApp.post(`/${name}`, async (_request, response) => {
      await runSimulation(gateway);
      response.status(204).end();
    });
  }
  const controlServer = controlApp.listen(
    getGatewayControlPort(config),
    '127.0.0.1',
  );
  await once(controlServer, 'listening');
  return async () => {
    controlServer.close();
    await gateway.stop();
  };
}
