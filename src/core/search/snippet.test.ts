import { createSnippet } from './snippet';

describe('createSnippet', () => {
  it('returns a short text whole, on one line', () => {
    expect(createSnippet('We saw\n\na marmot.\n', ['marmot'])).toBe('We saw a marmot.');
  });

  it('starts at a word boundary shortly before the match', () => {
    const text = 'We left before the bakery opened and had the trail to ourselves.';

    expect(createSnippet(text, ['trail'])).toBe('…opened and had the trail to ourselves.');
  });

  it('marks a cut end with an ellipsis', () => {
    expect(createSnippet(`marmot ${'step '.repeat(100)}`, ['marmot'])).toMatch(
      /^marmot .{1,200}…$/,
    );
  });

  it('shows the earliest match of any term', () => {
    const text = `The lake ${'step '.repeat(100)}the summit`;

    expect(createSnippet(text, ['summit', 'lake'])).toMatch(/^The lake/);
  });

  it.each([
    ['expands', 'Straße… '],
    ['shortens', 'e\u0301te\u0301 a\u0300 '],
    ['leaves as surrogate pairs', '🏔🏔🏔 .'],
  ])('finds a match after 200,000 characters that folding %s', (_description, filler) => {
    const text = `${filler.repeat(25_000)} Zürich at last`;

    expect(createSnippet(text, ['zurich'])).toMatch(/^….{1,30}Zürich at last$/);
  });

  it('never contains half of a surrogate pair', () => {
    const text = `${'🏔'.repeat(50)}-pass${'🏔'.repeat(150)}`;

    expect(createSnippet(text, ['pass'])).toMatch(/^…🏔+-pass🏔+…$/u);
  });
});
