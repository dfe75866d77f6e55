import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/shared/components/text';
import { useAnnouncement } from '@/shared/hooks/use-announcement';

interface BackoffCountdownProps {
  readonly remainingSeconds: number;
}

export function BackoffCountdown({ remainingSeconds }: BackoffCountdownProps): ReactElement {
  useAnnouncement('Too many attempts. Wait before you try again.');
  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');

  return (
    <Text role="timer" color="onSecondaryContainer" align="center" style={styles.countdown}>
      {`Try again in ${minutes}:${seconds}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
