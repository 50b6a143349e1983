/** Text limits count Unicode code points after trimming. */
export const MIN_NICKNAME_LENGTH = 3;
export const MAX_NICKNAME_LENGTH = 20;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_CAPTION_LINE_COUNT = 10;

export const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
/** In pixels. */
export const IMAGE_LONG_EDGE = 1600;
/** In the range 0 to 1. */
export const JPEG_QUALITY = 0.8;

export const PAGE_SIZE = 30;
/** The number of distinct reporters at which a post is hidden for everyone. */
export const REPORT_THRESHOLD = 3;
export const REQUEST_TIMEOUT_MS = 10_000;
/** 100 kbit/s: the slowest connection on which an upload never times out. */
export const MIN_UPLOAD_BYTES_PER_SECOND = 12_500;
