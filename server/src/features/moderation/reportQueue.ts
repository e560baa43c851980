import { and, count, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { buildPage, pageQueryLimit, type Page } from '../../db/pagination.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import type { ComplexMember } from '../access/callers.ts';
import { signPostImage } from '../feed/postImages.ts';
import { comments, posts, type ContentTable } from '../feed/tables.ts';
import { users } from '../users/tables.ts';
import type { QueueQuery, ReportedContent } from './schemas.ts';
import { abuseReports } from './tables.ts';

function selectQueueRows(
  db: Database,
  table: ContentTable,
  complexId: string,
  { status, cursor }: QueueQuery,
) {
  const isPostTable = 'imageIds' in table;
  return db
    .select({
      id: table.id,
      hidden: table.hidden,
      contentType: sql<
        ReportedContent['contentType']
      >`${isPostTable ? 'post' : 'comment'}`,
      authorName: users.displayName,
      text: table.text,
      imageIds: isPostTable
        ? sql<string[]>`${table.imageIds}`
        : sql<string[]>`array[]::uuid[]`,
      createdAt: table.createdAt,
    })
    .from(table)
    .innerJoin(users, eq(users.id, table.authorId))
    .where(
      and(
        eq(table.complexId, complexId),
        status === 'unreviewed'
          ? sql`${table.reportCount} > 0`
          : sql`${table.hidden} and ${table.reportCount} = 0`,
        cursor &&
          sql`(${table.hidden}, ${table.id}) < (${cursor[0]}, ${cursor[1]})`,
      ),
    );
}

/** Lists reported posts and comments, hidden ones first. */
export async function listReportedContent(
  { db, config }: ServiceDependencies,
  manager: ComplexMember,
  query: QueueQuery,
): Promise<Page<ReportedContent>> {
  const rows = await selectQueueRows(db, posts, manager.complex.id, query)
    .unionAll(selectQueueRows(db, comments, manager.complex.id, query))
    .orderBy(sql`hidden desc, id desc`)
    .limit(pageQueryLimit);
  const contentIds = rows.map(row => row.id);
  const reasonCounts = await db
    .select({
      contentId: abuseReports.contentId,
      reason: abuseReports.reason,
      reportCount: count(),
    })
    .from(abuseReports)
    .where(
      and(
        inArray(abuseReports.contentId, contentIds),
        query.status === 'unreviewed'
          ? isNull(abuseReports.reviewedAt)
          : undefined,
      ),
    )
    .groupBy(abuseReports.contentId, abuseReports.reason)
    .orderBy(desc(count()), abuseReports.reason);
  const items = rows.map(row => ({
    ...row,
    images: row.imageIds.map(imageId =>
      signPostImage(config.serverSecret, manager, imageId),
    ),
    reasonCounts: reasonCounts.filter(({ contentId }) => contentId === row.id),
  }));
  return buildPage(items, item => [String(item.hidden), item.id]);
}
