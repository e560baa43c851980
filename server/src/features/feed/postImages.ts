import { and, eq, inArray, isNull, lt, notInArray, or } from 'drizzle-orm';
import { subtractDuration } from '../../clock.ts';
import { generateId } from '../../db/columns.ts';
import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { FieldValidationError, NotFoundError } from '../../errors.ts';
import type { RateLimit } from '../../http/RateLimiter.ts';
import type { ComplexMember } from '../access/callers.ts';
import { encodeImage } from '../images/encodeImage.ts';
import type { ImageSize, SignedImage } from '../images/schemas.ts';
import { signImage } from '../images/signedUrls.ts';
import { postImages, posts, type PostRow } from './tables.ts';

const uploadsPerUser: RateLimit = {
  name: 'uploadPerUser',
  maxAttemptCount: 60,
  windowSeconds: 3600,
};
const unusedUploadRetention = { hours: 24 };

export function signPostImage(
  serverSecret: string,
  viewer: ComplexMember,
  imageId: string,
): SignedImage {
  return signImage(serverSecret, viewer, {
    collection: 'post-images',
    imageId,
  });
}

export async function uploadPostImage(
  { db, clock, config, rateLimiter }: ServiceDependencies,
  uploader: ComplexMember,
  fileBytes: Buffer,
): Promise<SignedImage> {
  await rateLimiter.consumeAttempt(uploadsPerUser, uploader.userId);
  const id = generateId();
  const encodedImage = await encodeImage(fileBytes);
  await db.insert(postImages).values({
    id,
    ...encodedImage,
    uploaderId: uploader.userId,
    createdAt: clock.now(),
  });
  return signPostImage(config.serverSecret, uploader, id);
}

/** A manager also sees the images of hidden posts, for the report queue. */
export async function getPostImage(
  { db }: ServiceDependencies,
  viewer: ComplexMember,
  imageId: string,
  size: ImageSize,
): Promise<Buffer> {
  const isOwnUnusedUpload = and(
    isNull(postImages.postId),
    eq(postImages.uploaderId, viewer.userId),
  );
  const isInVisiblePost = and(
    eq(posts.complexId, viewer.complex.id),
    viewer.isManager ? undefined : eq(posts.hidden, false),
  );
  const [image] = await db
    .select({ bytes: postImages[size] })
    .from(postImages)
    .leftJoin(posts, eq(posts.id, postImages.postId))
    .where(
      and(eq(postImages.id, imageId), or(isOwnUnusedUpload, isInVisiblePost)),
    );
  if (!image) {
    throw new NotFoundError('Post image', imageId);
  }
  return image.bytes;
}

/** Assigns the uploads in post.imageIds to the post, and deletes the images that it no longer lists. */
export async function attachImages(
  transaction: Transaction,
  { id: postId, authorId, imageIds }: PostRow,
): Promise<void> {
  const isInPost = eq(postImages.postId, postId);
  await transaction
    .delete(postImages)
    .where(and(isInPost, notInArray(postImages.id, imageIds)));
  const { rowCount } = await transaction
    .update(postImages)
    .set({ postId })
    .where(
      and(
        inArray(postImages.id, imageIds),
        eq(postImages.uploaderId, authorId),
        or(isNull(postImages.postId), isInPost),
      ),
    );
  if (rowCount !== imageIds.length) {
    throw new FieldValidationError(
      'imageIds',
      'image_unavailable',
      'imageIds must be distinct uploads by the author that no other post uses',
    );
  }
}

export async function deleteUnusedUploads({
  db,
  clock,
}: ServiceDependencies): Promise<void> {
  const cutoff = subtractDuration(clock.now(), unusedUploadRetention);
  await db
    .delete(postImages)
    .where(and(isNull(postImages.postId), lt(postImages.createdAt, cutoff)));
}
