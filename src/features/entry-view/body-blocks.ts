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

/** A text view has one alignment. A line without letters stays with the line before it. */
function splitByDirection(text: string): string[] {
  const lineGroups: { direction: TextDirection | null; lines: string[] }[] = [];
  for (const line of text.split('\n')) {
    const direction = getTextDirection(line);
    const lastGroup = lineGroups.at(-1);
    if (lastGroup && (direction === null || direction === (lastGroup.direction ?? direction))) {
      lastGroup.direction ??= direction;
      lastGroup.lines.push(line);
    } else {
      lineGroups.push({ direction, lines: [line] });
    }
  }
  return lineGroups.map(({ lines }) => lines.join('\n'));
}

/** Splits a body into the rows of a virtualized list. */
export function splitBodyIntoBlocks(body: string): string[] {
  return splitByDirection(body.trimEnd()).flatMap(splitByLength);
}
