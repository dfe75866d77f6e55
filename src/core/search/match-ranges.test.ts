import { findMatchRanges } from './match-ranges';

function getMatchedTexts(text: string, foldedTerms: string[]): string[] {
  return findMatchRanges(text, foldedTerms).map(({ start, end }) => text.slice(start, end));
}

describe('findMatchRanges', () => {
  it('finds every occurrence, in any letter case', () => {
    expect(getMatchedTexts('Trip, then a TRIP', ['tri'])).toEqual(['Tri', 'TRI']);
  });

  it('returns no range when nothing matches', () => {
    expect(findMatchRanges('Beach day', ['tri'])).toEqual([]);
  });

  it('keeps indexes aligned after characters that folding expands', () => {
    expect(getMatchedTexts('Straße… Zürich', ['zur'])).toEqual(['Zür']);
  });

  it('keeps indexes aligned after surrogate pairs', () => {
    expect(getMatchedTexts('🏔️🏔️ pass', ['pass'])).toEqual(['pass']);
  });

  it('covers the whole character when a match ends inside its folded form', () => {
    expect(getMatchedTexts('Straße', ['stras'])).toEqual(['Straß']);
  });

  it('includes the combining marks of the last character', () => {
    expect(getMatchedTexts('cafe\u0301 noir', ['cafe'])).toEqual(['cafe\u0301']);
  });

  it('matches decomposed Hangul', () => {
    const decomposedText = '서울 여행'.normalize('NFD');

    expect(getMatchedTexts(decomposedText, ['여행'])).toEqual(['여행'.normalize('NFD')]);
  });

  it('merges the overlapping matches of different terms', () => {
    expect(getMatchedTexts('A triptych', ['ipty', 'trip'])).toEqual(['tripty']);
  });
});
