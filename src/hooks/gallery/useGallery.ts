import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {PostMenuProps} from '@components/gallery/PostMenu';
import type {RootNavigation, RootStackParamList} from '@navigation/types';
import type {GalleryPost} from '@services/gallery/schemas';
import {useGalleryConnection} from './useGalleryConnection';
import {useGalleryFeed, type GalleryFeed} from './useGalleryFeed';
import {usePostModeration} from './usePostModeration';

interface GalleryModel {
  feed: GalleryFeed;
  ownAuthorId: string;
  isAvailable: boolean;
  viewedPost: GalleryPost | null;
  menu: PostMenuProps | null;
  viewPost: (post: GalleryPost) => void;
  closeViewer: () => void;
  openMenu: (post: GalleryPost) => void;
  openPostPhoto: () => void;
}

export function useGallery({lessonId, createdPostId}: RootStackParamList['Gallery']): GalleryModel {
  const navigation = useNavigation<RootNavigation>();
  const {authorId, isAvailable} = useGalleryConnection();
  const {isPostExcluded, reportPost, deletePost, blockAuthor} = usePostModeration();
  const feed = useGalleryFeed({lessonId, createdPostId, isPostExcluded});
  const [viewedPost, setViewedPost] = useState<GalleryPost | null>(null);
  // The post outlives `isVisible`, so the menu keeps its title while it slides out.
  const [menu, setMenu] = useState<{post: GalleryPost; isVisible: boolean} | null>(null);

  if (viewedPost !== null && feed.status !== 'ready') setViewedPost(null);
  const closeViewer = (): void => setViewedPost(null);
  usePreventRemove(viewedPost !== null, closeViewer);

  return {
    feed,
    ownAuthorId: authorId,
    isAvailable,
    viewedPost,
    menu: menu && {
      nickname: menu.post.nickname,
      isOwn: menu.post.authorId === authorId,
      isVisible: menu.isVisible,
      onClose: () => setMenu({...menu, isVisible: false}),
      onReport(reason) {
        closeViewer();
        void reportPost(menu.post, reason);
      },
      onBlock() {
        closeViewer();
        blockAuthor(menu.post);
      },
      onDelete() {
        closeViewer();
        void deletePost(menu.post);
      },
    },
    viewPost: setViewedPost,
    closeViewer,
    openMenu: useCallback(post => setMenu({post, isVisible: true}), []),
    openPostPhoto: () => navigation.navigate('PostPhoto', {lessonId}),
  };
}
