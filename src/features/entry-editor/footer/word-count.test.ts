import { countWords } from './word-count';

describe('countWords', () => {
  it('counts no words in whitespace', () => {
    expect(countWords(' \n\t')).toBe(0);
  });

  it('counts words between spaces and line breaks', () => {
    expect(countWords('Мы ушли\nbefore 7')).toBe(4);
  });

  it('counts a contraction or a hyphenated word once', () => {
    expect(countWords('Mum’s half-done')).toBe(2);
  });

  it('does not count free-standing punctuation', () => {
    expect(countWords('Rain — again …')).toBe(2);
  });

  it('counts each Han and kana character', () => {
    expect(countWords('京都の紅葉。')).toBe(5);
  });

  it('counts a Latin word inside Chinese text once', () => {
    expect(countWords('我用Inkfold写')).toBe(4);
  });

  it('counts Korean by its spaces', () => {
    expect(countWords('오늘 날씨가 좋다')).toBe(3);
  });
});
