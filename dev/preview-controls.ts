import type { Journal } from '@/core/journal';

import { updatePreviewOptions, type PreviewOptions } from './preview-options';

/** What the Chromium tests, or a developer in the console, can change and observe. */
interface PreviewControls {
  /** Takes effect at once, except for `journal` and `keyDerivation`, which need a reload. */
  updateOptions(changes: Partial<PreviewOptions>): void;
  /** Opens the stored journal a second time, to add data in bulk. Reload afterwards. */
  openJournal(): Promise<Journal>;
  isCaptureBlocked: boolean;
  systemSettingsOpenCount: number;
}

declare global {
  interface Window {
    inkfoldPreview: PreviewControls;
  }
}

export const previewControls: PreviewControls = {
  updateOptions: updatePreviewOptions,
  openJournal: () => Promise.reject(new Error('The preview has not started yet')),
  isCaptureBlocked: false,
  systemSettingsOpenCount: 0,
};
