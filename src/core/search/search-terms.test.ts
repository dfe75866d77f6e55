import { parseSearchTerms } from './search-terms';

describe('parseSearchTerms', () => {
  it.each(['', 'a', '#', '😀'])('returns no term for %j, which is under two characters', (text) => {
    expect(parseSearchTerms(text)).toEqual([]);
  });

  it.each(['旅', 'の', 'カ', '한'])('accepts the single character %s', (text) => {
    expect(parseSearchTerms(text)).toEqual([text]);
  });

  it('splits at any whitespace', () => {
    expect(parseSearchTerms(' sea\ttrip\u3000home ')).toEqual(['sea', 'trip', 'home']);
  });

  it('folds case and accents', () => {
    expect(parseSearchTerms('ZÜRICH')).toEqual(['zurich']);
  });

  it('ignores a leading # in each term', () => {
    expect(parseSearchTerms('#sea #trip c#')).toEqual(['sea', 'trip', 'c#']);
  });

  it('ignores a # that starts the next tag', () => {
    expect(parseSearchTerms('#sea #')).toEqual(['sea']);
  });

  it.each([
    ['a ', 'a'],
    ['#1', '1'],
  ])('counts every typed character of %j towards the minimum length', (text, expectedTerm) => {
    expect(parseSearchTerms(text)).toEqual([expectedTerm]);
  });

  it('keeps a query of only whitespace and # as one literal term', () => {
    expect(parseSearchTerms(' #')).toEqual([' #']);
  });

  it('returns no term when folding leaves nothing', () => {
    expect(parseSearchTerms('\u0301\u0301')).toEqual([]);
  });
});
