import { getTextDirection } from './text-direction';

describe('getTextDirection', () => {
  it.each([
    ['يوم على الشاطئ', 'rtl'],
    ['2027: יום בים', 'rtl'],
    ['A day in תל אביב', 'ltr'],
    ['2027', null],
  ])('classifies "%s" as %s', (text, expectedDirection) => {
    expect(getTextDirection(text)).toBe(expectedDirection);
  });
});
