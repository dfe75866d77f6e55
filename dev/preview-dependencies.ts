import type { AppDependencies } from '@/application/app-dependencies';
import { openExpoSqliteConnection } from '@/infrastructure/database/expo-sqlite-connection';
import { systemClock } from '@/infrastructure/platform/system-clock';

import { previewControls } from './preview-controls';
import { getPreviewOptions } from './preview-options';
import { openBrowserFileStore } from './stand-ins/browser-file-store';
import { browserImageProcessor } from './stand-ins/browser-image-processor';
import { BrowserPager } from './stand-ins/browser-pager';
import { createBrowserPhotoPicker } from './stand-ins/browser-photo-picker';
import { injectDatabaseFaults, injectFileFaults } from './stand-ins/fault-injection';
import { webCrypto, webRandomSource } from './stand-ins/web-crypto';

/** Each value of the `journal` option has its own database and files. */
export async function createPreviewDependencies(): Promise<AppDependencies> {
  const { journal: journalName } = getPreviewOptions();
  const fileStore = await openBrowserFileStore(journalName);

  return {
    openConnection: async () =>
      injectDatabaseFaults(await openExpoSqliteConnection(`${journalName}.db`)),
    fileStore: injectFileFaults(fileStore),
    photoPicker: createBrowserPhotoPicker(),
    imageProcessor: browserImageProcessor,
    nativeCrypto: webCrypto,
    randomSource: webRandomSource,
    clock: systemClock,
    screenCaptureGuard: {
      async setCaptureBlocked(isBlocked) {
        previewControls.isCaptureBlocked = isBlocked;
      },
    },
    async openSystemSettings() {
      previewControls.systemSettingsOpenCount += 1;
    },
    Pager: BrowserPager,
    pickersReportBackground: false,
  };
}
