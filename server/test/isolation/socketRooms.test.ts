import { beforeEach, describe, expect, it } from 'vitest';
import { createSocketPushSender } from '../../src/realtime/pushSender.ts';
import { createAutomation } from '../support/automationFactories.ts';
import {
  createBooking,
  createFacility,
  createPost,
  createVote,
  sendAbuseReport,
  sendBallot,
} from '../support/communityFactories.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import { createPendingMember } from '../support/factories.ts';
import {
  callElevator,
  publishNotice,
  reserveVisitorCar,
  sampleReports,
  sendReport,
  setSecurityMode,
} from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { createCallers } from './callers.ts';

const environment = useTestEnvironment({
  createPushSender: createSocketPushSender,
});

const householdNames = ['member', 'head'];
const residentNames = ['pending', ...householdNames, 'otherHousehold'];
const complexNames = [...residentNames, 'manager'];

const reportEmergency = ({ head }) => sendReport(head, sampleReports.emergency);
const sendNotice = ({ manager }) => publishNotice(manager);

describe.each(['the same', 'another'])('sockets on %s instance', instance => {
  let callers, records, sockets;

  beforeEach(async () => {
    callers = await createCallers(environment);
    records = {
      post: await createPost(callers.head),
      facility: await createFacility(callers.manager),
      vote: await createVote(callers.manager),
    };
    await environment.waitForJobs();
    const { url } =
      instance === 'another'
        ? await environment.startSecondServer()
        : environment.server;
    sockets = await Promise.all(
      Object.entries(callers)
        .filter(([, caller]) => caller.token)
        .map(async ([callerName, caller]) => ({
          callerName,
          recorder: await connectSocket(environment, caller, url),
        })),
    );
  });

  /** An instance writes a broadcast to all its recipients at once, so a later one arrives after it. */
  async function collectRecipientNames(eventName, minRecipientCount) {
    const getRecipients = () =>
      sockets.filter(
        ({ recorder }) => recorder.getPayloads(eventName).length > 0,
      );
    await waitUntil(
      `${minRecipientCount} sockets receive ${eventName}`,
      () => getRecipients().length >= minRecipientCount,
    );
    await environment.waitForJobs();
    environment.server.dependencies.realtime.emitEvent(
      'all',
      'gateway:status',
      {},
    );
    await Promise.all(
      sockets.map(({ recorder }) => recorder.waitForEvent('gateway:status')),
    );
    return getRecipients().map(({ callerName }) => callerName);
  }

  it.each([
    [
      'device:state',
      'a command',
      householdNames,
      ({ head }) => sendCommand(head, 'livingLight', { power: true }),
    ],
    [
      'security:changed',
      'a mode change',
      householdNames,
      ({ head }) => setSecurityMode(head, 'away'),
    ],
    [
      'elevator:changed',
      'a call',
      householdNames,
      ({ head }) => callElevator(head),
    ],
    [
      'visitorCars:changed',
      'a reservation',
      householdNames,
      ({ head }) => reserveVisitorCar(head),
    ],
    [
      'automations:changed',
      'a new automation',
      householdNames,
      ({ head }) => createAutomation(head),
    ],
    [
      'members:changed',
      'a link request',
      householdNames,
      ({ head }) => createPendingMember(environment, head),
    ],
    [
      'facilities:changed',
      'a booking',
      householdNames,
      ({ head, facility }) => createBooking(head, facility),
    ],
    [
      'vote:changed',
      'a ballot',
      householdNames,
      ({ head, vote }) => sendBallot(head, vote, 0),
    ],
    ['event:new', 'an emergency', householdNames, reportEmergency],
    ['push:message', 'an emergency', householdNames, reportEmergency],
    ['notice:new', 'a notice', complexNames, sendNotice],
    ['push:message', 'a notice', residentNames, sendNotice],
    ['post:new', 'a post', complexNames, ({ head }) => createPost(head)],
    [
      'moderation:changed',
      'an abuse report',
      ['manager'],
      ({ member, post }) => sendAbuseReport(member, post),
    ],
    [
      'feed:changed',
      'a block',
      ['member'],
      ({ member, head }) =>
        member.apiClient.put(`/blocked-users/${head.userId}`),
    ],
  ])(
    'receive %s after %s only as %j',
    async (eventName, _cause, expectedNames, triggerEvent) => {
      await triggerEvent({ ...callers, ...records });

      expect(
        await collectRecipientNames(eventName, expectedNames.length),
      ).toEqual(expectedNames);
    },
  );
});
