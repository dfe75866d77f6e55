import type { BackupService } from './backup/backup-types';
import type { CategoryService } from './categories/category-types';
import type { ChangeNotifier } from './change-notifier';
import type { EditorService } from './editor/editor-types';
import type { EntryService, PhotoReader } from './entries/entry-service-types';
import type { AppLifecycle } from './lifecycle/app-lifecycle';
import type { EntryListRepository, TagRepository } from './lists/entry-list-repository';
import type { LockService } from './lock/lock-types';
import type { SearchService } from './search/search-service';
import type { SettingsService } from './settings/settings-types';

/** The services of one open journal. Screens reach stored data only through these. */
export interface Journal {
  readonly entries: EntryService;
  readonly editor: EditorService;
  readonly photos: PhotoReader;
  readonly lists: EntryListRepository;
  readonly tags: TagRepository;
  readonly search: SearchService;
  readonly categories: CategoryService;
  readonly settings: SettingsService;
  readonly lock: LockService;
  readonly backup: BackupService;
  readonly lifecycle: AppLifecycle;
  readonly changes: ChangeNotifier;
  /** Returns a random UUID. */
  createId(): string;
}
