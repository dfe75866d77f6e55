import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { CanvasPage } from '@/core/canvas/canvas-types';
import type { Photo } from '@/core/entries/entry-types';
import { createTaskQueue } from '@/core/task-queue';
import { PAPER_COLORS } from '@/shared/theme/colors';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII } from '@/shared/theme/tokens';

import { useCanvasFonts, type CanvasFonts } from './rendering/canvas-fonts';
import { convertToDataUri } from './rendering/offscreen';
import { getPageHeight } from './rendering/page-renderer';
import { usePageRenderer, usePhotoBytesReader } from './rendering/use-page-renderer';

interface PageThumbnailProps {
  readonly page: CanvasPage;
  readonly photos: readonly Photo[];
  readonly width: number;
  /** Shows only the paper, for a thumbnail that is scrolled out of view. */
  readonly isDeferred?: boolean;
}

/** Rasterizing blocks the JavaScript thread, so a thumbnail waits for a pause in the editing. */
const REFRESH_DELAY_MS = 400;
const MAX_WIDTH_PIXELS = 480;

/** Lets only one thumbnail at a time hold a full-size photo while it downscales it. */
const renderQueue = createTaskQueue();

function PageImage(props: PageThumbnailProps & { readonly fonts: CanvasFonts }): ReactElement {
  const { page, photos, width, fonts } = props;
  const renderer = usePageRenderer(fonts);
  const readPhotoBytes = usePhotoBytesReader(photos);
  const [initialPage] = useState(page);
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const widthPixels = Math.min(PixelRatio.getPixelSizeForLayoutSize(width), MAX_WIDTH_PIXELS);
    async function renderThumbnail(): Promise<void> {
      if (!isCurrent) return;
      renderer.setPage(page);
      await renderer.loadPhotos(readPhotoBytes, getPageHeight(widthPixels));
      if (isCurrent) setUri(convertToDataUri(renderer.rasterizePage(page, widthPixels)));
    }
    const delayMs = page === initialPage ? 0 : REFRESH_DELAY_MS;
    const timer = setTimeout(() => void renderQueue.enqueue(renderThumbnail), delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [initialPage, page, readPhotoBytes, renderer, width]);

  // The entry may be protected, so the image enters neither the disk nor the memory cache.
  return (
    <Image source={uri} cachePolicy="none" loading="eager" alt="" style={StyleSheet.absoluteFill} />
  );
}

/** A decorative picture of a page; its parent provides the accessible name. */
export function PageThumbnail(props: PageThumbnailProps): ReactElement {
  const { page, photos, width, isDeferred = false } = props;
  const styles = useStyles();
  const fonts = useCanvasFonts();
  const backgroundColor = PAPER_COLORS[page.background];
  const hasImage = !isDeferred && fonts !== null && page.elements.length > 0 && width > 0;
  return (
    <View
      aria-hidden
      style={[styles.page, { width, height: getPageHeight(width), backgroundColor }]}
    >
      {hasImage && (
        <PageImage key={page.id} page={page} photos={photos} width={width} fonts={fonts} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    borderColor: colors.accentBorder,
    borderRadius: RADII.page,
    borderWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
