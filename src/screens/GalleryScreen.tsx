import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PillButton} from '@components/common/PillButton';
import {Screen} from '@components/common/Screen';
import {EmptyGallery} from '@components/gallery/EmptyGallery';
import {FailureNotice} from '@components/gallery/FailureNotice';
import {GalleryFailureState} from '@components/gallery/GalleryFailureState';
import {HiddenPostDialog} from '@components/gallery/HiddenPostDialog';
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
  const listProps = feed.status === 'ready' && {
    posts: feed.posts,
    paging: feed.paging,
    imageRetryKey: feed.imageRetryKey,
    ownAuthorId: gallery.ownAuthorId,
    onViewPost: gallery.viewPost,
    onOpenMenu: gallery.openMenu,
  };
  const isViewerOpen = viewedPost !== null && viewedPost.status !== 'hidden';
  const footer = gallery.isAvailable && feed.status !== 'empty' && (
    <>
      {feed.status === 'ready' && feed.failure && <FailureNotice failure={feed.failure} />}
      <PillButton {...shareButton} />
    </>
  );

  return (
    <>
      <View collapsable={false} aria-hidden={isViewerOpen} className="flex-1">
        <Screen title={t('title')} subtitle={getTitle(route.params.lessonId)} footer={footer}>
          {feed.status === 'loading' && <PostGridSkeleton />}
          {feed.status === 'failed' && <GalleryFailureState failure={feed.failure} onRetry={feed.retry} />}
          {feed.status === 'empty' && <EmptyGallery refresh={feed.refresh} shareButton={shareButton} />}
          {listProps && <PostGrid {...listProps} refresh={feed.refresh} />}
        </Screen>
      </View>
      {isViewerOpen && listProps && (
        <PhotoViewer {...listProps} post={viewedPost} onClose={gallery.closeViewer} />
      )}
      {viewedPost?.status === 'hidden' && <HiddenPostDialog onClose={gallery.closeViewer} />}
      {menu && <PostMenu {...menu} />}
    </>
  );
}
