import type { CanvasPage } from '@/core/canvas/canvas-types';
import type { IconName } from '@/shared/components/icon-glyphs';
import { confirmAction } from '@/shared/feedback/feedback';

import type { EditorStore } from '../state/editor-store';
import { deletePage, movePage } from '../state/page-actions';

export interface PageCommand {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
  readonly isDisabled: boolean;
  readonly isDestructive?: boolean;
}

async function requestPageDeletion(
  store: EditorStore,
  page: CanvasPage,
  pageIndex: number,
): Promise<void> {
  const isConfirmed =
    page.elements.length === 0 ||
    (await confirmAction({
      title: `Delete page ${pageIndex + 1}?`,
      message: 'Everything on it is removed, and this can’t be undone. Photos stay in the entry.',
      confirmLabel: 'Delete page',
      icon: 'delete',
      isDestructive: true,
    }));
  if (isConfirmed) deletePage(store, page.id);
}

/** The page menu and a thumbnail's accessibility actions offer the same commands. */
export function createPageCommands(
  store: EditorStore,
  page: CanvasPage,
  pageIndex: number,
  pageCount: number,
): PageCommand[] {
  return [
    {
      label: 'Move earlier',
      icon: 'arrow_back',
      isDisabled: pageIndex === 0,
      onPress: () => movePage(store, page.id, pageIndex - 1),
    },
    {
      label: 'Move later',
      icon: 'arrow_forward',
      isDisabled: pageIndex === pageCount - 1,
      onPress: () => movePage(store, page.id, pageIndex + 1),
    },
    {
      label: 'Delete page',
      icon: 'delete',
      isDestructive: true,
      isDisabled: pageCount === 1 && page.elements.length === 0,
      onPress: () => void requestPageDeletion(store, page, pageIndex),
    },
  ];
}
