import { openJournal } from '@/application/open-journal';
import type { Journal } from '@/core/journal';

import { createTestDevice, type TestDevice, type TestDeviceOptions } from './test-device';

export interface TestJournal {
  readonly journal: Journal;
  readonly device: TestDevice;
}

const deviceByJournal = new WeakMap<Journal, TestDevice>();

export function registerJournalDevice(journal: Journal, device: TestDevice): void {
  deviceByJournal.set(journal, device);
}

/** Kills the app if it is running, starts it again, and waits for its startup cleanup. */
export async function launchJournal(device: TestDevice): Promise<Journal> {
  device.terminateApp();
  const journal = await openJournal(device.dependencies);
  registerJournalDevice(journal, device);
  // Closing an untouched editor writes nothing, and waits for the write queue.
  await (await journal.editor.openNewEntry('2027-01-10')).close();
  return journal;
}

/** The real services on a fresh install of an in-memory device. */
export async function createTestJournal(options?: TestDeviceOptions): Promise<TestJournal> {
  const device = createTestDevice(options);
  return { journal: await launchJournal(device), device };
}

export function getJournalDevice(journal: Journal): TestDevice {
  const device = deviceByJournal.get(journal);
  if (!device) throw new Error('The journal was not opened by createTestJournal or launchJournal');
  return device;
}
