import { countMoods, findMostFrequentMood, groupMoodsByDate } from './mood-statistics';

describe('groupMoodsByDate', () => {
  it('keeps one item for each entry of a day, in order', () => {
    const moodsByDate = groupMoodsByDate([
      { entryDate: '2027-01-09', mood: 2 },
      { entryDate: '2027-01-10', mood: null },
      { entryDate: '2027-01-10', mood: 5 },
    ]);

    expect(Object.fromEntries(moodsByDate)).toEqual({ '2027-01-09': [2], '2027-01-10': [null, 5] });
  });
});

describe('countMoods', () => {
  it('ignores entries without a mood', () => {
    expect(countMoods([4, null, 4, 1])).toEqual({ 1: 1, 2: 0, 3: 0, 4: 2, 5: 0 });
  });
});

describe('findMostFrequentMood', () => {
  it('returns the mood with the highest count', () => {
    expect(findMostFrequentMood([4, 4, null, null, null, 1])).toBe(4);
  });

  it('resolves a tie to the latest mood', () => {
    expect(findMostFrequentMood([5, 2])).toBe(2);
  });

  it('returns null when no entry has a mood', () => {
    expect(findMostFrequentMood([null])).toBeNull();
  });
});
