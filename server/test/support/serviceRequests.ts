import type { Test } from 'supertest';
import type { Page } from '../../src/db/pagination.ts';
import type { HouseholdEvent } from '../../src/features/events/schemas.ts';
import { signBody } from '../../src/gateway/signatures.ts';
import type { EventType, SecurityMode } from '../../src/schemas/state.ts';
import { createApiClient } from './apiClient.ts';
import { buildImage } from './communityFactories.ts';
import type { TestComplex, TestResident, TestUser } from './factories.ts';
import type { ReportFields } from './gatewayMessages.ts';
import { fetchBody } from './householdRequests.ts';

export const sampleReports = {
  parcel: { type: 'parcel', parcelId: 'P-1', locker: 'A-12' },
  parcelCollected: { type: 'parcelCollected', parcelId: 'P-1' },
  visitor: { type: 'visitor', location: 'lobby' },
  vehicleEntry: { type: 'vehicleEntry', plate: '12가3456' },
  emergency: { type: 'emergency', kind: 'fire' },
  securityMode: { type: 'securityMode', mode: 'night' },
  elevatorStatus: {
    type: 'elevatorStatus',
    status: 'moving',
    currentFloor: 7,
    direction: 'up',
  },
  energyReading: {
    type: 'energyReading',
    month: '2030-03',
    utility: 'electric',
    amount: 300,
    amountUnit: 'kWh',
  },
  deviceState: {
    type: 'deviceState',
    externalId: 'ventilation',
    state: { level: 'high' },
  },
} satisfies Record<string, ReportFields>;

/** Throws unless the server accepts the report. */
export function sendReport(
  { gateway, household }: TestResident,
  fields: ReportFields,
): Promise<void> {
  return gateway.sendReport(household, fields);
}

export function sendBatch(
  { gateway, household }: TestResident,
  reports: ReportFields[],
) {
  return gateway.sendReports(
    reports.map(fields => gateway.buildReport(household, fields)),
  );
}

/** Sends `body` unchanged, signed with the secret of the complex unless signatureHeaders are given. */
export function sendRawBatch(
  { gateway: { connection } }: TestComplex,
  body: string,
  signatureHeaders: Record<string, string> = signBody(
    [connection.secret],
    body,
  ),
): Test {
  return createApiClient(connection.serverUrl)
    .post(`/gateway/complexes/${connection.complexId}/reports`)
    .type('json')
    .set(signatureHeaders)
    .send(body);
}

export async function fetchEvents(
  resident: TestResident,
  type: EventType,
): Promise<HouseholdEvent[]> {
  return (await fetchBody<Page<HouseholdEvent>>(resident, '/events', { type }))
    .items;
}

/** Returns the image as signed for `resident`. */
export async function reportVisitorImage(resident: TestResident) {
  const bytes = await buildImage(960, 720).png().toBuffer();
  await sendReport(resident, {
    ...sampleReports.visitor,
    imageBase64: bytes.toString('base64'),
  });
  return (await fetchEvents(resident, 'visitor'))[0]?.image;
}

export function setSecurityMode(user: TestUser, mode: SecurityMode): Test {
  return user.apiClient.put('/security-mode').send({ mode });
}

export function callElevator(user: TestUser): Test {
  return user.apiClient.post('/elevator-calls');
}

/** The default period includes defaultTestTime. */
export function reserveVisitorCar(
  user: TestUser,
  overrides: object = {},
): Test {
  return user.apiClient.post('/visitor-cars').send({
    plate: '12가3456',
    date: '2030-03-06',
    fromHour: 9,
    toHour: 12,
    ...overrides,
  });
}

export function cancelReservation(user: TestUser, reservationId: string): Test {
  return user.apiClient.delete(`/visitor-cars/${reservationId}`);
}

export function publishNotice(manager: TestUser, overrides: object = {}): Test {
  return manager.apiClient.post('/manager/notices').send({
    title: '단수 안내',
    body: '물탱크를 청소합니다.',
    pinned: false,
    ...overrides,
  });
}

/** Returns a request and its retry, which share one Idempotency-Key. Each is sent when awaited. */
export function buildRequestWithRetry(buildRequest: () => Test): [Test, Test] {
  const request = buildRequest();
  return [
    request,
    buildRequest().set('Idempotency-Key', request.get('Idempotency-Key')),
  ];
}
