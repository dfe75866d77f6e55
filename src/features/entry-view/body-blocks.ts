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

/** Splits a body into rows for a virtualized list. One native text view cannot hold a long body. */
export function splitBodyIntoBlocks(body: string): string[] {
  const blocks: string[] = [];
  let remainingText = body.trimEnd();
  while (remainingText.length > MAX_BLOCK_LENGTH) {
    const blockLength = getBlockLength(remainingText);
    // The next row starts a new line, which replaces the line break that ends this block.
    blocks.push(remainingText.slice(0, blockLength).replace(/\n$/, ''));
    remainingText = remainingText.slice(blockLength);
  }
  return remainingText === '' ? blocks : [...blocks, remainingText];
}
