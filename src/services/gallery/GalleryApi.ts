import type {GalleryPost, ImageSize, ReportReason} from './schemas';

/** The credentials of one install, and the language in which it expects error messages. */
export interface GalleryCaller {
  authorId: string;
  /** 32 bytes as hexadecimal. */
  secret: string;
  language: string;
}

/**
 * Identifies one upload or withdrawal of one form. A form has at most one post, and its request with the
 * highest `revision` determines that post, in whatever order the requests arrive.
 */
export interface DraftRevision {
  /** A UUID that all requests of the form share. */
  idempotencyKey: string;
  /** Starts at 1. */
  revision: number;
}

export interface NewPost extends DraftRevision {
  lessonId: string;
  nickname: string;
  caption: string;
  /** A JPEG. */
  image: Blob;
}

export interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the fraction of the request, from 0 to 1, that has been written to the socket. */
  onProgress?: (fraction: number) => void;
}

/** Every asynchronous method rejects with a `GalleryError`. */
export interface GalleryApi {
  /** Returns at most `PAGE_SIZE` posts, newest first, whose `createdAt` is earlier than `before`. */
  listPosts(caller: GalleryCaller, lessonId: string, before?: string): Promise<GalleryPost[]>;
  /** Returns the caller's newest `PAGE_SIZE` posts with the status `hidden`. */
  listOwnHiddenPosts(caller: GalleryCaller, lessonId: string): Promise<GalleryPost[]>;
  createPost(caller: GalleryCaller, post: NewPost, options?: UploadOptions): Promise<GalleryPost>;
  /** Deletes the form's post, if it has one, and rejects its earlier uploads that are still in transit. */
  withdrawDraft(caller: GalleryCaller, draft: DraftRevision): Promise<void>;
  reportPost(caller: GalleryCaller, postId: string, reason: ReportReason): Promise<void>;
  deletePost(caller: GalleryCaller, postId: string): Promise<void>;
  /** Returns the number of deleted posts. */
  deleteOwnPosts(caller: GalleryCaller): Promise<number>;
  getImageUrl(imageKey: string, size: ImageSize): string;
}
