import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { automations } from '../../src/features/automations/tables.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  buildTimeCondition,
  createAutomation,
} from '../support/automationFactories.ts';
import {
  createBooking,
  createFacility,
} from '../support/communityFactories.ts';
import { fetchDevice } from '../support/deviceRequests.ts';
import {
  createComplex,
  createHousehold,
  createManager,
  createResident,
} from '../support/factories.ts';
import { FakeGateway } from '../support/FakeGateway.ts';
import { reserveVisitorCar } from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { runComplexCommand } from './support/runCommand.ts';

const environment = useTestEnvironment();

function runUpdateCommand(complex, ...options) {
  return runComplexCommand(environment, 'update-complex', complex, options);
}

function reserveVisit(resident) {
  return getSuccessBody(
    reserveVisitorCar(resident, {
      date: '2030-03-07',
      fromHour: 10,
      toHour: 12,
    }),
  );
}

async function startReplacementGateway(complex) {
  const gateway = new FakeGateway(environment.clock);
  gateway.connection = complex.gateway.connection;
  await gateway.start();
  environment.registerCleanup(() => gateway.stop());
  return gateway;
}

describe('update-complex', () => {
  it('keeps the settings that are not given', async () => {
    const complex = await createComplex(environment, { features: ['parcel'] });
    const { apiClient } = await createResident(environment, { complex });

    await runUpdateCommand(complex, '--name=새빛마을');

    expect((await apiClient.get('/me')).body.complex).toMatchObject({
      name: '새빛마을',
      homeControlAvailable: true,
      features: ['parcel'],
    });
  });

  it('disconnects sockets, so that clients refetch', async () => {
    const resident = await createResident(environment);
    const recorder = await connectSocket(environment, resident);

    await runUpdateCommand(resident.complex, '--no-iot');

    await expect(recorder.waitForDisconnect()).resolves.toBeUndefined();
  });

  it('rejects the name and address of another complex', async () => {
    await createComplex(environment, { name: '푸른마을', address: '세종' });
    const complex = await createComplex(environment);

    const { stderr } = await runUpdateCommand(
      complex,
      '--name=푸른마을',
      '--address=세종',
    );

    expect(stderr).toBe(
      'error: Another complex has name "푸른마을" and address "세종"',
    );
  });

  it('rejects --iot for a complex without a gateway URL', async () => {
    const complex = await createComplex(environment, {
      iotEnabled: false,
      gatewayUrl: null,
    });

    const { stderr } = await runUpdateCommand(complex, '--iot');

    expect(stderr).toBe('error: A complex with home IoT needs --gateway-url');
  });

  it('rejects a call without settings', async () => {
    const { stderr } = await runUpdateCommand(await createComplex(environment));

    expect(stderr).toBe('error: Pass at least one setting to change');
  });
});

describe('a change of services', () => {
  it('publishes a notice in both languages', async () => {
    const complex = await createComplex(environment, { features: ['energy'] });
    const { apiClient } = await createResident(environment, { complex });

    await runUpdateCommand(complex, '--features=elevator');

    expect((await apiClient.get('/notices')).body.items).toMatchObject([
      {
        body: '새로 이용할 수 있는 서비스입니다.\n• 엘리베이터 호출\n\n제공이 종료된 서비스입니다.\n• 에너지 사용량',
        englishBody:
          'These services are now available:\n• Elevator call\n\nThese services have ended:\n• Energy usage',
      },
    ]);
  });

  it('announces the end of every service when IoT is turned off', async () => {
    const complex = await createComplex(environment, { features: ['parcel'] });
    const { apiClient } = await createResident(environment, { complex });

    await runUpdateCommand(complex, '--no-iot');

    expect((await apiClient.get('/notices')).body.items).toMatchObject([
      { englishBody: 'These services have ended:\n• Home control\n• Parcels' },
    ]);
  });

  it('publishes no notice while IoT is off', async () => {
    const complex = await createComplex(environment, { iotEnabled: false });
    const { apiClient } = await createResident(environment, { complex });

    const { exitCode } = await runUpdateCommand(complex, '--features=parcel');

    expect(exitCode).toBe(0);
    expect((await apiClient.get('/notices')).body.items).toEqual([]);
  });

  it('syncs only occupied households when IoT is turned on', async () => {
    const complex = await createComplex(environment, { iotEnabled: false });
    await createResident(environment, { complex });
    await createHousehold(environment, { complex });

    await runUpdateCommand(complex, '--iot');

    expect(complex.gateway.getRequests('household')).toMatchObject([
      { unit: '1201' },
    ]);
  });
});

describe('a new gateway URL', () => {
  it('syncs devices from the new gateway', async () => {
    const resident = await createResident(environment);
    const gateway = await startReplacementGateway(resident.complex);
    gateway.getDevice(resident.household, 'ventilation').state.level = 'high';
    environment.clock.advanceTime({ minutes: 1 });

    await runUpdateCommand(resident.complex, '--gateway-url', gateway.url);

    expect((await fetchDevice(resident, 'ventilation')).state).toEqual({
      level: 'high',
    });
  });

  it('delivers active reservations to the new gateway', async () => {
    const resident = await createResident(environment);
    const { id } = await reserveVisit(resident);
    await environment.waitForJobs();
    const gateway = await startReplacementGateway(resident.complex);

    await runUpdateCommand(resident.complex, '--gateway-url', gateway.url);

    expect(gateway.reservations.get(id)).toMatchObject({ plate: '12가3456' });
  });
});

describe('a change from UTC+9 to UTC+8', () => {
  const timeZoneOption = '--time-zone=Asia/Shanghai';

  it('reschedules time automations', async () => {
    const resident = await createResident(environment);
    const { complex } = resident;
    await createAutomation(resident, {
      conditions: [buildTimeCondition('07:00', [4])],
    });

    await runUpdateCommand(complex, timeZoneOption);

    const [{ nextRunAt }] = await environment.db
      .select()
      .from(automations)
      .where(eq(automations.complexId, complex.id));
    expect(nextRunAt).toEqual(new Date('2030-03-07T07:00+08:00'));
  });

  it('keeps the local times of consecutive bookings', async () => {
    const resident = await createResident(environment);
    const manager = await createManager(environment, resident.complex);
    const facility = await createFacility(manager);
    await createBooking(resident, facility, '2030-03-07T09:00:00+09:00');
    await createBooking(resident, facility, '2030-03-07T10:00:00+09:00');

    await runUpdateCommand(resident.complex, timeZoneOption);

    expect(
      (await resident.apiClient.get('/bookings')).body.items,
    ).toMatchObject([
      { start: '2030-03-07T01:00:00.000Z', status: 'booked' },
      { start: '2030-03-07T02:00:00.000Z', status: 'booked' },
    ]);
  });

  it('sends the gateway the new period of a reservation', async () => {
    const resident = await createResident(environment);
    const { id } = await reserveVisit(resident);
    await environment.waitForJobs();

    await runUpdateCommand(resident.complex, timeZoneOption);

    expect(resident.gateway.reservations.get(id)).toMatchObject({
      startsAt: '2030-03-07T02:00:00.000Z',
      endsAt: '2030-03-07T04:00:00.000Z',
    });
  });
});
