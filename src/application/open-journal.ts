import { v4 as createUuid } from 'uuid';

import { createBackupService } from '@/core/backup/backup-service';
import type { ImageRenderer } from '@/core/canvas/image-renderer';
import { createCategoryService } from '@/core/categories/category-service';
import { createChangeNotifier } from '@/core/change-notifier';
import { createEditorService } from '@/core/editor/editor-service';
import { clearPhotoCaches } from '@/core/editor/photo-import';
import { createSessionRegistry } from '@/core/editor/session-registry';
import { createEntryService } from '@/core/entries/entry-service';
import { createEntryStore } from '@/core/entries/entry-store';
import { createStorageCleaner } from '@/core/files/storage-cleaner';
import type { Journal } from '@/core/journal';
import { createAppLifecycle } from '@/core/lifecycle/app-lifecycle';
import { createKeyStore } from '@/core/lock/key-store';
import { createLockService } from '@/core/lock/lock-service';
import { createPayloadCipher } from '@/core/lock/payload-cipher';
import { createPhotoFiles } from '@/core/photos/photo-files';
import type { BackupFilePicker } from '@/core/platform/backup-file-picker';
import type { FileStore } from '@/core/platform/file-store';
import type { NativeCrypto } from '@/core/platform/native-crypto';
import type { ImageProcessor, PhotoPicker } from '@/core/platform/photo-import';
import type { Clock, RandomSource } from '@/core/platform/system';
import { createSearchService } from '@/core/search/search-service';
import { createSettingsService } from '@/core/settings/settings-service';
import { createWriteQueue } from '@/core/write-queue';
import { createCryptography } from '@/infrastructure/crypto/create-cryptography';
import { createDatabase, type Database } from '@/infrastructure/database/database';
import { prepareDatabase } from '@/infrastructure/database/migrations';
import { createRepositories } from '@/infrastructure/database/repositories';
import type { ClosableSqlConnection } from '@/infrastructure/database/sql-connection';

const UUID_BYTE_COUNT = 16;

export interface JournalDependencies {
  openConnection(): Promise<ClosableSqlConnection>;
  readonly fileStore: FileStore;
  readonly photoPicker: PhotoPicker;
  readonly backupFilePicker: BackupFilePicker;
  readonly imageProcessor: ImageProcessor;
  readonly imageRenderer: ImageRenderer;
  readonly nativeCrypto: NativeCrypto;
  readonly randomSource: RandomSource;
  readonly clock: Clock;
  /** True on Android, which reports 'background' while the app's own picker is open. */
  readonly pickersReportBackground: boolean;
}

async function createJournal(device: JournalDependencies, database: Database): Promise<Journal> {
  const { fileStore, randomSource } = device;
  await prepareDatabase(database, fileStore);
  const createId = (): string =>
    createUuid({ random: randomSource.getRandomBytes(UUID_BYTE_COUNT) });
  const repositories = createRepositories(database, createId);
  const cryptography = createCryptography(device.nativeCrypto, randomSource);
  const keyStore = createKeyStore();
  const writeQueue = createWriteQueue(keyStore);
  const components = {
    ...device,
    ...repositories,
    createId,
    cryptography,
    keyStore,
    writeQueue,
    changes: createChangeNotifier(),
    sessionRegistry: createSessionRegistry(writeQueue),
    payloadCipher: createPayloadCipher(cryptography),
    photoFiles: createPhotoFiles(fileStore, cryptography, createId),
    storageCleaner: createStorageCleaner(fileStore, repositories.maintenanceRepository),
  };
  const dependencies = { ...components, entryStore: createEntryStore(components) };
  const lock = createLockService(dependencies, await repositories.lockRepository.readLockConfig());
  const lifecycle = createAppLifecycle({
    ...device,
    flushDrafts: dependencies.sessionRegistry.flushSessions,
    lock: lock.lock,
  });

  // Queued before any other write, and not awaited, so that it does not delay the first screen.
  void writeQueue.enqueue(async () => {
    await clearPhotoCaches(device);
    await dependencies.storageCleaner.cleanUpAllFiles();
  });

  return {
    entries: createEntryService(dependencies),
    editor: createEditorService(dependencies),
    photos: dependencies.photoFiles,
    lists: repositories.entryListRepository,
    tags: repositories.tagRepository,
    search: createSearchService(dependencies),
    categories: createCategoryService(dependencies),
    settings: createSettingsService(dependencies),
    lock,
    backup: createBackupService({ ...dependencies, lifecycle }),
    lifecycle,
    changes: dependencies.changes,
    createId,
  };
}

/** Opens and migrates the database, and connects every service to it and to the device. */
export async function openJournal(device: JournalDependencies): Promise<Journal> {
  const connection = await device.openConnection();
  try {
    return await createJournal(device, createDatabase(connection));
  } catch (error) {
    // Retry opens a new connection. The error that prevented opening is the one to report.
    await connection.close().catch(() => undefined);
    throw error;
  }
}
