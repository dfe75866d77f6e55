import type { ComponentType, ReactElement } from 'react';

import { App } from '@/application/app';

import { PhoneFrame } from './phone-frame';
import { createPreviewDependencies } from './preview-dependencies';

export async function createPreviewApp(): Promise<ComponentType> {
  const dependencies = await createPreviewDependencies();

  return function PreviewApp(): ReactElement {
    return (
      <PhoneFrame>
        <App dependencies={dependencies} />
      </PhoneFrame>
    );
  };
}
