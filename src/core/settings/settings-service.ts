import type { ChangeNotifier } from '../change-notifier';
import type { MaintenanceRepository } from '../files/maintenance-repository';
import type { FileStore } from '../platform/file-store';
import type { SettingsRepository, SettingsService } from './settings-types';

interface SettingsServiceDependencies {
  readonly settingsRepository: SettingsRepository;
  readonly maintenanceRepository: MaintenanceRepository;
  readonly fileStore: FileStore;
  readonly changes: ChangeNotifier;
}

export function createSettingsService(dependencies: SettingsServiceDependencies): SettingsService {
  const { settingsRepository, maintenanceRepository, fileStore, changes } = dependencies;
  return {
    getSettings: settingsRepository.getSettings,
    async updateSettings(settingsChanges) {
      await settingsRepository.updateSettings(settingsChanges);
      changes.notifyChange('journal');
    },
    getStorageUsage: async () => ({
      photoByteCount: await fileStore.getUsedByteCount(),
      entryByteCount: await maintenanceRepository.getDatabaseByteCount(),
    }),
  };
}
