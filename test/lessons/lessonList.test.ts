import {LESSON_IDS} from '@lessons/lessonIds';
import {buildLessonList} from '@lessons/lessonList';

function listIds(items, kind) {
  return items.flatMap(item => (item.type === 'row' && item.kind === kind ? item.lessonIds : []));
}

test('each kind with lessons has a heading and its own rows', () => {
  const items = buildLessonList(['knit', 'purl', 'ssk', 'garter'], null, 2);
  expect(items.map(item => item.lessonIds ?? item.kind)).toEqual([
    'knit',
    ['knit', 'purl'],
    ['ssk'],
    'stitchPattern',
    ['garter'],
  ]);
});

test('a group filters only the stitch patterns', () => {
  const items = buildLessonList(LESSON_IDS, 'basics', 2);
  expect(listIds(items, 'stitchPattern')).toHaveLength(8);
  expect(listIds(items, 'knit')).toHaveLength(14);
});
