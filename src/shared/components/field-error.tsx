import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/use-announcement';
import { Text } from './text';

/** Renders nothing without a message. */
export function FieldError({ message }: { readonly message?: string | null }): ReactElement | null {
  useAnnouncement(message ?? null);
  if (!message) return null;
  return (
    <Text role="alert" variant="hint" color="danger">
      {message}
    </Text>
  );
}
