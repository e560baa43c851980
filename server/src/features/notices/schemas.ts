import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.ts';
import { inputLimits } from '../../inputLimits.ts';
import { allowNull, idSchema } from '../../schemas/common.ts';
import { createTextSchema } from '../../schemas/text.ts';

export const noticeParamsSchema = z.object({ noticeId: idSchema });

export const noticeInputSchema = z
  .object({
    title: createTextSchema(inputLimits.noticeTitleLength),
    body: createTextSchema(inputLimits.noticeBodyLength, { multiline: true }),
    pinned: z.boolean(),
  })
  .meta({ id: 'NoticeInput' });

export const noticeSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    body: z.string(),
    englishTitle: allowNull(z.string()),
    englishBody: allowNull(z.string()),
    pinned: z.boolean(),
    publishedAt: z.date(),
    editedAt: allowNull(z.date()),
    read: z.boolean(),
  })
  .meta({ id: 'Notice' });

export const noticePageSchema = createPageSchema(noticeSchema)
  .extend({ unreadCount: z.int() })
  .meta({ id: 'NoticePage' });

export type NoticeInput = z.infer<typeof noticeInputSchema>;
export type NoticePage = z.infer<typeof noticePageSchema>;
export type Notice = z.infer<typeof noticeSchema>;
