import { fireEvent, screen } from '@testing-library/react-native';
import type { Post } from '../../../../src/api';
import {
  buildPage,
  buildPost,
  renderSignedInApp,
  setUpFakes,
} from '../../../support';

const fakes = setUpFakes();

async function openFeed(posts: Post[]) {
  fakes.apiServer.setResponse('GET /posts', buildPage(posts));
  await renderSignedInApp(fakes, 'communityOnly');
}

it('shows "No posts yet" for an empty feed', async () => {
  await openFeed([]);

  expect(await screen.findByText('No posts yet')).toBeVisible();
});

it('mounts only the first 10 of 5,000 posts', async () => {
  await openFeed(
    Array.from({ length: 5000 }, (_value, index) =>
      buildPost({ id: `post-${index}` }),
    ),
  );

  const postTexts = await screen.findAllByText('Free bookshelf');

  expect(postTexts.length).toBe(10);
});

it('holds a new post behind a button while the list is scrolled', async () => {
  fakes.apiServer.setResponse(
    'GET /posts/:postId',
    buildPost({
      id: 'newer',
      text: 'Lost cat',
      createdAt: '2024-03-05T00:00:00.000Z',
    }),
  );
  await openFeed([buildPost()]);
  fireEvent.scroll(await screen.findByText('Free bookshelf'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 300 },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });

  await fakes.socketServer.emitEvent('post:new', { postId: 'newer' });

  expect(await screen.findByLabelText('1 new post')).toBeVisible();
  expect(screen.queryByText('Lost cat')).not.toBeOnTheScreen();
});
