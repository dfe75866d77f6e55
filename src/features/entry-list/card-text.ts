import type { EntrySummary } from '@/core/lists/entry-list-repository';
import { isBlank } from '@/core/text/text-input';

export const PROTECTED_HEADING = 'Protected entry';

const VISUAL_HEADINGS = { photo: 'Photos', canvas: 'Canvas' } as const;

interface CardText {
  readonly heading: string;
  /** One line; empty when there is nothing more to show. */
  readonly excerpt: string;
}

/** An untitled entry is headed by its first line of text, or else by the kind of its picture. */
export function getCardText(summary: EntrySummary): CardText {
  if (summary.isProtected) return { heading: PROTECTED_HEADING, excerpt: '' };

  const lines = summary.excerpt
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
  if (!isBlank(summary.title)) return { heading: summary.title, excerpt: lines.join(' ') };

  const [firstLine, ...otherLines] = lines;
  if (firstLine !== undefined) return { heading: firstLine, excerpt: otherLines.join(' ') };
  return {
    heading: summary.visualKind ? VISUAL_HEADINGS[summary.visualKind] : 'Untitled',
    excerpt: '',
  };
}
