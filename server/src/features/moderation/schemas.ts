import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../db/pagination.ts';
import { idSchema } from '../../schemas/common.ts';
import { imageSchema } from '../images/schemas.ts';

const contentTypeSchema = z.enum(['post', 'comment']);

const abuseReasonSchema = z
  .enum(['spam', 'harassment', 'privacy', 'inappropriate', 'other'])
  .meta({ id: 'AbuseReason' });

const contentReferenceSchema = z.object({
  contentType: contentTypeSchema,
  contentId: idSchema,
});

export const abuseReportInputSchema = contentReferenceSchema
  .extend({ reason: abuseReasonSchema })
  .meta({ id: 'AbuseReportInput' });

export const reviewInputSchema = contentReferenceSchema
  .extend({ decision: z.enum(['restore', 'hide']) })
  .meta({ id: 'ReviewInput' });

export const queueQuerySchema = z.object({
  status: z.enum(['unreviewed', 'keptHidden']).default('unreviewed'),
  cursor: createCursorSchema(z.tuple([z.stringbool(), idSchema])),
});

const reportedContentSchema = z
  .object({
    id: z.uuid(),
    contentType: contentTypeSchema,
    authorName: z.string(),
    text: z.string(),
    images: z.array(imageSchema),
    createdAt: z.date(),
    hidden: z.boolean(),
    reasonCounts: z.array(
      z.object({ reason: abuseReasonSchema, reportCount: z.int() }),
    ),
  })
  .meta({ id: 'ReportedContent' });

export const reportedContentPageSchema = createPageSchema(
  reportedContentSchema,
).meta({ id: 'ReportedContentPage' });

export type AbuseReportInput = z.infer<typeof abuseReportInputSchema>;
export type ReviewInput = z.infer<typeof reviewInputSchema>;
export type QueueQuery = z.infer<typeof queueQuerySchema>;
export type ReportedContent = z.infer<typeof reportedContentSchema>;
