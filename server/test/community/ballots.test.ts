import { beforeEach, describe, expect, it } from 'vitest';
import type { Vote } from '../../src/features/votes/schemas.ts';
import { votes } from '../../src/features/votes/tables.ts';
import { deleteAccount } from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  defaultVoteClosesAt,
  sendBallot,
} from '../support/communityFactories.ts';
import {
  createMember,
  createPendingMember,
  type TestResident,
  type TestUser,
} from '../support/factories.ts';
import {
  createNextOccupant,
  leaveHousehold,
} from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { createCommunityWithVote, fetchVote } from './communityRequests.ts';
import { runBlockedOperation } from './rowLocks.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let otherResident: TestResident;
let manager: TestUser;
let vote: Vote;

beforeEach(async () => {
  ({ resident, otherResident, manager, vote } =
    await createCommunityWithVote(environment));
});

async function fetchFinalBallotCounts() {
  environment.clock.setTime(defaultVoteClosesAt);
  return (await fetchVote(manager, vote)).ballotCounts;
}

describe("a household's ballot", () => {
  it('is replaced by the ballot of another member and counts once', async () => {
    const member = await createMember(environment, resident, {
      displayName: '지우',
    });
    await sendBallot(resident, vote, 0);

    await sendBallot(member, vote, 1);

    expect(await fetchVote(resident, vote)).toMatchObject({
      totalBallotCount: 1,
      ballot: { optionIndex: 1, castByName: '지우' },
    });
    expect(await fetchFinalBallotCounts()).toEqual([0, 1, 0]);
  });

  it('counts once when its members vote simultaneously', async () => {
    const voters = [
      resident,
      await createMember(environment, resident),
      otherResident,
    ];

    await Promise.all(
      voters.map(voter => getSuccessBody(sendBallot(voter, vote, 2))),
    );

    expect((await fetchVote(manager, vote)).totalBallotCount).toBe(2);
    expect(await fetchFinalBallotCounts()).toEqual([0, 0, 2]);
  });

  it.each([
    ['another household', () => otherResident],
    ['a manager', () => manager],
    ['a pending member', () => createPendingMember(environment, resident)],
  ])('is not shown to %s', async (_description, getViewer) => {
    await getSuccessBody(sendBallot(resident, vote, 0));

    expect(await fetchVote(await getViewer(), vote)).toMatchObject({
      ballot: null,
      hasPreviousOccupantBallot: false,
    });
  });

  it.each([
    { optionIndex: -1 },
    { optionIndex: 3 },
    { optionIndex: 0, optionText: 'Thursday' },
  ])('with %j is rejected as invalid_option', async input => {
    const response = await resident.apiClient
      .put(`/votes/${vote.id}/ballot`)
      .send(input);

    expect(response.status).toBe(422);
    expect(response.body.code).toBe('invalid_option');
  });

  it.each([
    ['17:59:59.999', 200, [0, 1, 0]],
    ['18:00:00.000', 409, [1, 0, 0]],
  ])(
    'changed at %s, with closesAt 18:00, gives %i',
    async (time, expectedStatus, expectedCounts) => {
      await sendBallot(resident, vote, 0);
      environment.clock.setTime(`2030-03-08T${time}+09:00`);

      const response = await sendBallot(resident, vote, 1);

      expect(response.status).toBe(expectedStatus);
      expect(await fetchFinalBallotCounts()).toEqual(expectedCounts);
    },
  );

  it('is rejected if closesAt passes while it waits for the vote lock', async () => {
    const response = await runBlockedOperation(environment.db, {
      lockedRow: { table: votes, id: vote.id },
      startOperation: () => sendBallot(resident, vote, 0),
      onBlocked: () => environment.clock.setTime(defaultVoteClosesAt),
    });

    expect(response.body.code).toBe('vote_closed');
  });

  it('remains, without the name, when the account that cast it is deleted', async () => {
    const member = await createMember(environment, resident);
    await sendBallot(member, vote, 2);

    await getSuccessBody(deleteAccount(member));

    expect((await fetchVote(resident, vote)).ballot).toMatchObject({
      optionIndex: 2,
      castByName: null,
    });
    expect(await fetchFinalBallotCounts()).toEqual([0, 0, 1]);
  });
});

describe('after a move-out, the ballot of the unit', () => {
  let nextOccupant: TestResident;

  beforeEach(async () => {
    await sendBallot(resident, vote, 0);
    await getSuccessBody(leaveHousehold(resident));
    nextOccupant = await createNextOccupant(environment, resident);
  });

  it('still counts', async () => {
    expect(await fetchFinalBallotCounts()).toEqual([1, 0, 0]);
  });

  it('is not shown to the next occupant', async () => {
    expect(await fetchVote(nextOccupant, vote)).toMatchObject({
      ballot: null,
      hasPreviousOccupantBallot: true,
    });
  });

  it('is replaced by the ballot of the next occupant', async () => {
    const response = await sendBallot(nextOccupant, vote, 1);

    expect(response.body).toMatchObject({
      totalBallotCount: 1,
      ballot: { optionIndex: 1 },
      hasPreviousOccupantBallot: false,
    });
    expect(await fetchFinalBallotCounts()).toEqual([0, 1, 0]);
  });
});
