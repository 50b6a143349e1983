import {LANGUAGES} from '@constants/languages';
import {isLessonId} from '@lessons/lessonIds';
import {KNIT_STITCH_IDS, KNIT_STITCHES} from '@pattern/knit/registry';
import {getStitchAbbreviation} from '@pattern/stitchText';

const getCounts = id => [KNIT_STITCHES[id].consumedCount, KNIT_STITCHES[id].producedCount];

test.each([
  ['k', 1, 1],
  ['yo', 0, 1],
  ['k3tog', 3, 1],
  ['kfb', 1, 2],
  ['m1r', 0, 1],
  ['sl1 wyif', 1, 1],
  ['3/1 LPC', 4, 4],
  ['bo', 1, 0],
])('%s takes %i loops and leaves %i', (id, consumedCount, producedCount) => {
  expect(getCounts(id)).toEqual([consumedCount, producedCount]);
});

test('a stitch and its counterpart have the same counts', () => {
  const ids = KNIT_STITCH_IDS.filter(id => KNIT_STITCHES[id].counterpart);
  expect(ids.map(id => getCounts(KNIT_STITCHES[id].counterpart))).toEqual(ids.map(getCounts));
});

test('every lessonId names a lesson', () => {
  const lessonIds = KNIT_STITCH_IDS.flatMap(id => KNIT_STITCHES[id].lessonId ?? []);
  expect(lessonIds.filter(id => !isLessonId(id))).toEqual([]);
});

test.each(LANGUAGES)('no two stitches share an abbreviation in %s', language => {
  const abbreviations = KNIT_STITCH_IDS.map(id => getStitchAbbreviation(id, language));
  expect(new Set(abbreviations).size).toBe(abbreviations.length);
});
