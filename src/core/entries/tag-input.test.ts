import { getAllTags, normalizeTag, parseTagInput } from './tag-input';

describe('normalizeTag', () => {
  it('lower-cases the name', () => {
    expect(normalizeTag('ÉTÉ')).toBe('été');
  });

  it('drops a leading hash and keeps a later one', () => {
    expect(normalizeTag(' #c#')).toBe('c#');
  });

  it('composes accents', () => {
    expect(normalizeTag('cafe\u0301')).toBe('caf\u00e9');
  });

  it('collapses whitespace', () => {
    expect(normalizeTag('  road \t trip ')).toBe('road trip');
  });
});

describe('parseTagInput', () => {
  it('keeps text without a separator pending', () => {
    expect(parseTagInput([], 'Road ')).toEqual({ tags: [], pendingText: 'Road ' });
  });

  it.each([',', '，', '、', '،', '\n'])('adds a tag at the separator %j', (separator) => {
    expect(parseTagInput([], `sea${separator}`)).toEqual({ tags: ['sea'], pendingText: '' });
  });

  it('splits a pasted list and keeps its last name pending', () => {
    expect(parseTagInput(['sun'], '#sea, Trip, sand')).toEqual({
      tags: ['sun', 'sea', 'trip'],
      pendingText: 'sand',
    });
  });

  it('merges duplicates', () => {
    expect(parseTagInput(['sea'], 'SEA,trip,#trip,').tags).toEqual(['sea', 'trip']);
  });

  it('ignores empty names', () => {
    expect(parseTagInput([], ', ,#,').tags).toEqual([]);
  });

  it('removes NUL characters', () => {
    expect(parseTagInput([], 's\0ea,').tags).toEqual(['sea']);
  });
});

describe('getAllTags', () => {
  it('includes the pending text', () => {
    expect(getAllTags({ tags: ['sea'], pendingText: '#Trip' })).toEqual(['sea', 'trip']);
  });

  it('returns the same array when the pending text adds nothing', () => {
    const tags = ['sea'];

    expect(getAllTags({ tags, pendingText: 'Sea' })).toBe(tags);
  });
});
