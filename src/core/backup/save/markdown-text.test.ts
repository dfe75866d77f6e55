import fc from 'fast-check';

import { escapeMarkdownBlock, escapeMarkdownLine, getFileNameTitle } from './markdown-text';

describe('escapeMarkdownBlock', () => {
  test.each([
    ['[a](b)', String.raw`\[a\](b)`],
    ['![a](b)', String.raw`!\[a\](b)`],
    ['<img src=x>', String.raw`\<img src=x\>`],
    ['&lt;', String.raw`\&lt;`],
    [String.raw`\[a]`, String.raw`\\\[a\]`],
    ['https://example.com', String.raw`https\://example.com`],
    ['www.example.com', String.raw`www\.example.com`],
    ['# Heading', String.raw`\# Heading`],
    ['- item', String.raw`\- item`],
    ['1. item', String.raw`1\. item`],
    ['===', String.raw`\===`],
    ['```', '\\`\\`\\`'],
    ['    code', '\u00A0\u00A0\u00A0\u00A0code'],
  ])('keeps %s as text', (text, expected) => {
    expect(escapeMarkdownBlock(text)).toBe(expected);
  });

  test('leaves ordinary prose as it is', () => {
    const text = 'We left at 6:30 (far too early!) - it was cold, wasn’t it?';

    expect(escapeMarkdownBlock(text)).toBe(text);
  });

  test('treats a carriage return as the start of a line', () => {
    expect(escapeMarkdownBlock('a\r- b')).toBe('a  \n\\- b');
  });
});

test('escapeMarkdownLine joins lines, so a title cannot leave its heading', () => {
  expect(escapeMarkdownLine('Title\n\nbody')).toBe('Title  body');
});

describe('getFileNameTitle', () => {
  test.each([
    ['What? A <b>/c\\d: "e" | f*', 'What A b c d e f'],
    ['Wait...', 'Wait'],
    ['photo\u202Egpj.exe', 'photo gpj.exe'],
    ['京都の紅葉 🍁', '京都の紅葉 🍁'],
  ])('turns %j into %j', (title, expected) => {
    expect(getFileNameTitle(title)).toBe(expected);
  });

  test('is short and free of reserved characters for any title', () => {
    const property = fc.property(
      fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
      (title) => {
        const fileNameTitle = getFileNameTitle(title);

        expect(Buffer.byteLength(fileNameTitle)).toBeLessThanOrEqual(160);
        expect(fileNameTitle).not.toMatch(/[<>:"/\\|?*\p{Cc}]|[ .]$/u);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
