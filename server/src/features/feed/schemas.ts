import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.ts';
import { inputLimits } from '../../inputLimits.ts';
import { allowNull, idSchema } from '../../schemas/common.ts';
import { describeIssue } from '../../schemas/parseInput.ts';
import { createTextSchema, normalizeIdentifier } from '../../schemas/text.ts';
import { imageSchema } from '../images/schemas.ts';

export const postParamsSchema = z.object({ postId: idSchema });
export const commentParamsSchema = z.object({ commentId: idSchema });

export const postInputSchema = z
  .object({
    text: createTextSchema(inputLimits.postTextLength, {
      multiline: true,
      allowEmpty: true,
    }),
    imageIds: z
      .array(idSchema)
      .refine(
        imageIds => imageIds.length <= inputLimits.postImageCount,
        describeIssue(
          'too_many_images',
          `Must have at most ${inputLimits.postImageCount} items`,
        ),
      ),
  })
  .refine(
    ({ text, imageIds }) =>
      normalizeIdentifier(text) !== '' || imageIds.length > 0,
    {
      ...describeIssue('required', 'Must not be empty when imageIds is empty'),
      path: ['text'],
    },
  )
  .meta({ id: 'PostInput' });

export const commentInputSchema = z.object({
  text: createTextSchema(inputLimits.commentTextLength, { multiline: true }),
});

export const authorSchema = z
  .object({ id: z.uuid(), displayName: z.string(), isManager: z.boolean() })
  .meta({ id: 'Author' });

export const commentSchema = z
  .object({
    id: z.uuid(),
    author: authorSchema,
    text: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'PostComment' });

export const postSchema = z
  .object({
    ...commentSchema.shape,
    images: z.array(imageSchema),
    likeCount: z.int(),
    liked: z.boolean(),
    commentCount: z.int(),
    editedAt: allowNull(z.date()),
  })
  .meta({ id: 'Post' });

export const postPageSchema = createPageSchema(postSchema).meta({
  id: 'PostPage',
});
export const commentPageSchema = createPageSchema(commentSchema).meta({
  id: 'CommentPage',
});

export type PostInput = z.infer<typeof postInputSchema>;
export type Author = z.infer<typeof authorSchema>;
export type Post = z.infer<typeof postSchema>;
export type PostComment = z.infer<typeof commentSchema>;
