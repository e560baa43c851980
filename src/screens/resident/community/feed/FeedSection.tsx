import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { api, pagedQueryOptions, type Post } from '../../../../api';
import {
  AccessMessage,
  Button,
  Column,
  EmptyState,
  FloatingButton,
  getPagedItems,
  PagedList,
} from '../../../../components';
import { useAccount } from '../../../../hooks';
import { radii, shadows } from '../../../../theme';
import {
  canControlHome,
  canWriteToFeed,
} from '../../../../utils/accountAccess';
import { PostCard } from './PostCard';

const topOffsetThreshold = 40;

function renderPost(post: Post) {
  return <PostCard post={post} isPreview />;
}

export function FeedSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const listRef = useRef<FlatList<Post>>(null);
  const query = api.usePostPagesInfiniteQuery(undefined, pagedQueryOptions);
  const posts = getPagedItems(query);
  // Set while the user reads below the top. Newer posts then wait behind a button and do not move the list.
  const [cutoffTime, setCutoffTime] = useState<string>();
  const visiblePosts = cutoffTime
    ? posts.filter(post => post.createdAt <= cutoffTime)
    : posts;
  const newPostCount = posts.length - visiblePosts.length;

  function handleScroll(scrollOffset: number) {
    setCutoffTime(current =>
      scrollOffset > topOffsetThreshold
        ? (current ?? posts[0]?.createdAt)
        : undefined,
    );
  }

  return (
    <Column fill>
      <PagedList
        ref={listRef}
        query={query}
        items={visiblePosts}
        header={
          account.membership && !canControlHome(account) && <AccessMessage />
        }
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: topOffsetThreshold,
        }}
        emptyState={
          <EmptyState
            icon="forum-outline"
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
          />
        }
        renderItem={renderPost}
      />
      {newPostCount > 0 && (
        <View style={styles.newPostsButton}>
          <Button
            isCompact
            icon="arrow-up"
            label={t('feed.newPosts', { count: newPostCount })}
            onPress={() =>
              listRef.current?.scrollToOffset({ offset: 0, animated: false })
            }
          />
        </View>
      )}
      {canWriteToFeed(account) && (
        <FloatingButton
          icon="pencil"
          label={t('feed.compose')}
          onPress={() => navigation.navigate('PostEditor', {})}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  newPostsButton: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    borderRadius: radii.button,
    boxShadow: shadows.floating,
  },
});
