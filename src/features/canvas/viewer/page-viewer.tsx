import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_WIDTH, type CanvasPage } from '@/core/canvas/canvas-types';
import { FITTED_VIEWPORT, getPageProjection } from '@/core/canvas/viewport';
import type { Photo } from '@/core/entries/entry-types';
import { IconButton } from '@/shared/components/icon-button';
import { usePlatform } from '@/shared/contexts/platform-context';
import { Portal } from '@/shared/overlay/portal';
import { useBackHandler } from '@/shared/overlay/use-back-handler';
import { SPACING } from '@/shared/theme/tokens';

import { createPanActions, getAccessibilityActionProps } from '../accessibility-actions';
import { formatPageDescription } from '../canvas-labels';
import { PageThumbnail } from '../page-thumbnail';
import { StageBackdrop } from '../stage-backdrop';
import { useLayoutSize } from '../use-layout-size';
import { ZoomButton } from '../zoom-button';
import { PageStepper } from './page-stepper';
import { ZoomablePage } from './zoomable-page';

interface PageViewerProps {
  readonly pages: readonly CanvasPage[];
  readonly photos: readonly Photo[];
  readonly pageIndex: number;
  readonly onPageIndexChange: (pageIndex: number) => void;
  readonly onClose: () => void;
}

/** The pages at full screen, with zoom. */
export function PageViewer(props: PageViewerProps): ReactElement {
  const { pages, photos, pageIndex, onPageIndexChange, onClose } = props;
  const { Pager } = usePlatform();
  const [stageSize, handleLayout] = useLayoutSize();
  const [viewport, setViewport] = useState(FITTED_VIEWPORT);
  const pageWidth = PAGE_WIDTH * getPageProjection(FITTED_VIEWPORT, stageSize).scale;
  const panActions = createPanActions(viewport, stageSize, setViewport);
  useBackHandler(true, onClose);

  function showPage(nextIndex: number): void {
    setViewport(FITTED_VIEWPORT);
    onPageIndexChange(nextIndex);
  }

  function renderPage(page: CanvasPage, index: number): ReactElement {
    const isMounted = stageSize.width > 0 && Math.abs(index - pageIndex) <= 1;
    return (
      <View
        key={page.id}
        accessible
        role="img"
        aria-label={formatPageDescription(page, index)}
        aria-hidden={index !== pageIndex}
        {...getAccessibilityActionProps(panActions)}
        style={styles.page}
      >
        {isMounted && <PageThumbnail page={page} photos={photos} width={pageWidth} />}
        {isMounted && index === pageIndex && (
          <ZoomablePage
            page={page}
            photos={photos}
            stageSize={stageSize}
            viewport={viewport}
            onViewportChange={setViewport}
          />
        )}
      </View>
    );
  }

  return (
    <Portal>
      <StageBackdrop role="dialog" aria-modal aria-label="Canvas pages">
        <View style={styles.header}>
          <IconButton icon="close" label="Close" onPress={onClose} />
          <PageStepper
            pageIndex={pageIndex}
            pageCount={pages.length}
            onPageIndexChange={showPage}
          />
          <ZoomButton viewport={viewport} onViewportChange={setViewport} />
        </View>
        <View onLayout={handleLayout} style={styles.fill}>
          <Pager
            pageIndex={pageIndex}
            onPageIndexChange={showPage}
            isScrollEnabled={viewport.zoom === 1}
            style={styles.fill}
          >
            {pages.map(renderPage)}
          </Pager>
        </View>
      </StageBackdrop>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  fill: { flex: 1 },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
