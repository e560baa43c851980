import { describe, expect, it } from 'vitest';
import { deleteAccount } from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  createAutomation,
  sendManualTrigger,
} from '../support/automationFactories.ts';
import {
  createBooking,
  createFacility,
} from '../support/communityFactories.ts';
import { fetchDashboard } from '../support/deviceRequests.ts';
import { createManager, createResident } from '../support/factories.ts';
import {
  createNextOccupant,
  fetchBody,
  leaveHousehold,
  requestOccupancyTermination,
} from '../support/householdRequests.ts';
import {
  callElevator,
  cancelReservation,
  fetchEvents,
  reserveVisitorCar,
  sampleReports,
  sendBatch,
  sendReport,
  setSecurityMode,
} from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const recordLists = [
  ['/control-logs', 'items'],
  ['/events?type=parcel', 'items'],
  ['/events?type=visitor', 'items'],
  ['/events?type=vehicleEntry', 'items'],
  ['/events?type=emergency', 'items'],
  ['/visitor-cars', 'activeReservations'],
  ['/visitor-cars', 'recentPlates'],
  ['/visitor-cars/history', 'items'],
  ['/bookings', 'items'],
  ['/automations'],
  ['/energy'],
];

async function findNonEmptyLists(resident) {
  const nonEmptyLists = [];
  for (const [path, property] of recordLists) {
    const body = await fetchBody(resident, path);
    if ((property ? body[property] : body).length > 0) {
      nonEmptyLists.push([path, property]);
    }
  }
  return nonEmptyLists;
}

async function createRecordsOfEveryKind(resident, manager) {
  await createBooking(resident, await createFacility(manager));
  await getSuccessBody(
    sendManualTrigger(resident, await createAutomation(resident)),
  );
  const reservation = await getSuccessBody(reserveVisitorCar(resident));
  await cancelReservation(resident, reservation.id);
  await reserveVisitorCar(resident);
  await sendBatch(resident, Object.values(sampleReports));
  await setSecurityMode(resident, 'away');
  await environment.waitForJobs();
}

describe.each([
  ['the last member leaves', head => leaveHousehold(head)],
  ['the last member deletes the account', head => deleteAccount(head)],
  [
    'a manager terminates the occupancy',
    (head, manager) => requestOccupancyTermination(manager, head.household),
  ],
])('after %s', (_name, sendTermination) => {
  it('the next occupant sees no record of the previous one', async () => {
    const head = await createResident(environment);
    const manager = await createManager(environment, head.complex);
    await createRecordsOfEveryKind(head, manager);
    expect(await findNonEmptyLists(head)).toHaveLength(11);

    await getSuccessBody(sendTermination(head, manager));

    const nextOccupant = await createNextOccupant(environment, head);
    expect(await findNonEmptyLists(nextOccupant)).toEqual([]);
    expect(await fetchBody(nextOccupant, '/household/members')).toHaveLength(1);
    expect(await fetchDashboard(nextOccupant)).toMatchObject({
      security: { mode: 'away', changedAt: null, changedByName: null },
      elevator: { call: null },
      visitors: { latestAt: null },
      vehicleEntries: { latestAt: null },
    });
  });
});

it.each([
  ['a security mode change', head => setSecurityMode(head, 'away')],
  ['an elevator call', callElevator],
])(
  'hides %s that the gateway confirms after the occupancy ended',
  async (_name, sendRequest) => {
    const head = await createResident(environment);
    head.gateway.onRequest = ({ commandId }) =>
      commandId && leaveHousehold(head);

    await sendRequest(head);

    const nextOccupant = await createNextOccupant(environment, head);
    expect(await fetchDashboard(nextOccupant)).toMatchObject({
      security: { changedAt: null },
      elevator: { call: null },
    });
  },
);

describe('a report that arrives after the occupancy ended', () => {
  async function replaceOccupant() {
    const head = await createResident(environment);
    environment.clock.setTime('2030-04-01T00:30:00+09:00');
    await leaveHousehold(head);
    environment.clock.setTime('2030-05-10T10:00:00+09:00');
    return createNextOccupant(environment, head);
  }

  it('is dropped if it was observed before the end', async () => {
    const nextOccupant = await replaceOccupant();

    const { body } = await sendBatch(
      nextOccupant,
      Object.values(sampleReports).map(report => ({
        ...report,
        observedAt: '2030-04-01T00:29:00+09:00',
      })),
    );

    expect(body.rejected).toEqual([]);
    expect(await findNonEmptyLists(nextOccupant)).toEqual([]);
  });

  it('is applied if it was observed after the end', async () => {
    const nextOccupant = await replaceOccupant();

    await sendReport(nextOccupant, sampleReports.parcel);

    expect(await fetchEvents(nextOccupant, 'parcel')).toHaveLength(1);
  });

  it.each([
    ['2030-03', 0],
    ['2030-04', 0],
    ['2030-05', 1],
  ])('with energy for %s gives %i utilities', async (month, expectedCount) => {
    const nextOccupant = await replaceOccupant();

    await sendReport(nextOccupant, { ...sampleReports.energyReading, month });

    expect(await fetchBody(nextOccupant, '/energy')).toHaveLength(
      expectedCount,
    );
  });
});
