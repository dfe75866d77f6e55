import { updatePreviewOptions, type PreviewOptions } from './preview-options';

/** What the Chromium tests, or a developer in the console, can change and observe. */
interface PreviewControls {
  /** Takes effect at once, except for `journal`, which needs a reload. */
  updateOptions(changes: Partial<PreviewOptions>): void;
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
  isCaptureBlocked: false,
  systemSettingsOpenCount: 0,
};
