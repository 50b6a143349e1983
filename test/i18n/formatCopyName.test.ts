import {formatCopyName} from '@i18n/formatCopyName';

test('formatCopyName shortens the name and keeps the suffix', () => {
  expect(formatCopyName('🧶'.repeat(8), 'en', 8)).toBe('🧶🧶🧶 copy');
});

test('formatCopyName takes the first unused number', () => {
  expect(formatCopyName('Hat', 'en', 60, ['Hat copy', 'Hat copy 2'])).toBe('Hat copy 3');
});
