import { MAX_BLOCK_LENGTH, splitBodyIntoBlocks } from './body-blocks';

describe('splitBodyIntoBlocks', () => {
  it('returns no block for a blank body', () => {
    expect(splitBodyIntoBlocks(' \n')).toEqual([]);
  });

  it('keeps an ordinary body in one block', () => {
    expect(splitBodyIntoBlocks('One\n\nTwo')).toEqual(['One\n\nTwo']);
  });

  it('starts a block where the writing direction changes', () => {
    const blocks = splitBodyIntoBlocks('2027\nיום בים\n\nThen home.\n12:30');

    expect(blocks).toEqual(['2027\nיום בים', '\nThen home.\n12:30']);
  });

  it('splits at line breaks and keeps the blank lines', () => {
    const body = 'A line of the journal.\n\n'.repeat(1000).trimEnd();

    expect(splitBodyIntoBlocks(body).join('\n')).toBe(body);
  });

  it('splits one long paragraph between words', () => {
    const blocks = splitBodyIntoBlocks('stones '.repeat(2000));

    expect(blocks.map((block) => block.slice(0, 6))).toEqual(['stones', 'stones', 'stones']);
  });

  it('limits the block length of text without separators', () => {
    const blocks = splitBodyIntoBlocks('山'.repeat(2 * MAX_BLOCK_LENGTH + 1));

    expect(blocks.map((block) => block.length)).toEqual([MAX_BLOCK_LENGTH, MAX_BLOCK_LENGTH, 1]);
  });

  it('never splits a surrogate pair', () => {
    const blocks = splitBodyIntoBlocks(`a${'🌲'.repeat(MAX_BLOCK_LENGTH)}`);

    expect(blocks.filter((block) => !block.isWellFormed())).toEqual([]);
  });
});
