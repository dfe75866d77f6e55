import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { Journal } from '@/core/journal';
import { useJournal } from '@/shared/contexts/journal-context';

import { TEST_SECRET } from '../../test/support/builders';
import { openSqlJsConnection } from '../../test/support/sql-js-connection';
import { createTestDevice } from '../../test/support/test-device';
import { createTestPlatform } from '../../test/support/test-platform';
import type { AppDependencies } from './app-dependencies';
import { AppProviders } from './app-providers';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

// WebAssembly compiles in real time. Fake timers keep the query cache's timers from outliving a test.
beforeAll(async () => {
  await (await openSqlJsConnection()).close();
  jest.useFakeTimers();
});

function JournalObserver({ onJournal }: { readonly onJournal: (journal: Journal) => void }) {
  const journal = useJournal();
  useEffect(() => onJournal(journal), [journal, onJournal]);
  return null;
}

async function mountApp(dependencies: AppDependencies): Promise<Journal> {
  const onJournal = jest.fn();
  await render(
    <AppProviders dependencies={dependencies}>
      <JournalObserver onJournal={onJournal} />
    </AppProviders>,
  );
  await waitFor(() => expect(onJournal).toHaveBeenCalled());
  return onJournal.mock.calls[0][0];
}

describe('when Android recreates the activity', () => {
  const createDependencies = () => ({
    ...createTestDevice().dependencies,
    ...createTestPlatform(),
  });

  it('keeps the one database connection', async () => {
    const dependencies = createDependencies();
    const openConnectionSpy = jest.spyOn(dependencies, 'openConnection');
    await mountApp(dependencies);
    await screen.unmount();

    await mountApp(dependencies);

    expect(openConnectionSpy).toHaveBeenCalledTimes(1);
  });

  it('starts locked', async () => {
    const dependencies = createDependencies();
    const firstJournal = await mountApp(dependencies);
    await act(() => firstJournal.lock.setUpLock(TEST_SECRET));
    await screen.unmount();

    const journal = await mountApp(dependencies);

    expect(journal.lock.getState()).toMatchObject({ kind: 'password', isUnlocked: false });
  });
});
