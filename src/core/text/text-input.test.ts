import { countCodePoints, sanitizeText } from './text-input';

it('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('a🌊海')).toBe(3);
});

it('removes NUL', () => {
  expect(sanitizeText('a\0b')).toBe('ab');
});

it('replaces lone surrogates and keeps pairs', () => {
  expect(sanitizeText('\uD83C🌊\uDF0A')).toBe('\uFFFD🌊\uFFFD');
});
