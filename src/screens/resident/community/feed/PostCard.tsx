import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api, type Post } from '../../../../api';
import {
  Card,
  Row,
  ThumbnailGrid,
  Touchable,
  Typography,
} from '../../../../components';
import { useAccount, useFormatters, useWriteAction } from '../../../../hooks';
import { canWriteToFeed } from '../../../../utils/accountAccess';
import { joinDetails } from '../../../../utils/text';
import { AuthorRow } from './AuthorRow';
import { ContentMenu } from './ContentMenu';
import { PostCounter } from './PostCounter';

interface PostCardProps {
  post: Post;
  /** Truncates the text, and opens the post when it is pressed. */
  isPreview?: boolean;
  onDeleted?: () => void;
}

function UnmemoizedPostCard({ post, isPreview, onDeleted }: PostCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const canWrite = canWriteToFeed(useAccount());
  const [setPostLiked] = api.useSetPostLikedMutation();
  const [deletePost] = api.useDeletePostMutation();
  const postId = post.id;
  const likeAction = useWriteAction(() =>
    setPostLiked({ postId, body: { liked: !post.liked } }).unwrap(),
  );
  const openPost = () =>
    navigation.navigate('PostDetail', { postId, cachedPost: post });

  return (
    <Card style={styles.card}>
      <AuthorRow
        author={post.author}
        detail={joinDetails([
          formatDateTime(post.createdAt),
          post.editedAt && t('common.edited'),
        ])}
        menu={
          <ContentMenu
            contentType="post"
            content={post}
            onEdit={() => navigation.navigate('PostEditor', { post })}
            onDelete={() => deletePost({ postId }).unwrap().then(onDeleted)}
          />
        }
      />
      {post.text !== '' &&
        (isPreview ? (
          <Touchable onPress={openPost}>
            <Typography numberOfLines={5}>{post.text}</Typography>
          </Touchable>
        ) : (
          <Typography selectable>{post.text}</Typography>
        ))}
      <ThumbnailGrid images={post.images} />
      <Row wrap>
        <PostCounter
          role="checkbox"
          aria-checked={post.liked}
          icon={post.liked ? 'heart' : 'heart-outline'}
          color={post.liked ? 'danger' : 'textSecondary'}
          label={t('feed.likes', { count: post.likeCount })}
          disabled={!canWrite || likeAction.isDisabled}
          onPress={likeAction.execute}
        />
        <PostCounter
          icon="comment-outline"
          label={t('feed.comments', { count: post.commentCount })}
          disabled={!isPreview}
          onPress={openPost}
        />
      </Row>
    </Card>
  );
}

export const PostCard = memo(UnmemoizedPostCard);

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 12, paddingBottom: 2 },
});
