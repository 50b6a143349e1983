import {randomUUID} from 'expo-crypto';
import {useRef, useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {NewPost} from '@services/gallery/GalleryApi';
import type {GalleryPost} from '@services/gallery/schemas';
import {useGalleryConnection} from './useGalleryConnection';

type PostDraft = Omit<NewPost, 'idempotencyKey'>;

interface PostUpload {
  /** Stays true after a success, while the screen closes. */
  isUploading: boolean;
  createdPost: GalleryPost | null;
  /** Rejects with a `GalleryError`. Does nothing during or after a successful upload. */
  uploadPost: (draft: PostDraft) => Promise<void>;
}

export function usePostUpload(): PostUpload {
  const {sendRequest} = useGalleryConnection();
  const [isUploading, setIsUploading] = useState(false);
  const [createdPost, setCreatedPost] = useState<GalleryPost | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isUploadingRef = useRef(false);
  const lastAttemptRef = useRef<{draft: PostDraft; idempotencyKey: string} | null>(null);

  async function uploadPost(draft: PostDraft): Promise<void> {
    if (isUploadingRef.current) return;
    isUploadingRef.current = true;
    setIsUploading(true);
    // A request that timed out may have succeeded, so the retry of an unchanged draft reuses its key.
    if (lastAttemptRef.current === null || !shallowEqual(lastAttemptRef.current.draft, draft)) {
      lastAttemptRef.current = {draft, idempotencyKey: randomUUID()};
    }
    const {idempotencyKey} = lastAttemptRef.current;
    try {
      setCreatedPost(await sendRequest((api, caller) => api.createPost(caller, {...draft, idempotencyKey})));
    } catch (error) {
      isUploadingRef.current = false;
      setIsUploading(false);
      throw error;
    }
  }

  return {isUploading, createdPost, uploadPost};
}
