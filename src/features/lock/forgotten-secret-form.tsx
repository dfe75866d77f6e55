import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUserMessage } from '@/core/errors';
import type { SecretKind } from '@/core/lock/lock-types';
import { Button } from '@/shared/components/button';
import { ErrorState } from '@/shared/components/error-state';
import { FieldError } from '@/shared/components/field-error';
import { Skeleton, SkeletonGroup } from '@/shared/components/skeleton';
import { Text } from '@/shared/components/text';
import { TextField } from '@/shared/components/text-field';
import { useJournal } from '@/shared/contexts/journal-context';
import { showToast } from '@/shared/feedback/feedback';
import { SPACING } from '@/shared/theme/tokens';

import { LockHeading } from './lock-heading';
import { formatProtectedCounts, useProtectedCounts } from './protected-counts';

const CONFIRMATION_WORD = 'DELETE';

interface ForgottenSecretFormProps {
  readonly secretKind: SecretKind;
  readonly onCancel: () => void;
  readonly onLockReset: () => void;
}

/** The only way past a forgotten secret: delete everything that it protects and reset the lock. */
export function ForgottenSecretForm(props: ForgottenSecretFormProps): ReactElement {
  const { secretKind, onCancel, onLockReset } = props;
  const { lock } = useJournal();
  const countsQuery = useProtectedCounts();
  const [confirmation, setConfirmation] = useState('');
  const deletion = useMutation({
    mutationFn: (_countsText: string | null) => lock.deleteAllProtectedEntries(),
    onSuccess: (_result, countsText) => {
      showToast(countsText === null ? 'Lock removed' : `Deleted ${countsText}`);
      onLockReset();
    },
  });

  if (countsQuery.isError) {
    return <ErrorState error={countsQuery.error} onRetry={() => void countsQuery.refetch()} />;
  }
  if (countsQuery.isPending) {
    return (
      <SkeletonGroup>
        <Skeleton height={320} />
      </SkeletonGroup>
    );
  }

  // The counts drop to zero after the deletion, while this form is still animating out.
  const countsText = deletion.isIdle ? formatProtectedCounts(countsQuery.data) : deletion.variables;
  const hasProtectedContent = countsText !== null;
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <View style={styles.form}>
      <LockHeading icon="warning" tone="danger" title={`Forgot your ${secretKind}?`} />
      <Text color="textSecondary" align="center">
        {hasProtectedContent
          ? `It can’t be recovered. To start again, permanently delete ${countsText}, with any photos. The rest of your journal stays.`
          : 'It can’t be recovered. Nothing is protected, so you can remove the lock and lose nothing.'}
      </Text>
      {hasProtectedContent && (
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={confirmation}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={setConfirmation}
        />
      )}
      <FieldError message={deletion.error && getUserMessage(deletion.error)} />
      <Button
        label={hasProtectedContent ? 'Delete all protected entries' : 'Remove lock'}
        variant="destructive"
        isBusy={deletion.isPending}
        isDisabled={hasProtectedContent && !isConfirmed}
        onPress={() => deletion.mutate(countsText)}
      />
      <Button label="Cancel" variant="text" isDisabled={deletion.isPending} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
