import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/features/users/tables.ts';
import { deleteAccount, signOut } from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  createManager,
  createMember,
  createPendingMember,
  createResident,
} from '../support/factories.ts';
import { removeMember } from '../support/householdRequests.ts';
import {
  publishNotice,
  sampleReports,
  sendReport,
} from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { waitUntil } from '../support/waitUntil.ts';

const environment = useTestEnvironment();

async function triggerPush(resident, type) {
  if (type === 'notice') {
    await getSuccessBody(
      publishNotice(await createManager(environment, resident.complex)),
    );
  } else {
    await sendReport(resident, sampleReports[type]);
  }
  await environment.waitForJobs();
}

const countMessages = user =>
  environment.pushSender.getMessagesFor(user).length;

it.each([
  ['parcel', '택배가 도착했어요', 'A parcel has arrived'],
  ['visitor', '방문자가 있어요', 'You have a visitor'],
  ['emergency', '화재 감지', 'Fire detected'],
  ['notice', '새 공지사항', 'New notice'],
])(
  'sends a push of type %s in the language of each recipient',
  async (type, koreanTitle, englishTitle) => {
    const head = await createResident(environment, { locale: 'ko' });
    const member = await createMember(environment, head, { locale: 'en' });

    await triggerPush(head, type);

    expect(environment.pushSender.getMessagesFor(head)).toMatchObject([
      { title: koreanTitle, data: { type } },
    ]);
    expect(environment.pushSender.getMessagesFor(member)).toMatchObject([
      { title: englishTitle },
    ]);
  },
);

it.each([
  [{ parcel: false }, ['visitor', 'emergency', 'notice']],
  [{ visitor: false }, ['parcel', 'emergency', 'notice']],
  [{ notice: false }, ['parcel', 'visitor', 'emergency']],
  [
    { parcel: false, visitor: false, notice: false, emergency: false },
    ['emergency'],
  ],
])(
  'with the settings %j, sends only %j',
  async (notificationSettings, expectedTypes) => {
    const resident = await createResident(environment);
    await resident.apiClient.patch('/me').send({ notificationSettings });

    for (const type of [
      'parcel',
      'visitor',
      'vehicleEntry',
      'emergency',
      'notice',
    ]) {
      await triggerPush(resident, type);
    }

    expect(
      environment.pushSender.messages.map(({ data }) => data.type),
    ).toEqual(expectedTypes);
  },
);

it.each([
  [
    'a pending member',
    ['notice'],
    head => createPendingMember(environment, head),
  ],
  [
    'another household',
    ['notice'],
    ({ complex }) => createResident(environment, { complex }),
  ],
  ['another complex', [], () => createResident(environment)],
  ['a manager', [], ({ complex }) => createManager(environment, complex)],
])(
  'of an emergency and a notice, %s receives %j',
  async (_name, expectedTypes, createRecipient) => {
    const head = await createResident(environment);
    const recipient = await createRecipient(head);

    await triggerPush(head, 'emergency');
    await triggerPush(head, 'notice');

    expect(
      environment.pushSender
        .getMessagesFor(recipient)
        .map(({ data }) => data.type),
    ).toEqual(expectedTypes);
  },
);

it.each([
  ['removal', removeMember],
  ['sign-out', (_head, member) => signOut(member)],
  ['account deletion', (_head, member) => deleteAccount(member)],
  ['session expiry', () => environment.clock.advanceTime({ days: 90 })],
])('sends nothing after %s', async (_name, revokeAccess) => {
  const head = await createResident(environment);
  const member = await createMember(environment, head);
  await revokeAccess(head, member);

  await triggerPush(head, 'emergency');
  await triggerPush(head, 'notice');

  expect(countMessages(member)).toBe(0);
});

it('logs a failed send, does not retry it and continues with the next recipient', async () => {
  const head = await createResident(environment);
  const member = await createMember(environment, head);
  environment.pushSender.failingTokens.add(head.pushToken);

  await triggerPush(head, 'emergency');

  expect([head, member].map(countMessages)).toEqual([1, 1]);
  expect(environment.logLines.join('')).toContain('Push delivery failed');
});

describe('a notice to more sessions than one batch', () => {
  async function createResidentWithSessions(sessionCount) {
    const resident = await createResident(environment);
    await environment.db.insert(sessions).values(
      Array.from({ length: sessionCount - 1 }, () => ({
        userId: resident.userId,
        tokenHash: randomUUID(),
        lastUsedAt: environment.clock.now(),
      })),
    );
    return resident;
  }

  it.each([400, 401])(
    'reaches each of %i sessions once',
    async sessionCount => {
      await triggerPush(
        await createResidentWithSessions(sessionCount),
        'notice',
      );

      const tokens = environment.pushSender.messages.map(({ token }) => token);
      expect(tokens).toHaveLength(sessionCount);
      expect(new Set(tokens).size).toBe(sessionCount);
    },
  );

  it('blocks neither the request of the manager nor an emergency while it is being sent', async () => {
    const { pushSender } = environment;
    const { complex } = await createResidentWithSessions(401);
    const resident = await createResident(environment, { complex });
    environment.registerCleanup(pushSender.blockSends('notice'));
    await getSuccessBody(
      publishNotice(await createManager(environment, complex)),
    );
    await waitUntil(
      'the first send has started',
      () => pushSender.messages.length > 0,
    );

    await sendReport(resident, sampleReports.emergency);

    await waitUntil(
      'the resident has a push',
      () => countMessages(resident) > 0,
    );
    expect(pushSender.messages.map(({ data }) => data.type)).toEqual([
      'notice',
      'emergency',
    ]);
  });
});
