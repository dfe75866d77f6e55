import type { CanvasPage } from '../../canvas/canvas-types';
import type { ImageRenderer } from '../../canvas/image-renderer';
import type { Category } from '../../categories/category-types';
import type { PhotoReader } from '../../entries/entry-service-types';
import type { EntryContent, Photo } from '../../entries/entry-types';
import type { LocalDate } from '../../local-date';
import { encodeText } from '../archive/archive-json';
import { getMarkdownPath, getPageImagePath, getPhotoPath } from '../archive/archive-layout';
import type { AddMember } from '../archive/tar-writer';
import { formatEntryMarkdown } from './entry-markdown';
import { getFileNameTitle } from './markdown-text';

const PAGE_IMAGE_WIDTH_PIXELS = 1200;

export const README_TEXT = `This is a backup of an Inkfold journal.

To restore it, open Inkfold and choose Settings > Backup > Restore a backup.

To read it without the app, open the "entries" folder. Each entry is a Markdown
text file that links to its pictures in "photos" and "pages". Protected entries
are encrypted, and open only in Inkfold with this backup's password.

Keep the original .tar file: a backup whose files were changed can't be restored.
`;

export interface ReadableCopyDependencies {
  readonly imageRenderer: ImageRenderer;
  readonly photoFiles: PhotoReader;
}

interface ReadableCopyOptions {
  readonly addMember: AddMember;
  readonly categories: readonly Category[];
  readonly storedFileNames: ReadonlySet<string>;
}

/** Returns a function that adds the Markdown file and the page images of an unprotected entry. */
export function createReadableCopyWriter(
  { imageRenderer, photoFiles }: ReadableCopyDependencies,
  { addMember, categories, storedFileNames }: ReadableCopyOptions,
): (content: EntryContent) => Promise<void> {
  const categoryNames = new Map<string | null, string>(
    categories.map(({ id, name }) => [id, name]),
  );
  const entryCountByDate = new Map<LocalDate, number>();

  // The label alone makes a name unique, however a file system folds the title that follows it.
  function createEntryLabel(entryDate: LocalDate): string {
    const entryNumber = (entryCountByDate.get(entryDate) ?? 0) + 1;
    entryCountByDate.set(entryDate, entryNumber);
    return entryNumber === 1 ? entryDate : `${entryDate}_${entryNumber}`;
  }

  async function renderPage(
    page: CanvasPage,
    photos: readonly Photo[],
  ): Promise<Uint8Array | null> {
    if (page.elements.length === 0) return null;
    const readPhotoBytes = async (photoId: string): Promise<Uint8Array | null> => {
      const photo = photos.find(({ id }) => id === photoId);
      return photo ? photoFiles.readPhotoBytes(photo) : null;
    };
    // The image is derived data: a rendering failure must not prevent the backup.
    return imageRenderer
      .renderPageImage(page, PAGE_IMAGE_WIDTH_PIXELS, readPhotoBytes)
      .catch(() => null);
  }

  return async (content) => {
    const entryLabel = createEntryLabel(content.entryDate);
    const pageImagePaths: (string | null)[] = [];
    for (const [pageIndex, page] of content.pages.entries()) {
      const path = getPageImagePath(entryLabel, pageIndex + 1);
      const imageBytes = await renderPage(page, content.photos);
      if (imageBytes) await addMember(path, imageBytes);
      pageImagePaths.push(imageBytes && path);
    }
    const markdown = formatEntryMarkdown(content, {
      categoryName: categoryNames.get(content.categoryId) ?? null,
      photoPaths: content.photos.map(({ fileName }) =>
        storedFileNames.has(fileName) ? getPhotoPath(fileName) : null,
      ),
      pageImagePaths,
    });
    const markdownPath = getMarkdownPath(entryLabel, getFileNameTitle(content.title));
    await addMember(markdownPath, encodeText(markdown));
  };
}
