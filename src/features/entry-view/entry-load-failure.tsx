import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DamagedDataError, EntryNotFoundError } from '@/core/errors';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { ErrorState } from '@/shared/components/error-state';
import { Screen, ScreenScrollView } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { navigateHome } from '@/shared/navigation';
import { SPACING } from '@/shared/theme/tokens';

interface EntryLoadFailureProps {
  readonly error: unknown;
  readonly onRetry: () => void;
  /** Offered for a damaged entry. */
  readonly onDelete?: () => void;
}

/** The whole screen for an entry that is missing, is damaged or could not be read. */
export function EntryLoadFailure(props: EntryLoadFailureProps): ReactElement {
  return (
    <Screen background="surface">
      <StackHeader />
      <ScreenScrollView>
        <FailureState {...props} />
      </ScreenScrollView>
    </Screen>
  );
}

function FailureState({ error, onRetry, onDelete }: EntryLoadFailureProps): ReactElement {
  if (error instanceof EntryNotFoundError) {
    return (
      <EmptyState
        icon="search_off"
        title="Entry not found"
        message={error.userMessage}
        action={{ label: 'Go to Home', onPress: navigateHome }}
      />
    );
  }
  if (error instanceof DamagedDataError) {
    return (
      <EmptyState
        icon="warning"
        tone="danger"
        title="Damaged entry"
        message={`${error.userMessage} Your other entries are not affected.`}
      >
        {onDelete && (
          <Button
            label="Delete entry"
            icon="delete"
            variant="destructive"
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
      </EmptyState>
    );
  }
  return <ErrorState title="Couldn’t open this entry" error={error} onRetry={onRetry} />;
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: SPACING.md },
});
