import type { EntrySummary } from '@/core/lists/entry-list-repository';

import { getCardText } from './card-text';

function createSummary(values: Partial<EntrySummary>): EntrySummary {
  return {
    title: '',
    excerpt: '',
    isProtected: false,
    visualKind: null,
    ...values,
  } as EntrySummary;
}

describe('getCardText', () => {
  it('joins the lines of the excerpt under the title', () => {
    const summary = createSummary({ title: 'Beach day', excerpt: 'Cold water.\n\nWarm sand.' });

    expect(getCardText(summary)).toEqual({
      heading: 'Beach day',
      excerpt: 'Cold water. Warm sand.',
    });
  });

  it('heads an untitled entry with its first line of text', () => {
    const summary = createSummary({ title: ' ', excerpt: '\nCold water.\nWarm sand.' });

    expect(getCardText(summary)).toEqual({ heading: 'Cold water.', excerpt: 'Warm sand.' });
  });

  it.each([
    ['photo', 'Photos'],
    ['canvas', 'Canvas'],
    [null, 'Untitled'],
  ] as const)(
    'heads an entry with no text and the visual kind %s with "%s"',
    (visualKind, heading) => {
      expect(getCardText(createSummary({ visualKind })).heading).toBe(heading);
    },
  );

  it('never returns the text of a protected entry', () => {
    const summary = createSummary({ isProtected: true, title: 'Secret', excerpt: 'Secret' });

    expect(getCardText(summary)).toEqual({ heading: 'Protected entry', excerpt: '' });
  });
});
