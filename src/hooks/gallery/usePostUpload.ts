import {randomUUID} from 'expo-crypto';
import {useRef, useState} from 'react';
import type {DraftRevision, NewPost} from '@services/gallery/GalleryApi';
import {isOutcomeUnknown} from '@services/gallery/GalleryError';
import type {GalleryPost} from '@services/gallery/schemas';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {settingsChanged} from '@store/settingsSlice';
import {useGalleryConnection} from './useGalleryConnection';

type PostContent = Omit<NewPost, keyof DraftRevision>;

interface PostUpload {
  /** From 0 to 1 during and after a successful upload, otherwise null. */
  progress: number | null;
  createdPost: GalleryPost | null;
  /** Not null while the photo may be public although no upload is known to have succeeded. */
  uncertainty: 'unconfirmed' | 'withdrawing' | null;
  /** Rejects with a `GalleryError`, unless withdrawn. Does nothing during or after a successful upload. */
  uploadPost: (content: PostContent) => Promise<void>;
  /** Aborts the upload in progress, and queues the deletion of any post that this form has created. */
  withdrawPost: () => void;
}

/** The requests of one form, which yield at most one post. */
export function usePostUpload(): PostUpload {
  const dispatch = useAppDispatch();
  const {sendRequest} = useGalleryConnection();
  const withdrawals = useAppSelector(state => state.settings.pendingWithdrawals);
  const [idempotencyKey] = useState(() => randomUUID());
  const [progress, setProgress] = useState<number | null>(null);
  const [createdPost, setCreatedPost] = useState<GalleryPost | null>(null);
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const revisionRef = useRef(0);
  // Also rejects a second tap that arrives before the render that disables the button.
  const controllerRef = useRef<AbortController | null>(null);

  const createRevision = (): DraftRevision => ({idempotencyKey, revision: ++revisionRef.current});

  function resetUpload(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
    setCreatedPost(null);
  }

  async function uploadPost(content: PostContent): Promise<void> {
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const newPost = {...content, ...createRevision()};
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setProgress(fraction);
    };
    setProgress(0);
    try {
      const post = await sendRequest((api, caller) => api.createPost(caller, newPost, {signal, onProgress}));
      if (!signal.aborted) setCreatedPost(post);
    } catch (error) {
      if (signal.aborted) return;
      resetUpload();
      if (isOutcomeUnknown(error)) setIsUnconfirmed(true);
      throw error;
    }
  }

  function withdrawPost(): void {
    if (controllerRef.current === null && !isUnconfirmed) return;
    // Aborting is not enough: the system still sends what the socket has buffered.
    dispatch(settingsChanged({pendingWithdrawals: [...withdrawals, createRevision()]}));
    resetUpload();
    setIsUnconfirmed(false);
  }

  function getUncertainty(): PostUpload['uncertainty'] {
    if (isUnconfirmed) return 'unconfirmed';
    return withdrawals.some(draft => draft.idempotencyKey === idempotencyKey) ? 'withdrawing' : null;
  }

  return {progress, createdPost, uncertainty: getUncertainty(), uploadPost, withdrawPost};
}
