const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;
const TEXT_PATH = /\.(?:md|txt|jsonl?|sha256)$/;

/**
 * Undoes the conversion to CRLF that some Windows tools apply to text files. Nothing is lost,
 * because no text member is written with a carriage return.
 */
export function restoreLineEndings(path: string, bytes: Uint8Array): Uint8Array {
  if (!TEXT_PATH.test(path)) return bytes;
  const isConverted = bytes[bytes.indexOf(LINE_FEED) - 1] === CARRIAGE_RETURN;
  return isConverted ? bytes.filter((byte) => byte !== CARRIAGE_RETURN) : bytes;
}
