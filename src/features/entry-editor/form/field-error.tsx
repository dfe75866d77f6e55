import type { ReactElement } from 'react';

import { useAnnouncement } from '@/features/lock/use-announcement';
import { Text } from '@/shared/components/text';

export function FieldError({ message }: { readonly message?: string }): ReactElement | null {
  useAnnouncement(message ?? null);
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="hint" color="danger">
      {message}
    </Text>
  );
}
