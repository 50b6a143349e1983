import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {GalleryPost} from '@services/gallery/schemas';
import {PinchToZoom} from './PinchToZoom';
import {PostImage} from './PostImage';

export interface PhotoPagerProps {
  posts: GalleryPost[];
  /** The element of `posts` that is on screen. */
  post: GalleryPost;
  /** The size of a page in dp. Remount the pager when `width` changes. */
  size: {width: number; height: number};
  onViewPost: (post: GalleryPost) => void;
  onEndReached: () => void;
}

export function PhotoPager({posts, post, size, onViewPost, onEndReached}: PhotoPagerProps): ReactElement {
  const {t} = useTranslation('gallery');
  const [initialIndex] = useState(posts.indexOf(post));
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
        if (centeredPost && centeredPost !== post) onViewPost(centeredPost);
      }}
      onEndReached={onEndReached}
      renderItem={({item}) => (
        <View
          accessible
          role="img"
          aria-label={t('photoLabel', {nickname: item.nickname})}
          style={{width, height}}>
          <PinchToZoom>
            <PostImage imageKey={item.imageKey} size="full" />
          </PinchToZoom>
        </View>
      )}
    />
  );
}
