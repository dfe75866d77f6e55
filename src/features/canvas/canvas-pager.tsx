import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { PAGE_HEIGHT, PAGE_WIDTH, type CanvasPage } from '@/core/canvas/canvas-types';
import type { Photo } from '@/core/entries/entry-types';
import { Overline } from '@/shared/components/text';
import { usePlatform } from '@/shared/contexts/platform-context';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/shared/theme/tokens';

import { formatPageDescription } from './canvas-labels';
import { PageThumbnail } from './page-thumbnail';
import { useLayoutSize } from './use-layout-size';
import { PagePicture } from './viewer/page-picture';
import { PageStepper } from './viewer/page-stepper';
import { PageViewer } from './viewer/page-viewer';

interface CanvasPagerProps {
  readonly pages: readonly CanvasPage[];
  readonly photos: readonly Photo[];
}

/** Entry View's canvas section. A single empty page is not worth showing, so it renders nothing. */
export function CanvasPager({ pages, photos }: CanvasPagerProps): ReactElement | null {
  const styles = useStyles();
  const { Pager } = usePlatform();
  const [{ width }, handleLayout] = useLayoutSize();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const projection = useDerivedValue(() => ({ scale: width / PAGE_WIDTH, offsetX: 0, offsetY: 0 }));

  if (pages.length <= 1 && !pages[0]?.elements.length) return null;
  // An edit can delete the page that was showing.
  const pageIndex = Math.min(requestedIndex, pages.length - 1);

  function renderPage(page: CanvasPage, index: number): ReactElement {
    const isVisible = index === pageIndex;
    return (
      <View key={page.id} aria-hidden={!isVisible} style={styles.fill}>
        <Pressable
          role="button"
          aria-label={formatPageDescription(page, index)}
          accessibilityHint="Opens the page full screen"
          tabIndex={isVisible ? 0 : -1}
          onPress={() => setIsViewerOpen(true)}
          style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
        >
          {Math.abs(index - pageIndex) <= 1 && (
            <PageThumbnail page={page} photos={photos} width={width} />
          )}
          {isVisible && !isViewerOpen && width > 0 && (
            <PagePicture page={page} photos={photos} projection={projection} />
          )}
        </Pressable>
      </View>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Overline>Canvas</Overline>
        <PageStepper
          pageIndex={pageIndex}
          pageCount={pages.length}
          onPageIndexChange={setRequestedIndex}
        />
      </View>
      <View style={styles.frame}>
        <View onLayout={handleLayout} style={styles.pageArea}>
          <Pager pageIndex={pageIndex} onPageIndexChange={setRequestedIndex} style={styles.fill}>
            {pages.map(renderPage)}
          </Pager>
        </View>
      </View>
      {isViewerOpen && (
        <PageViewer
          pages={pages}
          photos={photos}
          pageIndex={pageIndex}
          onPageIndexChange={setRequestedIndex}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.md,
  },
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.page,
    overflow: 'hidden',
  },
  pageArea: { aspectRatio: PAGE_WIDTH / PAGE_HEIGHT },
  fill: { flex: 1 },
  pressed: { opacity: 0.84 },
}));
