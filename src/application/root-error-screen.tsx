import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/shared/components/button';
import { AccentCard } from '@/shared/components/card';
import { IconBadge } from '@/shared/components/icon-badge';
import { Screen, ScreenScrollView } from '@/shared/components/screen';
import { Overline, Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/tokens';

interface RootErrorScreenProps {
  readonly title: string;
  readonly message: string;
  readonly isRetrying?: boolean;
  readonly onRetry: () => void;
}

/** Shown instead of the whole app, so it uses neither the router nor the journal. */
export function RootErrorScreen(props: RootErrorScreenProps): ReactElement {
  const { title, message, isRetrying = false, onRetry } = props;
  return (
    <SafeAreaProvider>
      <Screen>
        <ScreenScrollView contentContainerStyle={styles.content}>
          <Overline>Inkfold</Overline>
          <AccentCard stripColor="secondary" style={styles.card}>
            <IconBadge icon="error" tone="danger" size={48} />
            <Text variant="headline" role="heading">
              {title}
            </Text>
            <Text color="textSecondary" role="alert">
              {message}
            </Text>
            <Button
              label="Retry"
              icon="refresh"
              variant="primary"
              isBusy={isRetrying}
              onPress={onRetry}
              style={styles.retryButton}
            />
          </AccentCard>
        </ScreenScrollView>
      </Screen>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  card: { gap: SPACING.md },
  retryButton: { marginTop: SPACING.sm },
});
