import { useTranslation } from 'react-i18next';
import { api, pagedQueryOptions } from '../../../../api';
import {
  PagedList,
  QueryContent,
  Section,
  Typography,
} from '../../../../components';
import { useAccount } from '../../../../hooks';
import type { ScreenProps } from '../../../../navigation/routeParams';
import { canWriteToFeed } from '../../../../utils/accountAccess';
import { CommentCard } from './CommentCard';
import { CommentForm } from './CommentForm';
import { PostCard } from './PostCard';

export function PostDetailScreen({
  route,
  navigation,
}: ScreenProps<'PostDetail'>) {
  const { t } = useTranslation();
  const { postId, cachedPost } = route.params;
  const canWrite = canWriteToFeed(useAccount());
  const postQuery = api.useGetPostQuery({ postId });

  const commentsQuery = api.useCommentPagesInfiniteQuery(
    postId,
    pagedQueryOptions,
  );

  return (
    <QueryContent query={postQuery} cachedData={cachedPost}>
      {post => (
        <>
          <PagedList
            query={commentsQuery}
            header={
              <>
                <PostCard post={post} onDeleted={() => navigation.goBack()} />
                <Section title={t('feed.commentsTitle')} />
              </>
            }
            emptyState={
              <Typography color="textSecondary">
                {t('feed.noComments')}
              </Typography>
            }
            renderItem={comment => <CommentCard comment={comment} />}
          />
          {canWrite && <CommentForm postId={postId} />}
        </>
      )}
    </QueryContent>
  );
}
