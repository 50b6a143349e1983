import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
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
  viewedPost: GalleryPost | undefined;
  menu: PostMenuProps | null;
  viewPost: (post: GalleryPost) => void;
  closeViewer: () => void;
  openMenu: (post: GalleryPost) => void;
  openPostPhoto: () => void;
}

export function useGallery({lessonId, createdPostId}: RootStackParamList['Gallery']): GalleryModel {
  const navigation = useNavigation<RootNavigation>();
  const {authorId, isAvailable} = useGalleryConnection();
  const {isPostHidden, reportPost, blockAuthor} = usePostModeration();
  const feed = useGalleryFeed({lessonId, createdPostId, isPostHidden});
  const [viewedPostId, setViewedPostId] = useState<string | null>(null);
  // The post outlives `isVisible`, so the menu keeps its title while it slides out.
  const [menu, setMenu] = useState<{post: GalleryPost; isVisible: boolean} | null>(null);

  const viewedPost = feed.status === 'ready' ? feed.posts.find(post => post.id === viewedPostId) : undefined;
  const closeViewer = (): void => setViewedPostId(null);
  usePreventRemove(viewedPost !== undefined, closeViewer);

  return {
    feed,
    ownAuthorId: authorId,
    isAvailable,
    viewedPost,
    menu: menu && {
      nickname: menu.post.nickname,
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
    },
    viewPost: post => setViewedPostId(post.id),
    closeViewer,
    openMenu: post => setMenu({post, isVisible: true}),
    openPostPhoto: () => navigation.navigate('PostPhoto', {lessonId}),
  };
}
