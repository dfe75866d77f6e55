const MAX_FILE_TITLE_LENGTH = 40;

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** Inline syntax of CommonMark and its common extensions, and the triggers of bare links. */
const INLINE_SYNTAX = /[\\`*_[\]<>&#|~$@{]|:(?=\/\/)/g;
const BARE_DOMAIN = /\b(www)\./gi;
const LIST_OR_RULE_MARKER = /^[-+=:]/;
const ORDERED_LIST_MARKER = /^(\d+)([.)])/;
const INDENTATION = /^[ \t]+/;
const NO_BREAK_SPACE = '\u00A0';

/** Reserved on Windows, or a control, direction, unassigned or separator character. */
const UNSAFE_FILE_NAME_CHARACTERS = /[<>:"/\\|?*\p{C}\p{Z}]+/gu;

function escapeLine(line: string): string {
  return line
    .trimEnd()
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(BARE_DOMAIN, '$1\\.')
    .replace(LIST_OR_RULE_MARKER, '\\$&')
    .replace(ORDERED_LIST_MARKER, '$1\\$2')
    .replace(INDENTATION, (indentation) => NO_BREAK_SPACE.repeat(indentation.length));
}

/** Returns Markdown that renders as exactly this text, with its line breaks. */
export function escapeMarkdownBlock(text: string): string {
  const lines = text.split(LINE_BREAK).map(escapeLine);
  // Two trailing spaces keep a line break inside a paragraph.
  return lines.map((line, index) => (line && lines[index + 1] ? `${line}  ` : line)).join('\n');
}

export function escapeMarkdownLine(text: string): string {
  return escapeLine(text.split(LINE_BREAK).join(' '));
}

/** A short form of `title` that is valid inside a file name on Windows, macOS and Linux. */
export function getFileNameTitle(title: string): string {
  const safeTitle = title.normalize('NFC').replace(UNSAFE_FILE_NAME_CHARACTERS, ' ').trim();
  const shortTitle = Array.from(safeTitle).slice(0, MAX_FILE_TITLE_LENGTH).join('');
  return shortTitle.replace(/[ .]+$/, '');
}
