import { formatOrdinal, truncateText } from './text';

it('formats ordinals, including the teens', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 21st 113th',
  );
});

it('truncates text without splitting an emoji', () => {
  expect(truncateText('🎾🎾🎾🎾', 3)).toBe('🎾🎾…');
});
