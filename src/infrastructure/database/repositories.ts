import type { BackupRepository } from '@/core/backup/backup-repository';
import type { CategoryRepository } from '@/core/categories/category-repository';
import type { EntryRepository } from '@/core/entries/entry-repository';
import type { MaintenanceRepository } from '@/core/files/maintenance-repository';
import type { EntryListRepository, TagRepository } from '@/core/lists/entry-list-repository';
import type { LockRepository } from '@/core/lock/lock-repository';
import type { SearchRepository } from '@/core/search/search-repository';
import type { SettingsRepository } from '@/core/settings/settings-types';

import { createBackupRepository } from './backup-repository';
import { createCategoryRepository } from './category-repository';
import type { Database } from './database';
import { createEntryListRepository } from './entry-list-repository';
import { createEntryRepository } from './entry-repository';
import { createLockRepository } from './lock-repository';
import { createMaintenanceRepository } from './maintenance-repository';
import { createSearchRepository } from './search-repository';
import { createSettingsRepository } from './settings-repository';
import { createTagRepository } from './tag-repository';

export interface Repositories {
  readonly entryRepository: EntryRepository;
  readonly entryListRepository: EntryListRepository;
  readonly tagRepository: TagRepository;
  readonly searchRepository: SearchRepository;
  readonly categoryRepository: CategoryRepository;
  readonly lockRepository: LockRepository;
  readonly settingsRepository: SettingsRepository;
  readonly maintenanceRepository: MaintenanceRepository;
  readonly backupRepository: BackupRepository;
}

export function createRepositories(database: Database, createId: () => string): Repositories {
  return {
    entryRepository: createEntryRepository(database, createId),
    entryListRepository: createEntryListRepository(database),
    tagRepository: createTagRepository(database),
    searchRepository: createSearchRepository(database),
    categoryRepository: createCategoryRepository(database),
    lockRepository: createLockRepository(database),
    settingsRepository: createSettingsRepository(database),
    maintenanceRepository: createMaintenanceRepository(database),
    backupRepository: createBackupRepository(database, createId),
  };
}
