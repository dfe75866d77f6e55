import { Linking, Platform } from 'react-native';

import { createDeviceNativeCrypto } from '@/infrastructure/crypto/device-native-crypto';
import { deviceRandomSource } from '@/infrastructure/crypto/device-random-source';
import { openExpoSqliteConnection } from '@/infrastructure/database/expo-sqlite-connection';
import { deviceBackupFilePicker } from '@/infrastructure/files/device-backup-file-picker';
import { createDeviceFileStore } from '@/infrastructure/files/device-file-store';
import { getJournalDirectory } from '@/infrastructure/files/journal-directory';
import { deviceImageProcessor } from '@/infrastructure/platform/device-image-processor';
import { devicePhotoPicker } from '@/infrastructure/platform/device-photo-picker';
import { createDeviceScreenCaptureGuard } from '@/infrastructure/platform/device-screen-capture-guard';
import { systemClock } from '@/infrastructure/platform/system-clock';

import type { AppDependencies } from './app-dependencies';
import { NativePager } from './native-pager';

export const deviceDependencies: AppDependencies = {
  openConnection: () => openExpoSqliteConnection('journal.db', getJournalDirectory().uri),
  fileStore: createDeviceFileStore(),
  photoPicker: devicePhotoPicker,
  backupFilePicker: deviceBackupFilePicker,
  imageProcessor: deviceImageProcessor,
  nativeCrypto: createDeviceNativeCrypto(),
  randomSource: deviceRandomSource,
  clock: systemClock,
  screenCaptureGuard: createDeviceScreenCaptureGuard(),
  openSystemSettings: () => Linking.openSettings(),
  Pager: NativePager,
  pickersReportBackground: Platform.OS === 'android',
};
