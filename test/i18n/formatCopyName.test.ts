import {formatCopyName} from '@i18n/formatCopyName';

test('formatCopyName shortens the name and keeps the suffix', () => {
  expect(formatCopyName('🧶'.repeat(8), 'en', 8)).toBe('🧶🧶🧶 copy');
});
