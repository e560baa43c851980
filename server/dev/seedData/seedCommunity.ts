import { eq } from 'drizzle-orm';
import { generateId } from '../../src/db/columns.ts';
import { bookings, facilities } from '../../src/features/facilities/tables.ts';
import {
  comments,
  postImages,
  postLikes,
  posts,
} from '../../src/features/feed/tables.ts';
import { households } from '../../src/features/households/tables.ts';
import { encodeImage } from '../../src/features/images/encodeImage.ts';
import { abuseReports } from '../../src/features/moderation/tables.ts';
import { notices } from '../../src/features/notices/tables.ts';
import { ballots, votes } from '../../src/features/votes/tables.ts';
import {
  seedFacilities,
  seedNotices,
  seedVotes,
  type SeedPost,
} from './communityContent.ts';
import { generateLandscapeImage } from './generatedImages.ts';
import { getSeedTime, type SeedContext } from './seedContext.ts';

async function insertPosts(
  context: SeedContext,
  seedPosts: SeedPost[],
): Promise<void> {
  const { transaction, complexId, head, otherResidents } = context;
  const getUserId = (index: number) => (otherResidents[index] ?? head).userId;
  for (const [
    index,
    { text, imageCount, likeCount, reportCount, commentTexts },
  ] of seedPosts.entries()) {
    const postId = generateId();
    const authorId = getUserId(index);
    const createdAt = getSeedTime(context, -1 - index, `1${8 - index}:24`);
    const imageIds = Array.from({ length: imageCount }, generateId);
    await transaction.insert(posts).values({
      id: postId,
      complexId,
      authorId,
      text,
      imageIds,
      reportCount,
      createdAt,
    });
    for (const [imageIndex, id] of imageIds.entries()) {
      const image = await encodeImage(
        await generateLandscapeImage(index + imageIndex),
      );
      await transaction
        .insert(postImages)
        .values({ id, postId, uploaderId: authorId, createdAt, ...image });
    }
    for (const [commentIndex, commentText] of commentTexts.entries()) {
      const commentedAt = getSeedTime(
        context,
        -1 - index,
        `2${commentIndex}:05`,
      );
      await transaction.insert(comments).values({
        postId,
        complexId,
        authorId: getUserId(index + commentIndex + 3),
        text: commentText,
        createdAt: commentedAt,
      });
    }
    for (const { userId } of otherResidents.slice(0, likeCount)) {
      await transaction.insert(postLikes).values({ postId, userId });
    }
    for (const { userId } of otherResidents.slice(0, reportCount)) {
      await transaction
        .insert(abuseReports)
        .values({ postId, reporterId: userId, reason: 'spam', createdAt });
    }
  }
}

async function insertFacilities(context: SeedContext): Promise<void> {
  const { transaction, complexId, head, otherResidents } = context;
  for (const [index, facility] of seedFacilities.entries()) {
    const facilityId = generateId();
    await transaction.insert(facilities).values({
      ...facility,
      id: facilityId,
      complexId,
      closedDates: [],
      isOpen: true,
    });
    const start = getSeedTime(context, index + 1, '10:00');
    const end = new Date(start.getTime() + facility.slotMinutes * 60_000);
    const residents = (
      index === 0 ? [head, ...otherResidents] : otherResidents
    ).slice(0, facility.capacity);
    await transaction.insert(bookings).values(
      residents.map(({ household }) => ({
        facilityId,
        householdId: household.id,
        start,
        end,
      })),
    );
  }
}

/** The scheduler closes the vote whose closesAt has passed. */
async function insertVotes(context: SeedContext): Promise<void> {
  const { transaction, complexId, otherResidents } = context;
  const householdCount = await transaction.$count(
    households,
    eq(households.complexId, complexId),
  );
  for (const { closeDayOffset, ...vote } of seedVotes) {
    const voteId = generateId();
    await transaction.insert(votes).values({
      ...vote,
      id: voteId,
      complexId,
      householdCount,
      closesAt: getSeedTime(context, closeDayOffset, '18:00'),
      totalBallotCount: otherResidents.length,
    });
    await transaction.insert(ballots).values(
      otherResidents.map(({ userId, household }, index) => ({
        voteId,
        householdId: household.id,
        occupancyIndex: 0,
        optionIndex: Math.max(0, index - 3) % vote.options.length,
        castBy: userId,
        castAt: getSeedTime(context, -10, '12:00'),
      })),
    );
  }
}

export async function seedCommunity(
  context: SeedContext,
  seedPosts: SeedPost[],
): Promise<void> {
  const { transaction, complexId } = context;
  await transaction.insert(notices).values(
    seedNotices.map(({ dayOffset, ...notice }) => ({
      ...notice,
      complexId,
      publishedAt: getSeedTime(context, dayOffset, '09:30'),
    })),
  );
  await insertPosts(context, seedPosts);
  await insertFacilities(context);
  await insertVotes(context);
}
