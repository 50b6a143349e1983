import type {LessonId} from '@lessons/lessonIds';

export const SAMPLE_GALLERY_LESSON_IDS: LessonId[] = ['knitted-cast-on', 'knit'];

const MOSS = {authorId: '00000000-0000-4000-8000-000000000001', nickname: 'sample-moss'};
const FERN = {authorId: '00000000-0000-4000-8000-000000000002', nickname: 'サンプル毛糸'};
const SLATE = {authorId: '00000000-0000-4000-8000-000000000003', nickname: 'sample-long-nickname'};

/** Oldest first. `photo` is a Metro asset. */
export const SAMPLE_POSTS = [
  {...FERN, photo: require('./photos/checks.jpg'), caption: '첫 번째 체크무늬 스와치'},
  {...MOSS, photo: require('./photos/chevron.jpg'), caption: 'Three shades of leftover sock yarn'},
  {...SLATE, photo: require('./photos/plain.jpg'), caption: ''},
  {
    ...SLATE,
    photo: require('./photos/diamonds.jpg'),
    caption:
      'The yoke of a winter jumper, on 4 mm needles. I watched this lesson at quarter speed until my tension evened out.',
  },
  {...FERN, photo: require('./photos/hearts.jpg'), caption: 'はじめての編み込み'},
  {...MOSS, photo: require('./photos/stripes.jpg'), caption: 'My first swatch with no dropped stitches'},
];
