import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@components/common/ToastProvider';
import {hasErrorCode} from '@services/gallery/GalleryError';
import type {GalleryPost, ReportReason} from '@services/gallery/schemas';
import {authorBlocked, selectBlocks} from '@store/blocksSlice';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {useGalleryConnection} from './useGalleryConnection';

interface PostModeration {
  /** True for a post that the user reported or deleted, or whose author they blocked. */
  isPostExcluded: (post: GalleryPost) => boolean;
  reportPost: (post: GalleryPost, reason: ReportReason) => Promise<void>;
  deletePost: (post: GalleryPost) => Promise<void>;
  blockAuthor: (post: GalleryPost) => void;
}

export function usePostModeration(): PostModeration {
  const {t} = useTranslation('gallery');
  const {sendRequest, describeActionError} = useGalleryConnection();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const blocks = useAppSelector(selectBlocks);
  const [excludedPostIds, setExcludedPostIds] = useState<string[]>([]);

  /** Excludes the post at once, and includes it again if `request` fails. */
  async function excludePost(
    postId: string,
    action: 'report' | 'deletion',
    request: Promise<void>,
  ): Promise<void> {
    setExcludedPostIds(ids => [...ids, postId]);
    try {
      await request;
      showToast(action === 'report' ? t('report.done') : t('deletion.done', {count: 1}));
    } catch (error) {
      if (hasErrorCode(error, 'notFound')) return showToast(t('deletion.alreadyDone'));
      setExcludedPostIds(ids => ids.filter(id => id !== postId));
      showToast(describeActionError(action, error), 'error');
    }
  }

  return {
    isPostExcluded: useCallback(
      post => post.authorId in blocks || excludedPostIds.includes(post.id),
      [blocks, excludedPostIds],
    ),
    reportPost: ({id}, reason) =>
      excludePost(
        id,
        'report',
        sendRequest((api, caller) => api.reportPost(caller, id, reason)),
      ),
    deletePost: ({id}) =>
      excludePost(
        id,
        'deletion',
        sendRequest((api, caller) => api.deletePost(caller, id)),
      ),
    blockAuthor({authorId, nickname}) {
      dispatch(authorBlocked({authorId, nickname}));
      showToast(t('block.done', {nickname}));
    },
  };
}
