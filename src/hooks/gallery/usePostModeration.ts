import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@components/common/ToastProvider';
import type {GalleryPost, ReportReason} from '@services/gallery/schemas';
import {authorBlocked, selectBlocks} from '@store/blocksSlice';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {useGalleryConnection} from './useGalleryConnection';

interface PostModeration {
  isPostHidden: (post: GalleryPost) => boolean;
  /** Hides the post at once, and shows it again if the request fails. */
  reportPost: (post: GalleryPost, reason: ReportReason) => Promise<void>;
  blockAuthor: (post: GalleryPost) => void;
}

export function usePostModeration(): PostModeration {
  const {t} = useTranslation('gallery');
  const {sendRequest, describeError} = useGalleryConnection();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const blocks = useAppSelector(selectBlocks);
  const [reportedPostIds, setReportedPostIds] = useState<string[]>([]);

  return {
    isPostHidden: useCallback(
      post => post.authorId in blocks || reportedPostIds.includes(post.id),
      [blocks, reportedPostIds],
    ),
    async reportPost(post, reason) {
      setReportedPostIds(ids => [...ids, post.id]);
      try {
        await sendRequest((api, caller) => api.reportPost(caller, post.id, reason));
        showToast(t('report.done'));
      } catch (error) {
        setReportedPostIds(ids => ids.filter(id => id !== post.id));
        showToast(t('report.failed', {reason: describeError(error)}), 'error');
      }
    },
    blockAuthor({authorId, nickname}) {
      dispatch(authorBlocked({authorId, nickname}));
      showToast(t('block.done', {nickname}));
    },
  };
}
