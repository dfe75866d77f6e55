import { getTextDirection, type TextDirection } from '@/shared/format/text-direction';

/** An entry of ordinary length is one block, so that all of its text can be selected at once. */
export const MAX_BLOCK_LENGTH = 6000;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Returns the length of the first block: up to a line break, else a space, else the limit. */
function getBlockLength(text: string): number {
  const candidate = text.slice(0, MAX_BLOCK_LENGTH);
  for (const separator of ['\n', ' ']) {
    const separatorIndex = candidate.lastIndexOf(separator);
    if (separatorIndex > 0) return separatorIndex + 1;
  }
  const endsInsidePair = isHighSurrogate(candidate.charCodeAt(candidate.length - 1));
  return endsInsidePair ? candidate.length - 1 : candidate.length;
}

/** One native text view cannot hold a long body. */
function splitByLength(text: string): string[] {
  const blocks: string[] = [];
  let remainingText = text;
  while (remainingText.length > MAX_BLOCK_LENGTH) {
    const blockLength = getBlockLength(remainingText);
    // The next row starts a new line, which replaces the line break that ends this block.
    blocks.push(remainingText.slice(0, blockLength).replace(/\n$/, ''));
    remainingText = remainingText.slice(blockLength);
  }
  return remainingText === '' ? blocks : [...blocks, remainingText];
}

/** A text view has one alignment. A line without letters joins the next line that has some. */
function splitByDirection(text: string): string[] {
  const lines = text.split('\n');
  const blocks: string[] = [];
  let blockDirection: TextDirection | null = null;
  let startIndex = 0;
  let endIndex = 0;

  for (const [lineIndex, line] of lines.entries()) {
    const direction = getTextDirection(line);
    if (direction === null) continue;
    if (blockDirection !== null && direction !== blockDirection) {
      blocks.push(lines.slice(startIndex, endIndex).join('\n'));
      startIndex = endIndex;
    }
    blockDirection = direction;
    endIndex = lineIndex + 1;
  }
  return [...blocks, lines.slice(startIndex).join('\n')];
}

/** Splits a body into the rows of a virtualized list. */
export function splitBodyIntoBlocks(body: string): string[] {
  return splitByDirection(body.trimEnd()).flatMap(splitByLength);
}
