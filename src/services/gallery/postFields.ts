import {parseInput} from './errorCodes';
import {captionSchema, lessonIdSchema, nicknameSchema, type GalleryPost} from './schemas';

export type PostFields = Pick<GalleryPost, 'lessonId' | 'nickname' | 'caption'>;

/** Validates and normalizes the text fields of an upload. Throws a `RequestError` for the first invalid one. */
export function parsePostFields(fields: Partial<Record<keyof PostFields, unknown>>): PostFields {
  return {
    lessonId: parseInput(lessonIdSchema, fields.lessonId, 'unknownLesson'),
    nickname: parseInput(nicknameSchema, fields.nickname, 'invalidNickname'),
    caption: parseInput(captionSchema, fields.caption ?? '', 'invalidCaption'),
  };
}
