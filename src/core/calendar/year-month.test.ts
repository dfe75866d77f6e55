import { getLastDate, shiftMonth } from './year-month';

describe('shiftMonth', () => {
  it.each([
    ['2026-12', 1, '2027-01'],
    ['2027-01', -1, '2026-12'],
  ])('moves %s by %i to %s', (month, monthCount, expectedMonth) => {
    expect(shiftMonth(month, monthCount)).toBe(expectedMonth);
  });

  it.each([
    ['1900-01', -1],
    ['2200-12', 1],
  ])('stays at %s, the end of the range', (month, monthCount) => {
    expect(shiftMonth(month, monthCount)).toBe(month);
  });
});

describe('getLastDate', () => {
  it.each(['2028-02-29', '2027-02-28', '1900-02-28', '2026-12-31'])('returns %s', (lastDate) => {
    expect(getLastDate(lastDate.slice(0, 7))).toBe(lastDate);
  });
});
