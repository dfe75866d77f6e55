import { getCanvasTexts } from '../../entries/entry-content';
import { MOODS, type EntryContent } from '../../entries/entry-types';
import { isBlank } from '../../text/text-input';
import { escapeMarkdownBlock, escapeMarkdownLine } from './markdown-text';

/** From the directory of a Markdown file, `entries/<year>`, to the root of the archive. */
const ROOT_PATH = '../..';

export interface EntryAttachments {
  readonly categoryName: string | null;
  /** The archive path of each photo; null where the file is missing. */
  readonly photoPaths: readonly (string | null)[];
  /** The archive path of each page's image; null where the page is empty or was not rendered. */
  readonly pageImagePaths: readonly (string | null)[];
}

function formatDetails(content: EntryContent, categoryName: string | null): string {
  const details = {
    Date: content.entryDate,
    Category: categoryName,
    Mood: content.mood && `${content.mood} of ${MOODS.length}`,
    Weather: content.weather,
    Tags: content.tags.join(', '),
  };
  return Object.entries(details)
    .flatMap(([label, value]) => (value ? [`- ${label}: ${escapeMarkdownLine(value)}`] : []))
    .join('\n');
}

function formatPhotos(photoPaths: EntryAttachments['photoPaths']): string[] {
  const blocks = photoPaths.map((path, index) =>
    path ? `![Photo ${index + 1}](${ROOT_PATH}/${path})` : `Photo ${index + 1} is missing.`,
  );
  return blocks.length > 0 ? ['## Photos', ...blocks] : [];
}

function formatPages(
  { pages }: EntryContent,
  pageImagePaths: EntryAttachments['pageImagePaths'],
): string[] {
  const blocks = pages.flatMap((page, index) => {
    const path = pageImagePaths[index];
    const image = path ? [`![Page ${index + 1}](${ROOT_PATH}/${path})`] : [];
    return [...image, ...getCanvasTexts([page]).map(escapeMarkdownBlock)];
  });
  return blocks.length > 0 ? ['## Canvas', ...blocks] : [];
}

/** The copy of an entry that reads without the app. A restore never parses it. */
export function formatEntryMarkdown(content: EntryContent, attachments: EntryAttachments): string {
  const blocks = [
    `# ${escapeMarkdownLine(isBlank(content.title) ? content.entryDate : content.title)}`,
    formatDetails(content, attachments.categoryName),
    escapeMarkdownBlock(content.body),
    ...formatPhotos(attachments.photoPaths),
    ...formatPages(content, attachments.pageImagePaths),
  ];
  return `${blocks.filter((block) => !isBlank(block)).join('\n\n')}\n`;
}
