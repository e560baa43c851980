import { beforeEach, describe, expect, it } from 'vitest';
import { sendBallot, sendVote } from '../support/communityFactories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { createCommunityWithVote, fetchItems, fetchVote, sendVoteUpdate } from './communityRequests.ts';

const environment = useTestEnvironment();
let resident, manager, vote;

beforeEach(async () => {
  ({ resident, manager, vote } = await createCommunityWithVote(environment));
});

const sendVoteDeletion = () => manager.apiClient.delete(`/manager/votes/${vote.id}`);

describe('a new vote', () => {
  it("closes at closeDate and closeTime in the complex's time zone", () => {
    expect(vote).toMatchObject({ closesAt: '2030-03-08T09:00:00.000Z', closeDate: '2030-03-08', closeTime: '18:00' });
  });
});

describe.each([
  ['creating', overrides => sendVote(manager, overrides)],
  ['editing', overrides => sendVoteUpdate(manager, vote, overrides)],
])('%s a vote', (_description, sendInput) => {
  it.each([
    [{ options: ['A'] }, 'options', 'invalid_option_count'],
    [{ options: [...'ABCDEFG'] }, 'options', 'invalid_option_count'],
    [{ options: ['A', ' A '] }, 'options', 'duplicate_options'],
    [{ options: ['A', ' '] }, 'options.1', 'required'],
    [{ closeDate: '2030-03-06', closeTime: '10:00' }, 'closeDate', 'close_time_in_past'],
  ])('with %j is rejected on %s as %s', async (overrides, path, code) => {
    const response = await sendInput(overrides);

    expect(response.body.fields).toMatchObject([{ path, code }]);
    expect(await fetchItems(manager, '/votes?status=open')).toEqual([vote]);
  });
});

describe('a vote without ballots', () => {
  it('can get other options', async () => {
    const response = await sendVoteUpdate(manager, vote, { options: ['Yes', 'No'] });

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
    ['reordering its options', () => sendVoteUpdate(manager, vote, { options: vote.options.toReversed() })],
    ['its deletion', sendVoteDeletion],
  ])('rejects %s', async (_description, sendRequest) => {
    const response = await sendRequest();

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('vote_has_ballots');
  });

  it('keeps the ballot when closesAt is extended', async () => {
    await sendVoteUpdate(manager, vote, { closeDate: '2030-03-09' });

    environment.clock.setTime(vote.closesAt);

    expect(await fetchVote(resident, vote)).toMatchObject({ status: 'open', ballot: { optionIndex: 0 } });
  });

  it('cannot be extended after closesAt', async () => {
    environment.clock.setTime(vote.closesAt);

    const response = await sendVoteUpdate(manager, vote, { closeDate: '2030-03-09' });

    expect(response.body.code).toBe('vote_closed');
  });
});
