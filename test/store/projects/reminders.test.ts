import {getDueOccurrences, getNextOccurrence} from '@store/projects/reminders';

const ROWS = Array.from({length: 21}, (_, row) => row);

test.each([
  [{startRow: 5, interval: null, endRow: null}, [5]],
  [{startRow: 8, interval: 6, endRow: null}, [8, 14, 20]],
  [{startRow: 2, interval: 4, endRow: 10}, [2, 6, 10]],
  [{startRow: 2, interval: 4, endRow: 9}, [2, 6]],
])('%j is due on rows %j', (schedule, expectedRows) => {
  const reminders = [{message: 'Decrease', ...schedule}];
  expect(ROWS.filter(row => getDueOccurrences(reminders, row).length > 0)).toEqual(expectedRows);
});

test('the next occurrence has its row, number and totalCount', () => {
  const reminder = {message: 'Decrease', startRow: 2, interval: 4, endRow: 15};
  expect(getNextOccurrence(reminder, 7)).toMatchObject({row: 10, number: 3, totalCount: 4});
});
