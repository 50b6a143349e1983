import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {GalleryPost} from '@services/gallery/schemas';
import {PinchToZoom} from './PinchToZoom';
import {PostImage} from './PostImage';
import {useNextPage, type PagingProps} from './useNextPage';

export interface PhotoPagerProps {
  posts: GalleryPost[];
  /** The post on screen. */
  post: GalleryPost;
  /** The size of a page in dp. */
  size: {width: number; height: number};
  paging: PagingProps;
  imageRetryKey: string;
  onViewPost: (post: GalleryPost) => void;
}

/** The next page of posts is requested this many photos before the last one. */
const PREFETCH_COUNT = 5;

/** The pages only grow at their end, so a refresh of `posts` cannot put another photo at the scroll offset. */
export function PhotoPager({posts, paging, ...listProps}: PhotoPagerProps): ReactElement {
  const publicPosts = posts.filter(post => post.status !== 'hidden');
  const [pages, setPages] = useState(() => [
    ...publicPosts.filter(post => post.createdAt > listProps.post.createdAt),
    listProps.post,
  ]);
  const olderPosts = publicPosts.filter(post => post.createdAt < pages[pages.length - 1].createdAt);
  if (olderPosts.length > 0) setPages([...pages, ...olderPosts]);

  const pageIndex = pages.findIndex(post => post.id === listProps.post.id);
  useNextPage(paging, pageIndex + PREFETCH_COUNT >= pages.length);
  return <PageList key={listProps.size.width} {...listProps} posts={pages} pageIndex={pageIndex} />;
}

function PageList({
  posts,
  pageIndex,
  size,
  imageRetryKey,
  onViewPost,
}: Omit<PhotoPagerProps, 'paging'> & {pageIndex: number}): ReactElement {
  const {t} = useTranslation('gallery');
  const [initialIndex] = useState(pageIndex);
  const {width, height} = size;
  return (
    <FlatList
      testID="photo-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={posts}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_data, index) => ({index, length: width, offset: index * width})}
      scrollEventThrottle={32}
      onScroll={({nativeEvent}) => {
        const centeredPost = posts[Math.round(nativeEvent.contentOffset.x / width)];
        if (centeredPost && centeredPost !== posts[pageIndex]) onViewPost(centeredPost);
      }}
      renderItem={({item}) => (
        <View
          accessible
          role="img"
          aria-label={t('photoLabel', {nickname: item.nickname})}
          style={{width, height}}>
          <PinchToZoom>
            <PostImage imageKey={item.imageKey} size="full" retryKey={imageRetryKey} />
          </PinchToZoom>
        </View>
      )}
    />
  );
}
