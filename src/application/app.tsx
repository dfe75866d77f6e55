/// <reference types="expo/types" />
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { AppDependencies } from './app-dependencies';
import { AppProviders } from './app-providers';

const routes = require.context('../../app', true, /\.tsx$/);

interface AppProps {
  readonly dependencies: AppDependencies;
}

export function App({ dependencies }: AppProps): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
