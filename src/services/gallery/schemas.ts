import {z} from 'zod';
import {getTextLength} from '@constants/textLength';
import {LESSON_IDS} from '@lessons/lessonIds';
import {MAX_CAPTION_LENGTH, MAX_CAPTION_LINE_COUNT, MAX_NICKNAME_LENGTH, MIN_NICKNAME_LENGTH} from './limits';

/** Control characters, lone surrogates, line separators and bidirectional overrides. */
const FORBIDDEN_IN_NICKNAME = /[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/u;
/** U+2800, U+FFFC and U+1D159 are symbols whose glyphs are blank. */
export const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\u2800\ufffc\u{1d159}]/u;
/** Control characters other than tab and line feed, and lone surrogates. */
const FORBIDDEN_IN_CAPTION = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

function hasLengthInRange(text: string, minimum: number, maximum: number): boolean {
  const codePointCount = getTextLength(text);
  return codePointCount >= minimum && codePointCount <= maximum;
}

/** Lower-cased as PostgreSQL returns it, so that equal ids are equal strings. */
export const uuidSchema = z.guid().toLowerCase();
export const lessonIdSchema = z.enum(LESSON_IDS);
export const timestampSchema = z.iso.datetime({offset: true});

export const nicknameSchema = z
  .string()
  .trim()
  .refine(text => hasLengthInRange(text, MIN_NICKNAME_LENGTH, MAX_NICKNAME_LENGTH))
  .refine(text => VISIBLE_CHARACTER.test(text) && !FORBIDDEN_IN_NICKNAME.test(text));

export const captionSchema = z
  .string()
  // Standard multipart encoders send every line feed as CRLF.
  .overwrite(text => text.replace(/\r\n?/g, '\n'))
  .trim()
  .refine(text => hasLengthInRange(text, 0, MAX_CAPTION_LENGTH) && !FORBIDDEN_IN_CAPTION.test(text))
  .refine(text => text.split(/[\n\u2028\u2029]/).length <= MAX_CAPTION_LINE_COUNT);

export const reportReasonSchema = z.enum(['spam', 'offensive', 'notKnitting']);
export const imageSizeSchema = z.enum(['full', 'thumbnail']);

export const galleryPostSchema = z.object({
  id: uuidSchema,
  lessonId: z.string(),
  authorId: uuidSchema,
  nickname: z.string(),
  caption: z.string(),
  imageKey: z.string(),
  createdAt: timestampSchema,
  status: z.enum(['visible', 'reported', 'hidden']),
});

export const errorBodySchema = z.object({code: z.string(), message: z.string().min(1)});

export type GalleryPost = z.infer<typeof galleryPostSchema>;
export type PostStatus = GalleryPost['status'];
export type ReportReason = z.infer<typeof reportReasonSchema>;
export type ImageSize = z.infer<typeof imageSizeSchema>;
