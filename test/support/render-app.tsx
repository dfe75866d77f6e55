// This import comes first, because it registers the router's mocks.
import { getMockContext, renderRouter } from 'expo-router/testing-library';

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';
import type { AppStateStatus } from 'react-native';

import type { AppDependencies } from '@/application/app-dependencies';
import { AppProviders } from '@/application/app-providers';
import type { Journal } from '@/core/journal';
import { useJournal } from '@/shared/contexts/journal-context';
import { dismissAll } from '@/shared/feedback/feedback';

import { openSqlJsConnection } from './sql-js-connection';
import { createTestDevice, type TestDevice } from './test-device';
import { registerJournalDevice } from './test-journal';
import { createTestPlatform, mockAppState } from './test-platform';

const COMPILATION_TIMEOUT_MS = 600_000;

interface RenderAppOptions {
  /** A device that already holds data. The default is a fresh install. */
  readonly device?: TestDevice;
  readonly url?: string;
  readonly overrides?: Partial<AppDependencies>;
}

function JournalObserver({ onJournal }: { readonly onJournal: (journal: Journal) => void }) {
  const journal = useJournal();
  useEffect(() => onJournal(journal), [journal, onJournal]);
  return null;
}

// With an empty Jest cache, compiling the routes can take longer than the timeout of one test.
// WebAssembly also compiles in real time, which a wait under fake timers would not allow for.
beforeAll(async () => {
  const routes = getMockContext('app');
  for (const routePath of routes.keys()) routes(routePath);
  await (await openSqlJsConnection()).close();
}, COMPILATION_TIMEOUT_MS);

/**
 * Launches the app on the real routes, under fake timers, and waits for its first screen.
 * A journal that was opened on `device` before, to arrange data, can no longer be used.
 */
export async function renderApp(options: RenderAppOptions = {}) {
  const { device = createTestDevice(), url = '/', overrides } = options;
  device.terminateApp();
  dismissAll();

  const platform = createTestPlatform();
  const dependencies = { ...device.dependencies, ...platform, ...overrides };
  const emitAppStatus = mockAppState();
  let openedJournal: Journal | undefined;

  function handleJournal(journal: Journal): void {
    openedJournal = journal;
    registerJournalDevice(journal, device);
  }

  function Wrapper({ children }: { readonly children: ReactNode }) {
    return (
      <AppProviders dependencies={dependencies}>
        <JournalObserver onJournal={handleJournal} />
        {children}
      </AppProviders>
    );
  }

  const { getPathname, getSearchParams } = await renderRouter('app', {
    initialUrl: url,
    wrapper: Wrapper,
  });
  await waitFor(() => expect(openedJournal ?? screen.queryByRole('alert')).toBeTruthy());

  return {
    device,
    platform,
    user: userEvent.setup(),
    getPathname,
    getSearchParams,

    /** The running app's services. Wrap a write in `act`, because it updates the screens. */
    get journal(): Journal {
      if (!openedJournal) throw new Error('The app has not opened the journal');
      return openedJournal;
    },

    /** Runs the timers that are due, and moves `Date.now()` and the device's clock. */
    async advanceTime(durationMs: number): Promise<void> {
      await act(() => jest.advanceTimersByTimeAsync(durationMs));
    },

    async setAppStatus(status: AppStateStatus): Promise<void> {
      await act(async () => {
        emitAppStatus(status);
        await jest.advanceTimersByTimeAsync(0);
      });
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Kills the app without warning, so that it writes nothing more, and launches it again. */
export async function restartApp({ device }: RenderedApp, url?: string): Promise<RenderedApp> {
  device.terminateApp();
  await screen.unmount();
  return renderApp({ device, url });
}
