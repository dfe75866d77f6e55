import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/shared/components/screen';
import { Skeleton } from '@/shared/components/skeleton';
import { StackHeader } from '@/shared/components/stack-header';
import { Overline, Text } from '@/shared/components/text';
import { SCREEN_PADDING, SPACING } from '@/shared/theme/tokens';

import { useAppStatus } from './use-app-status';
import { useUnlock } from './use-unlock';

const TEXT_LINE_WIDTHS = ['100%', '92%', '97%', '58%'] as const;

interface LockedPlaceholderProps {
  /** Called when the user leaves without unlocking. */
  readonly onCancel: () => void;
}

/** Fills a screen in place of locked content, and opens the Unlock sheet when the user sees it. */
export function LockedPlaceholder({ onCancel }: LockedPlaceholderProps): ReactElement {
  const { requestUnlock } = useUnlock();
  const isFocused = useIsFocused();
  const isAppActive = useAppStatus() === 'active';
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    let isCurrentRequest = true;
    void requestUnlock().then((isUnlocked) => {
      if (isCurrentRequest && !isUnlocked) handleCancel();
    });
    return () => {
      isCurrentRequest = false;
    };
  }, [isFocused, isAppActive, requestUnlock]);

  return (
    <Screen background="surface" hasBottomInset>
      <StackHeader onBack={onCancel} />
      <View style={styles.content}>
        <Overline>Locked</Overline>
        <Text role="heading" variant="entryTitle">
          Protected entry
        </Text>
        <Text color="textSecondary">Unlock your journal to open it.</Text>
        <View style={styles.textLines}>
          {TEXT_LINE_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={14} />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, padding: SCREEN_PADDING },
  textLines: { gap: SPACING.md, marginTop: SPACING.lg },
});
