import type { Page } from '@playwright/test';
import {
  buildImage,
  createComment,
  createPost,
} from '../server/test/support/communityFactories.ts';
import { signIn } from './support/accountFlows.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getCheckbox,
  getImage,
  getText,
  getTextBox,
} from './support/locators.ts';
import {
  closeScreen,
  openScreen,
  pressDialogButton,
} from './support/navigation.ts';

/** Each photo is 2400 × 1200 pixels. */
async function composePost(
  page: Page,
  { text, photoCount }: { text: string; photoCount: number },
): Promise<void> {
  const buffer = await buildImage(2400, 1200).jpeg().toBuffer();
  const files = Array.from({ length: photoCount }, (_value, index) => ({
    name: `photo${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await openScreen(page, 'Community', 'Write a post');
  await getTextBox(page, 'Text').fill(text);
  const pendingFileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  await (await pendingFileChooser).setFiles(files);
  await expect(getButton(page, /^Remove: Photo/)).toHaveCount(photoCount);
}

test.beforeEach(({ page, resident }) => signIn(page, resident));

test('publishes a post with photos at a long edge of 1600 pixels', async ({
  page,
}) => {
  await composePost(page, { text: 'Cherry blossoms', photoCount: 2 });

  await getButton(page, 'Post').click();

  await expect(getButton(page, 'Cherry blossoms')).toBeVisible();
  await getButton(page, 'Photo 1 of 2').click();
  await getButton(page, 'Next photo').click();
  await expect(getImage(page, 'Photo 2 of 2')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
});

test('keeps the text and photos of a failed post for the next attempt', async ({
  page,
}) => {
  await composePost(page, { text: 'Lost umbrella', photoCount: 1 });
  await page.route('/api/posts', route => route.abort());
  await getButton(page, 'Post').click();
  await expect(getAlert(page, 'Check your connection')).toBeVisible();

  await page.unroute('/api/posts');
  await getButton(page, 'Post').click();

  await expect(getButton(page, 'Lost umbrella')).toBeVisible();
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
});

test('lets the author edit a post', async ({ page, resident }) => {
  await createPost(resident);
  await openScreen(page, 'Community', 'Post options', 'Edit');

  await getTextBox(page, 'Text').fill('The boxes are taken');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'The boxes are taken')).toBeVisible();
  await expect(getText(page, 'Today 10:00 · Edited')).toBeVisible();
});

test('removes a deleted post from every open feed', async ({
  page,
  secondPage,
  resident,
  otherResident,
}) => {
  const post = await createPost(resident);
  await signIn(secondPage, otherResident);
  await openScreen(secondPage, 'Community');
  await expect(getButton(secondPage, post.text)).toBeVisible();

  await openScreen(page, 'Community', 'Post options', 'Delete');
  await pressDialogButton(page, 'Delete');

  await expect(getText(page, 'No posts yet')).toBeVisible();
  await expect(getText(secondPage, 'No posts yet')).toBeVisible();
});

test('adds a comment to a post', async ({ page, otherResident }) => {
  const post = await createPost(otherResident);
  await openScreen(page, 'Community', post.text);

  await getTextBox(page, 'Write a comment').fill('I’ll take two');
  await getButton(page, 'Send').click();

  await expect(getTextBox(page, 'Write a comment')).toHaveValue('');
  await expect(getText(page, 'I’ll take two')).toBeVisible();
  await expect(getButton(page, '1 comment')).toBeVisible();
});

test('lets the author delete a comment', async ({
  page,
  resident,
  otherResident,
}) => {
  const post = await createPost(otherResident);
  await createComment(resident, post);

  await openScreen(page, 'Community', post.text, 'Comment options', 'Delete');
  await pressDialogButton(page, 'Delete');

  await expect(getText(page, 'No comments yet.')).toBeVisible();
});

test('adds a reported comment to the manager queue', async ({
  page,
  secondPage,
  otherResident,
  manager,
}) => {
  const post = await createPost(otherResident);
  const comment = await createComment(otherResident, post);
  await signIn(secondPage, manager);

  await openScreen(page, 'Community', post.text, 'Comment options', 'Report');
  await getButton(page, 'Abuse or harassment').click();

  await openScreen(secondPage, 'More', 'Reported content 1 waiting');
  await expect(getText(secondPage, comment.text)).toBeVisible();
});

test('toggles a like', async ({ page, otherResident }) => {
  await createPost(otherResident);
  await openScreen(page, 'Community');

  await getCheckbox(page, '0 likes').click();
  await expect(getCheckbox(page, '1 like')).toBeChecked();

  await getCheckbox(page, '1 like').click();
  await expect(getCheckbox(page, '0 likes')).not.toBeChecked();
});

test('hides the posts of an author only while they are blocked', async ({
  page,
  otherResident,
}) => {
  const post = await createPost(otherResident);

  await openScreen(page, 'Community', 'Post options', 'Block author');
  await pressDialogButton(page, 'Block');
  await expect(getText(page, 'No posts yet')).toBeVisible();

  await openScreen(page, 'More', 'Blocked users', 'Unblock');
  await closeScreen(page);
  await openScreen(page, 'Community');
  await expect(getButton(page, post.text)).toBeVisible();
});

test('offers a new post without moving a scrolled feed', async ({
  page,
  otherResident,
  setTime,
}) => {
  for (let postIndex = 0; postIndex < 8; postIndex++) {
    await createPost(otherResident, { text: `Earlier post ${postIndex}` });
  }
  await openScreen(page, 'Community');
  const oldestPost = getButton(page, /^Earlier post/).last();
  await oldestPost.hover();
  const expectedBounds = await oldestPost.boundingBox();

  await setTime('2030-03-06T10:01:00+09:00');
  await createPost(otherResident, { text: 'Newest post' });

  await expect(getButton(page, '1 new post')).toBeVisible();
  expect(await oldestPost.boundingBox()).toEqual(expectedBounds);
  await getButton(page, '1 new post').click();
  await expect(getButton(page, 'Newest post')).toBeInViewport();
});
