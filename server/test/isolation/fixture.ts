import assert from 'node:assert';
import { getSuccessBody } from '../support/apiClient.ts';
import { createAutomation } from '../support/automationFactories.ts';
import {
  createBooking,
  createComment,
  createFacility,
  createPost,
  createVote,
  sendAbuseReport,
  sendBallot,
  uploadImage,
} from '../support/communityFactories.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import {
  cancelReservation,
  publishNotice,
  reportVisitorImage,
  reserveVisitorCar,
  sampleReports,
  sendReport,
  setSecurityMode,
} from '../support/serviceRequests.ts';
import type { TestEnvironment } from '../support/TestEnvironment.ts';
import {
  createCallers,
  memberDisplayName,
  type CallerName,
  type Callers,
} from './callers.ts';

const activePlate = '987하6543';
const cancelledPlate = '987허6543';
const lockerLabel = 'PrivateLocker';
const energyAmount = 98765.4321;

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function createHouseholdRecords({ member }: Callers) {
  const [automation, visitorImage, reservation, cancelledReservation] =
    await Promise.all([
      createAutomation(member),
      reportVisitorImage(member),
      getSuccessBody(reserveVisitorCar(member, { plate: activePlate })),
      getSuccessBody(reserveVisitorCar(member, { plate: cancelledPlate })),
      getSuccessBody(sendCommand(member, 'livingLight', { power: true })),
      getSuccessBody(setSecurityMode(member, 'night')),
      sendReport(member, { ...sampleReports.parcel, locker: lockerLabel }),
      sendReport(member, {
        ...sampleReports.energyReading,
        amount: energyAmount,
      }),
    ]);
  await getSuccessBody(cancelReservation(member, cancelledReservation.id));
  assert(visitorImage, 'The visitor event has no image');
  return { automation, visitorImage, reservation };
}

async function createCommunityRecords({ head, member, manager }: Callers) {
  const [postImage, notice, facility, vote] = await Promise.all([
    uploadImage(head),
    getSuccessBody(publishNotice(manager)),
    createFacility(manager),
    createVote(manager),
  ]);
  const post = await createPost(head, { imageIds: [postImage.id] });
  const [booking, comment] = await Promise.all([
    createBooking(member, facility),
    createComment(head, post),
    getSuccessBody(sendBallot(member, vote, 1)),
    getSuccessBody(sendAbuseReport(member, post)),
  ]);
  return { postImage, notice, facility, vote, post, booking, comment };
}

/** Creates the callers, and a household and a complex that have one record of each kind. */
export async function createFixture(environment: TestEnvironment) {
  const callers = await createCallers(environment);
  const [householdRecords, communityRecords] = await Promise.all([
    createHouseholdRecords(callers),
    createCommunityRecords(callers),
  ]);
  return { environment, ...callers, ...householdRecords, ...communityRecords };
}

/** Values that identify the fixture's records, with the only callers that may receive them. */
export function getPrivateValueGroups(
  fixture: Fixture,
): { readers: CallerName[]; values: string[] }[] {
  const { head, member, automation, booking } = fixture;
  const { notice, facility, vote, post, postImage, comment } = fixture;
  return [
    { readers: ['head'], values: [head.email] },
    {
      readers: ['head', 'member'],
      values: [
        ...Object.values(head.deviceIds),
        automation.id,
        booking.id,
        activePlate,
        cancelledPlate,
        lockerLabel,
        String(energyAmount),
        '"optionIndex":1',
      ],
    },
    {
      readers: ['head', 'member', 'manager'],
      values: [head.membershipId, member.membershipId, memberDisplayName],
    },
    {
      readers: ['head', 'member', 'manager', 'pending'],
      values: [head.household.id],
    },
    {
      readers: ['head', 'member', 'manager', 'pending', 'otherHousehold'],
      values: [notice, facility, vote, post, postImage, comment].map(
        ({ id }) => id,
      ),
    },
  ];
}
