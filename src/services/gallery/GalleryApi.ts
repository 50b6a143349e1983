import type {GalleryPost, ImageSize, ReportReason} from './schemas';

/** The credentials of one install, and the language in which it expects error messages. */
export interface GalleryCaller {
  authorId: string;
  /** 32 bytes as hexadecimal. */
  secret: string;
  language: string;
}

export interface NewPost {
  lessonId: string;
  nickname: string;
  caption: string;
  /** A JPEG. */
  image: Blob;
  /** A UUID. A request that repeats the key returns the first request's post and creates none. */
  idempotencyKey: string;
}

/** Every asynchronous method rejects with a `GalleryError`. */
export interface GalleryApi {
  /** Returns at most `PAGE_SIZE` posts, newest first, whose `createdAt` is earlier than `before`. */
  listPosts(caller: GalleryCaller, lessonId: string, before?: string): Promise<GalleryPost[]>;
  createPost(caller: GalleryCaller, post: NewPost): Promise<GalleryPost>;
  reportPost(caller: GalleryCaller, postId: string, reason: ReportReason): Promise<void>;
  deleteOwnPosts(caller: GalleryCaller): Promise<void>;
  getImageUrl(imageKey: string, size: ImageSize): string;
}
