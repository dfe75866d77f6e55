import type { ReactElement } from 'react';

import { getNextZoomViewport, MAX_ZOOM, type Viewport } from '@/core/canvas/viewport';
import { IconButton } from '@/shared/components/icon-button';

interface ZoomButtonProps {
  readonly viewport: Viewport;
  readonly onViewportChange: (viewport: Viewport) => void;
  readonly isDisabled?: boolean;
}

export function ZoomButton({
  viewport,
  onViewportChange,
  isDisabled,
}: ZoomButtonProps): ReactElement {
  const isAtMaxZoom = viewport.zoom >= MAX_ZOOM;
  return (
    <IconButton
      icon={isAtMaxZoom ? 'zoom_out' : 'zoom_in'}
      label={isAtMaxZoom ? 'Show whole page' : 'Zoom in'}
      isDisabled={isDisabled}
      onPress={() => onViewportChange(getNextZoomViewport(viewport))}
    />
  );
}
