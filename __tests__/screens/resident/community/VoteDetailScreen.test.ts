import { screen } from '@testing-library/react-native';
import type { Vote } from '../../../../src/api';
import {
  buildPage,
  buildVote,
  fixedInstant,
  pressLabel,
  pressText,
  renderSignedInApp,
  setUpFakes,
} from '../../../support';

const fakes = setUpFakes();

async function openVote(overrides: Partial<Vote>) {
  const vote = buildVote(overrides);
  fakes.apiServer.setResponse('GET /votes', buildPage([vote]));
  fakes.apiServer.setResponse('GET /votes/:voteId', vote);
  await renderSignedInApp(fakes, 'communityOnly');
  await pressText('Votes');
  await pressText(vote.title);
  await screen.findByText(/Votes are advisory/);
}

it.each([
  [
    [4, 4, 1],
    ['Tie', 'Tie'],
  ],
  [[5, 2, 2], ['Most votes']],
  [[0, 0, 0], []],
])(
  'marks the ballot counts %j with the badges %j',
  async (ballotCounts, expectedBadges) => {
    await openVote({ status: 'closed', ballotCounts });

    const badges = screen.queryAllByText(/^(Tie|Most votes)$/);

    expect(badges.map(badge => badge.props.children)).toEqual(expectedBadges);
  },
);

it('shows the results when vote:closed arrives', async () => {
  await openVote({ status: 'open' });
  await fakes.apiServer.waitForRequestBodies('GET /votes/vote');
  fakes.apiServer.setResponse(
    'GET /votes/:voteId',
    buildVote({ status: 'closed', ballotCounts: [3, 1, 0] }),
  );

  await fakes.socketServer.emitEvent('vote:closed', { voteId: 'vote' });

  expect(await screen.findByText('3 households · 75%')).toBeVisible();
});

it("names the household's ballot before replacing it", async () => {
  fakes.nativeServices.requestConfirmation.mockResolvedValue(false);
  await openVote({
    ballot: { optionIndex: 0, castByName: 'Jimin', castAt: fixedInstant },
  });

  await pressText('Grey');
  await pressLabel('Change ballot');

  expect(fakes.nativeServices.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'Current ballot: Ivory · Jimin' }),
  );
});
