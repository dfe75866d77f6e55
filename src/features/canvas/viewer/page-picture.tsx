import { Picture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { CanvasPage } from '@/core/canvas/canvas-types';
import type { PageProjection } from '@/core/canvas/viewport';
import type { Photo } from '@/core/entries/entry-types';

import { useCanvasFonts, type CanvasFonts } from '../rendering/canvas-fonts';
import { drawPaper } from '../rendering/draw-element';
import { recordPicture } from '../rendering/offscreen';
import { PageLayer } from '../rendering/page-layer';
import { useLivePage } from '../rendering/use-live-page';
import { replacePicture, useSharedPicture } from '../rendering/use-shared-picture';

interface PagePictureProps {
  readonly page: CanvasPage;
  readonly photos: readonly Photo[];
  readonly projection: DerivedValue<PageProjection>;
}

function RecordedPage(props: PagePictureProps & { readonly fonts: CanvasFonts }): ReactElement {
  const { page, photos, projection, fonts } = props;
  const picture = useSharedPicture();
  useLivePage(page, photos, fonts, (renderer) => {
    if (renderer.hasPendingPhotos(page)) return;
    const pagePicture = recordPicture((canvas) => {
      drawPaper(canvas, page.background);
      renderer.drawElements(canvas, page.elements);
    });
    replacePicture(picture, pagePicture);
  });
  return (
    <PageLayer projection={projection}>
      <Picture picture={picture} />
    </PageLayer>
  );
}

/**
 * A page at full resolution, to lay over its thumbnail: it is transparent until its photos have
 * loaded. It holds them at full size, so mount it for the visible page only.
 */
export function PagePicture(props: PagePictureProps): ReactElement | null {
  const fonts = useCanvasFonts();
  return fonts === null ? null : <RecordedPage {...props} fonts={fonts} />;
}
