import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '@components/common/EmptyState';
import {PillButton} from '@components/common/PillButton';
import {Screen} from '@components/common/Screen';
import {GalleryFailureState} from '@components/gallery/GalleryFailureState';
import {PhotoViewer} from '@components/gallery/PhotoViewer';
import {PostGrid} from '@components/gallery/PostGrid';
import {PostGridSkeleton} from '@components/gallery/PostGridSkeleton';
import {PostMenu} from '@components/gallery/PostMenu';
import {useLessonTitle} from '@components/learn/useLessonTitle';
import {useGallery} from '@hooks/gallery/useGallery';
import type {RootScreenProps} from '@navigation/types';

export function GalleryScreen({route}: RootScreenProps<'Gallery'>): ReactElement {
  const {t} = useTranslation('gallery');
  const getTitle = useLessonTitle();
  const {feed, viewedPost, menu, ...gallery} = useGallery(route.params);
  const shareButton = {label: t('share'), icon: Camera, onPress: gallery.openPostPhoto};
  const postHandlers = {
    ownAuthorId: gallery.ownAuthorId,
    onViewPost: gallery.viewPost,
    onOpenMenu: gallery.openMenu,
  };

  return (
    <>
      <View collapsable={false} aria-hidden={viewedPost !== undefined} className="flex-1">
        <Screen
          title={t('title')}
          subtitle={getTitle(route.params.lessonId)}
          footer={gallery.isAvailable && feed.status !== 'empty' && <PillButton {...shareButton} />}>
          {feed.status === 'loading' && <PostGridSkeleton />}
          {feed.status === 'failed' && <GalleryFailureState failure={feed.failure} onRetry={feed.retry} />}
          {feed.status === 'empty' && (
            <EmptyState
              illustration="photo"
              title={t('empty.title')}
              message={t('empty.message')}
              action={shareButton}
            />
          )}
          {feed.status === 'ready' && <PostGrid posts={feed.posts} paging={feed.paging} {...postHandlers} />}
        </Screen>
      </View>
      {feed.status === 'ready' && viewedPost && (
        <PhotoViewer
          posts={feed.posts}
          post={viewedPost}
          onEndReached={feed.paging.onEndReached}
          onClose={gallery.closeViewer}
          {...postHandlers}
        />
      )}
      {menu && <PostMenu {...menu} />}
    </>
  );
}
