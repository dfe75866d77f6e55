import { Picture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { Photo } from '@/core/entries/entry-types';

import type { CanvasFonts } from '../rendering/canvas-fonts';
import { drawPaper } from '../rendering/draw-element';
import { recordPicture } from '../rendering/offscreen';
import { PageLayer } from '../rendering/page-layer';
import { useLivePage } from '../rendering/use-live-page';
import { replacePicture, useSharedPicture } from '../rendering/use-shared-picture';
import { useEditorState } from '../state/editor-context';
import { getSelectedElement } from '../state/editor-store';
import { ActiveLayer } from './active-layer';
import { createStageSelection, type StageValues } from './stage-values';

interface PageSceneProps {
  readonly values: StageValues;
  readonly photos: readonly Photo[];
  readonly fonts: CanvasFonts;
}

/**
 * The page as three surfaces: behind the selection, the selection with the live ink, and in front
 * of it. The outer two keep their last frame during a gesture, however full the page is.
 */
export function PageScene({ values, photos, fonts }: PageSceneProps): ReactElement {
  const page = useEditorState((state) => state.page);
  const selectedElement = useEditorState(getSelectedElement);
  const editedElementId = useEditorState((state) => state.textEdit?.element.id);
  const backPicture = useSharedPicture();
  const selectionPicture = useSharedPicture();
  const frontPicture = useSharedPicture();

  // These updates reach the UI thread in one batch, so the layers never disagree in a frame.
  useLivePage(page, photos, fonts, (renderer) => {
    const elements = page.elements.filter(({ id }) => id !== editedElementId);
    const splitIndex = selectedElement ? elements.indexOf(selectedElement) : elements.length;
    const back = recordPicture((canvas) => {
      drawPaper(canvas, page.background);
      renderer.drawElements(canvas, elements.slice(0, splitIndex));
    });
    const selected = recordPicture((canvas) => {
      renderer.drawElements(canvas, elements.slice(splitIndex, splitIndex + 1));
    });
    const front = recordPicture((canvas) => {
      renderer.drawElements(canvas, elements.slice(splitIndex + 1));
    });
    replacePicture(backPicture, back);
    replacePicture(selectionPicture, selected);
    replacePicture(frontPicture, front);
    values.selection.set(createStageSelection(selectedElement));
  });

  return (
    <>
      <PageLayer projection={values.projection}>
        <Picture picture={backPicture} />
      </PageLayer>
      <ActiveLayer values={values} selectionPicture={selectionPicture} />
      <PageLayer projection={values.projection}>
        <Picture picture={frontPicture} />
      </PageLayer>
    </>
  );
}
