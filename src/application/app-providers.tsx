import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { getUserMessage } from '@/core/errors';
import { PlatformContext } from '@/shared/contexts/platform-context';
import { useSettings } from '@/shared/queries/settings-queries';
import { useAppFonts } from '@/shared/theme/fonts';
import { ThemeProvider } from '@/shared/theme/theme-provider';

import { AppChrome } from './app-chrome';
import type { AppDependencies } from './app-dependencies';
import { JournalProvider } from './journal-provider';
import { RenderErrorBoundary } from './render-error-boundary';
import { RootErrorScreen } from './root-error-screen';
import { useJournalStartup } from './use-journal-startup';

interface AppProvidersProps {
  readonly dependencies: AppDependencies;
  readonly children: ReactNode;
}

/** Opens the journal, then mounts `children` (the router) inside the app-wide providers. */
export function AppProviders({ dependencies, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PlatformContext value={dependencies}>
          <StartupGate dependencies={dependencies}>{children}</StartupGate>
        </PlatformContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the journal have loaded. */
function StartupGate({ dependencies, children }: AppProvidersProps): ReactNode {
  const areFontsReady = useAppFonts();
  const { result, isRetrying, retry } = useJournalStartup(dependencies);
  if (!areFontsReady || result === null) return null;

  if (result.status === 'failed') {
    return (
      <ThemeProvider>
        <AppChrome />
        <RootErrorScreen
          title="Inkfold couldn’t start"
          message={getUserMessage(result.error, 'Nothing has been changed or deleted.')}
          isRetrying={isRetrying}
          onRetry={retry}
        />
      </ThemeProvider>
    );
  }

  const { journal } = result;
  // Cached rows may have caused a render error, so Retry reads everything again.
  const reloadQueries = (): void => journal.changes.notifyChange('journal');
  return (
    <JournalProvider journal={journal}>
      <StoredThemeProvider>
        <AppChrome />
        <RenderErrorBoundary onRetry={reloadQueries}>{children}</RenderErrorBoundary>
      </StoredThemeProvider>
    </JournalProvider>
  );
}

/** Waits for the stored appearance, so that the first frame is already in the right theme. */
function StoredThemeProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { data: settings, isFetched } = useSettings();
  if (!isFetched) return null;
  return <ThemeProvider appearance={settings?.appearance}>{children}</ThemeProvider>;
}
