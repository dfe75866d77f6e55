import fc from 'fast-check';

import { listWeeksOfMonth } from './month-layout';
import { listDatesOfMonth, listMonthsOfYear, MAX_YEAR, MIN_YEAR } from './year-month';

describe('listWeeksOfMonth', () => {
  it.each([
    { weekdayName: 'Sunday', firstWeekday: 0, columnNumber: 1 },
    { weekdayName: 'Monday', firstWeekday: 1, columnNumber: 7 },
    { weekdayName: 'Saturday', firstWeekday: 6, columnNumber: 2 },
  ])(
    'puts 2026-11-01 in column $columnNumber when the week starts on $weekdayName',
    ({ firstWeekday, columnNumber }) => {
      const [firstWeek] = listWeeksOfMonth('2026-11', firstWeekday);

      expect(firstWeek.indexOf('2026-11-01') + 1).toBe(columnNumber);
    },
  );

  it('fills the first and last week with days of the adjacent months', () => {
    const dates = listWeeksOfMonth('2026-12', 1).flat();

    expect([dates.at(0), dates.at(-1)]).toEqual(['2026-11-30', '2027-01-03']);
  });

  it('uses four weeks for a February that starts on the first weekday', () => {
    expect(listWeeksOfMonth('2027-02', 1)).toHaveLength(4);
  });

  it('lists each day of any month once, in order', () => {
    const monthArbitrary = fc
      .integer({ min: MIN_YEAR, max: MAX_YEAR })
      .chain((year) => fc.constantFrom(...listMonthsOfYear(year)));

    fc.assert(
      fc.property(monthArbitrary, fc.integer({ min: 0, max: 6 }), (month, firstWeekday) => {
        const dates = listWeeksOfMonth(month, firstWeekday).flat();

        expect(dates.filter((date) => date.startsWith(month))).toEqual(listDatesOfMonth(month));
      }),
      { seed: 1 },
    );
  });
});
