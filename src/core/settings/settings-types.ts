export const APPEARANCES = ['system', 'green', 'sand', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  readonly appearance: Appearance;
  readonly defaultCategoryId: string | null;
  readonly lastBackupAt: number | null;
  readonly backupReminderDismissedAt: number | null;
}

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export interface StorageUsage {
  readonly photoByteCount: number;
  readonly entryByteCount: number;
}

export interface SettingsService extends SettingsRepository {
  getStorageUsage(): Promise<StorageUsage>;
}
