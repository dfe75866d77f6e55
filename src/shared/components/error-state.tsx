import type { ReactElement } from 'react';

import { getUserMessage } from '@/core/errors';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  readonly error: unknown;
  readonly onRetry: () => void;
  readonly title?: string;
}

export function ErrorState({
  error,
  onRetry,
  title = 'Couldn’t load this',
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="error"
      tone="danger"
      title={title}
      message={getUserMessage(error, 'Nothing was changed. Try again.')}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
