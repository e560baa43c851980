import { beforeEach, describe, expect, it } from 'vitest';
import type { Vote, VoteInput } from '../../src/features/votes/schemas.ts';
import {
  defaultVoteClosesAt,
  sendBallot,
  sendVote,
} from '../support/communityFactories.ts';
import type { TestResident, TestUser } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createCommunityWithVote,
  fetchItems,
  fetchVote,
  sendVoteUpdate,
} from './communityRequests.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let manager: TestUser;
let vote: Vote;

beforeEach(async () => {
  ({ resident, manager, vote } = await createCommunityWithVote(environment));
});

const sendVoteDeletion = () =>
  manager.apiClient.delete(`/manager/votes/${vote.id}`);

describe('a new vote', () => {
  it("closes at closeDate and closeTime in the complex's time zone", () => {
    expect(vote).toMatchObject({
      closesAt: '2030-03-08T09:00:00.000Z',
      closeDate: '2030-03-08',
      closeTime: '18:00',
    });
  });
});

describe.each([
  ['creating', (overrides: Partial<VoteInput>) => sendVote(manager, overrides)],
  [
    'editing',
    (overrides: Partial<VoteInput>) => sendVoteUpdate(manager, vote, overrides),
  ],
])('%s a vote', (_description, sendInput) => {
  it.each([
    [{ options: ['A'] }, 'options', 'invalid_option_count'],
    [{ options: [...'ABCDEFG'] }, 'options', 'invalid_option_count'],
    [{ options: ['A', ' A '] }, 'options', 'duplicate_options'],
    [{ options: ['A', ' '] }, 'options.1', 'required'],
    [
      { closeDate: '2030-03-06', closeTime: '10:00' },
      'closeDate',
      'close_time_in_past',
    ],
  ])('with %j is rejected on %s as %s', async (overrides, path, code) => {
    const response = await sendInput(overrides);

    expect(response.body.fields).toMatchObject([{ path, code }]);
    expect(await fetchItems(manager, '/votes?status=open')).toEqual([vote]);
  });
});

describe('a vote without ballots', () => {
  it('can get other options', async () => {
    const response = await sendVoteUpdate(manager, vote, {
      options: ['Yes', 'No'],
    });

    expect(response.body.options).toEqual(['Yes', 'No']);
  });

  it('can be deleted', async () => {
    await sendVoteDeletion();

    expect(await fetchItems(resident, '/votes?status=open')).toEqual([]);
  });
});

describe('a vote with a ballot', () => {
  beforeEach(async () => {
    await sendBallot(resident, vote, 0);
  });

  it.each([
    [
      'reordering its options',
      () =>
        sendVoteUpdate(manager, vote, { options: vote.options.toReversed() }),
    ],
    ['its deletion', sendVoteDeletion],
  ])('rejects %s', async (_description, sendRequest) => {
    const response = await sendRequest();

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('vote_has_ballots');
  });

  it('keeps the ballot when closesAt is extended', async () => {
    await sendVoteUpdate(manager, vote, { closeDate: '2030-03-09' });

    environment.clock.setTime(defaultVoteClosesAt);

    expect(await fetchVote(resident, vote)).toMatchObject({
      status: 'open',
      ballot: { optionIndex: 0 },
    });
  });

  it('cannot be extended after closesAt', async () => {
    environment.clock.setTime(defaultVoteClosesAt);

    const response = await sendVoteUpdate(manager, vote, {
      closeDate: '2030-03-09',
    });

    expect(response.body.code).toBe('vote_closed');
  });
});
