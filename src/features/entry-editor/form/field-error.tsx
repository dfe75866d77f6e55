import type { ReactElement } from 'react';

import { Text } from '@/shared/components/text';

export function FieldError({ message }: { readonly message?: string }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="hint" color="danger">
      {message}
    </Text>
  );
}
