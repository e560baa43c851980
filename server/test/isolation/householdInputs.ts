import {
  buildAutomationInput,
  buildDeviceCondition,
  buildTimeCondition,
  createAutomation,
} from '../support/automationFactories.ts';
import type { TestResident } from '../support/factories.ts';
import type { Fixture } from './fixture.ts';
import {
  buildEmptyInput,
  buildImageInput,
  type InputBuilder,
} from './inputBuilder.ts';

function buildAutomationBody(resident: TestResident) {
  return buildAutomationInput(resident, {
    conditions: [
      buildTimeCondition('07:00', [1]),
      buildDeviceCondition(resident, 'ventilation', 'level', 'off'),
    ],
  });
}

function buildAutomationPath({ automation }: Fixture) {
  return { path: { automationId: automation.id } };
}

export const householdInputs = {
  getDashboard: buildEmptyInput,
  listControlHistory: buildEmptyInput,
  sendDeviceCommand: ({ head }) => ({
    path: { deviceId: head.deviceIds.livingLight },
    body: { command: { brightness: 50 } },
  }),
  listDeviceHistory: ({ head }) => ({
    path: { deviceId: head.deviceIds.livingLight },
  }),

  listMembers: buildEmptyInput,
  approveMember: ({ pending }) => ({
    path: { membershipId: pending.membershipId },
  }),
  removeMember: ({ member }) => ({
    path: { membershipId: member.membershipId },
  }),
  transferHeadRole: ({ member }) => ({
    path: { membershipId: member.membershipId },
  }),

  setSecurityMode: () => ({ body: { mode: 'away' } }),
  callElevator: buildEmptyInput,
  getEnergyUsage: buildEmptyInput,
  getReservationOverview: buildEmptyInput,
  listPastReservations: buildEmptyInput,
  createReservation: ({ head }, caller) => ({
    body: {
      plate: caller === head ? '12가3456' : '34나5678',
      date: '2030-03-07',
      fromHour: 9,
      toHour: 18,
    },
  }),
  cancelReservation: ({ reservation }) => ({
    path: { reservationId: reservation.id },
  }),
  listEvents: () => ({ query: { type: 'parcel' } }),
  // A visitor image has the id of its event.
  markEventsRead: ({ visitorImage }) => ({
    path: { eventId: visitorImage.id },
  }),
  getVisitorImage: (fixture, caller) =>
    buildImageInput(fixture, caller, {
      collection: 'visitor-images',
      imageId: fixture.visitorImage.id,
    }),

  listAutomations: buildEmptyInput,
  // A caller without a household has no deviceIds, and sends those of the head.
  createAutomation: ({ head }, caller) => ({
    body: buildAutomationBody({ ...head, ...caller }),
  }),
  updateAutomation: fixture => ({
    ...buildAutomationPath(fixture),
    body: buildAutomationBody(fixture.head),
  }),
  setAutomationEnabled: fixture => ({
    ...buildAutomationPath(fixture),
    body: { enabled: false },
  }),
  listAutomationRuns: buildAutomationPath,
  deleteAutomation: async ({ head }) => ({
    path: { automationId: (await createAutomation(head)).id },
  }),
  runAutomation: async ({ head }) => ({
    path: { automationId: (await createAutomation(head)).id },
  }),
} satisfies Record<string, InputBuilder>;
