import { z } from 'zod';
import { timeCursorQuerySchema } from '../../db/pagination.ts';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import { checkComplexMember } from '../access/accessRules.ts';
import {
  requireComplexMember,
  requireFeedWriter,
} from '../access/authorizers.ts';
import {
  imageBytesSchema,
  imageParamsSchema,
  imageQuerySchema,
  imageSchema,
} from '../images/schemas.ts';
import { requireImageSignature } from '../images/signedUrls.ts';
import { imageUploadBodyFormat } from '../images/uploadBodyFormat.ts';
import {
  createPost,
  deletePost,
  setPostLiked,
  updatePost,
} from './postChanges.ts';
import { getPostImage, uploadPostImage } from './postImages.ts';
import { getPost, listPosts } from './postQueries.ts';
import {
  postInputSchema,
  postPageSchema,
  postParamsSchema,
  postSchema,
} from './schemas.ts';

const requirePostImageViewer = requireImageSignature(checkComplexMember);

export function registerPostRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listPosts',
    summary: "List the complex's posts, newest first",
    method: 'get',
    path: '/posts',
    authorize: requireComplexMember,
    query: timeCursorQuerySchema,
    response: postPageSchema,
    handle: (dependencies, viewer, { query }) =>
      listPosts(dependencies, viewer, query.cursor),
  });

  registerRoute(api, {
    operationId: 'getPost',
    summary: 'Get a post',
    method: 'get',
    path: '/posts/{postId}',
    authorize: requireComplexMember,
    params: postParamsSchema,
    response: postSchema,
    handle: (dependencies, viewer, { params }) =>
      getPost(dependencies, viewer, params.postId),
  });

  registerRoute(api, {
    operationId: 'createPost',
    summary: 'Publish a post',
    method: 'post',
    path: '/posts',
    authorize: requireFeedWriter,
    headers: idempotencyHeadersSchema,
    body: postInputSchema,
    response: postSchema,
    handle: (dependencies, author, { body, headers }) =>
      createPost(dependencies, author, body, headers['idempotency-key']),
  });

  registerRoute(api, {
    operationId: 'updatePost',
    summary: "Replace a post's text and images (author only)",
    method: 'put',
    path: '/posts/{postId}',
    authorize: requireFeedWriter,
    params: postParamsSchema,
    body: postInputSchema,
    response: postSchema,
    handle: (dependencies, author, { params, body }) =>
      updatePost(dependencies, author, params.postId, body),
  });

  registerRoute(api, {
    operationId: 'deletePost',
    summary: 'Delete a post with its comments and images (author only)',
    method: 'delete',
    path: '/posts/{postId}',
    authorize: requireFeedWriter,
    params: postParamsSchema,
    handle: (dependencies, author, { params }) =>
      deletePost(dependencies, author, params.postId),
  });

  registerRoute(api, {
    operationId: 'setPostLiked',
    summary: "Add or remove the caller's like",
    method: 'put',
    path: '/posts/{postId}/like',
    authorize: requireFeedWriter,
    params: postParamsSchema,
    body: z.object({ liked: z.boolean() }),
    response: postSchema,
    handle: (dependencies, viewer, { params, body }) =>
      setPostLiked(dependencies, viewer, params.postId, body.liked),
  });

  registerRoute(api, {
    operationId: 'uploadPostImage',
    summary:
      'Upload a JPEG, PNG or WebP image of up to 10 MB and 50 megapixels',
    method: 'post',
    path: '/post-images',
    authorize: requireFeedWriter,
    body: z.object({ file: imageBytesSchema }),
    bodyFormat: imageUploadBodyFormat,
    response: imageSchema,
    handle: (dependencies, uploader, { body }) =>
      uploadPostImage(dependencies, uploader, body.file),
  });

  registerRoute(api, {
    operationId: 'getPostImage',
    summary: 'Get a post image by its signed URL',
    method: 'get',
    path: '/post-images/{imageId}',
    authorize: requirePostImageViewer,
    security: [],
    params: imageParamsSchema,
    query: imageQuerySchema,
    response: imageBytesSchema,
    responseMediaType: 'image/jpeg',
    handle: (dependencies, viewer, { params, query }) =>
      getPostImage(dependencies, viewer, params.imageId, query.size),
  });
}
