import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/shared/components/list-group';
import { ListRow } from '@/shared/components/list-row';
import { Screen, ScreenScrollView } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { Sheet } from '@/shared/overlay/sheet';
import { SPACING } from '@/shared/theme/tokens';

import { ForgottenSecretForm } from '../forgotten-secret-form';
import { LockNote } from '../lock-note';
import { openLockSetup } from '../lock-setup-request';
import { useLockState } from '../use-lock-state';
import { LockStatusCard } from './lock-status-card';
import { useRemoveLock } from './use-remove-lock';

export function LockSettingsScreen(): ReactElement {
  const { kind } = useLockState();
  const removeLock = useRemoveLock();
  const [isForgotSheetOpen, setIsForgotSheetOpen] = useState(false);
  const closeForgotSheet = (): void => setIsForgotSheetOpen(false);

  return (
    <Screen>
      <StackHeader title="Lock" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <LockStatusCard />
        {kind !== 'none' && (
          <ListGroup>
            <ListRow
              icon="lock_reset"
              title="Change lock"
              subtitle="Choose a new password or pattern"
              onPress={() => void openLockSetup()}
            />
            <ListRow
              icon="lock_open"
              title="Remove lock"
              subtitle="Decrypts every protected entry"
              onPress={() => void removeLock()}
            />
            <ListRow
              icon="warning"
              title={`Forgot your ${kind}?`}
              isDestructive
              onPress={() => setIsForgotSheetOpen(true)}
            />
          </ListGroup>
        )}
        <View style={styles.notes}>
          <LockNote icon="shield">
            A protected entry’s words, tags, mood, weather, photos and canvas pages are encrypted on
            this device.
          </LockNote>
          <LockNote icon="visibility">Its date and category stay visible.</LockNote>
          <LockNote icon="smartphone">
            Protected entries lock again whenever you leave the app.
          </LockNote>
        </View>
      </ScreenScrollView>
      {kind !== 'none' && (
        <Sheet
          isOpen={isForgotSheetOpen}
          onClose={closeForgotSheet}
          title={`Forgot your ${kind}?`}
          isTitleHidden
        >
          <ForgottenSecretForm
            secretKind={kind}
            onCancel={closeForgotSheet}
            onLockReset={closeForgotSheet}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg, gap: SPACING.lg },
  notes: { gap: SPACING.md, paddingHorizontal: SPACING.md },
});
