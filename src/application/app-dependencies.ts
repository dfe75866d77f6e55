import type { PlatformServices } from '@/shared/contexts/platform-context';

import type { JournalDependencies } from './open-journal';

/** Everything that differs between a phone, the browser preview and a test. */
export type AppDependencies = Omit<JournalDependencies, 'imageRenderer'> & PlatformServices;
