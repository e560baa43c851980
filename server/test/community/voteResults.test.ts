import { beforeEach, describe, expect, it } from 'vitest';
import type { Vote } from '../../src/features/votes/schemas.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  defaultVoteClosesAt,
  sendBallot,
} from '../support/communityFactories.ts';
import {
  createHousehold,
  createManager,
  createResident,
  type TestComplex,
  type TestResident,
  type TestUser,
} from '../support/factories.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { waitUntil } from '../support/waitUntil.ts';
import {
  createCommunityWithVote,
  fetchItems,
  fetchVote,
  sendVoteUpdate,
} from './communityRequests.ts';

const environment = useTestEnvironment();
let complex: TestComplex;
let resident: TestResident;
let otherResident: TestResident;
let manager: TestUser;
let vote: Vote;

beforeEach(async () => {
  ({ complex, resident, otherResident, manager, vote } =
    await createCommunityWithVote(environment));
  await sendBallot(otherResident, vote, 0);
});

describe('before closesAt', () => {
  beforeEach(async () => {
    environment.clock.setTime('2030-03-08T17:59:59.999+09:00');
    await environment.runCronJob('runScheduler');
  });

  it.each([
    ['the vote for a resident', () => fetchVote(resident, vote)],
    ['the vote for a manager', () => fetchVote(manager, vote)],
    ['the open list', () => fetchItems(manager, '/votes?status=open')],
    ['the closed list', () => fetchItems(manager, '/votes?status=closed')],
    [
      'the response to a ballot',
      () => getSuccessBody(sendBallot(resident, vote, 0)),
    ],
    [
      'the response to an edit',
      () => getSuccessBody(sendVoteUpdate(manager, vote, {})),
    ],
  ])(
    "%s does not depend on another household's option",
    async (_description, fetchBody) => {
      const expectedBody = await fetchBody();

      await getSuccessBody(sendBallot(otherResident, vote, 2));

      expect(await fetchBody()).toEqual(expectedBody);
    },
  );

  it('socket events carry only the id of the vote', async () => {
    await createManager(environment, complex, resident);
    const socket = await connectSocket(environment, resident);

    await sendBallot(resident, vote, 1);
    await sendVoteUpdate(manager, vote, { title: 'Recycling' });
    await waitUntil(
      'the socket receives both changes',
      () => socket.getPayloads('vote:changed').length >= 2,
    );

    const payloads = socket.events.map(event => JSON.stringify(event.payload));
    expect(new Set(payloads)).toEqual(
      new Set(['{}', `{"voteId":"${vote.id}"}`]),
    );
  });

  it('a vote has its participation and no ballotCounts', async () => {
    expect(await fetchVote(manager, vote)).toMatchObject({
      status: 'open',
      householdCount: 2,
      totalBallotCount: 1,
      ballotCounts: null,
    });
  });

  it('householdCount includes a household that was added after the vote opened', async () => {
    await sendBallot(resident, vote, 0);

    const response = await sendBallot(
      await createResident(environment, { complex }),
      vote,
      0,
    );

    expect(response.body).toMatchObject({
      householdCount: 3,
      totalBallotCount: 3,
    });
  });
});

describe('at closesAt', () => {
  beforeEach(async () => {
    await sendBallot(resident, vote, 2);
    environment.clock.setTime(defaultVoteClosesAt);
  });

  it('the result, a tie included, is listed without waiting for the scheduler', async () => {
    expect(await fetchItems(resident, '/votes?status=closed')).toMatchObject([
      { status: 'closed', ballotCounts: [1, 0, 1] },
    ]);
    expect(await fetchItems(resident, '/votes?status=open')).toEqual([]);
  });

  it('the scheduler emits vote:closed', async () => {
    const socket = await connectSocket(environment, resident);

    await environment.runCronJob('runScheduler');

    expect(await socket.waitForEvent('vote:closed')).toEqual({
      voteId: vote.id,
    });
  });

  it('householdCount becomes final', async () => {
    await environment.runCronJob('runScheduler');

    await createHousehold(environment, { complex });

    expect((await fetchVote(resident, vote)).householdCount).toBe(2);
  });
});
