import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from '@/application/app';
import { deviceDependencies } from '@/application/device-dependencies';

function PhoneApp(): ReactElement {
  return <App dependencies={deviceDependencies} />;
}

// AppChrome hides the splash screen once the fonts and the journal are ready.
void preventAutoHideAsync();
registerRootComponent(PhoneApp);
