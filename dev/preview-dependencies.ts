import type { AppDependencies } from '@/application/app-dependencies';
import { openJournal } from '@/application/open-journal';
import { skiaImageRenderer } from '@/features/canvas/rendering/skia-image-renderer';
import { openExpoSqliteConnection } from '@/infrastructure/database/expo-sqlite-connection';
import { systemClock } from '@/infrastructure/platform/system-clock';

import { previewControls } from './preview-controls';
import { getPreviewOptions } from './preview-options';
import { installSampleJournal } from './sample/install-sample-journal';
import { browserBackupFilePicker } from './stand-ins/browser-backup-file-picker';
import { openBrowserFileStore } from './stand-ins/browser-file-store';
import { browserImageProcessor } from './stand-ins/browser-image-processor';
import { BrowserPager } from './stand-ins/browser-pager';
import { createBrowserPhotoPicker } from './stand-ins/browser-photo-picker';
import { injectDatabaseFaults, injectFileFaults } from './stand-ins/fault-injection';
import { webCrypto, webRandomSource } from './stand-ins/web-crypto';

async function createStandIns(databaseName: string): Promise<AppDependencies> {
  return {
    openConnection: () => openExpoSqliteConnection(databaseName),
    fileStore: await openBrowserFileStore(databaseName),
    photoPicker: createBrowserPhotoPicker(),
    backupFilePicker: browserBackupFilePicker,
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

/** Each value of the `journal` option has its own database and files. */
export async function createPreviewDependencies(): Promise<AppDependencies> {
  const { journal: journalName, keyDerivation } = getPreviewOptions();
  const databaseName = `${journalName}.db`;
  const standIns = await createStandIns(databaseName);
  if (journalName !== 'empty') await installSampleJournal(standIns, journalName, databaseName);
  previewControls.openJournal = () =>
    openJournal({ ...standIns, imageRenderer: skiaImageRenderer });

  return {
    ...standIns,
    openConnection: () => standIns.openConnection().then(injectDatabaseFaults),
    fileStore: injectFileFaults(standIns.fileStore),
    nativeCrypto: keyDerivation === 'native' ? webCrypto : { ...webCrypto, deriveKey: null },
  };
}
