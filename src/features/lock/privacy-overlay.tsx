import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/shared/components/icon-badge';
import { Text } from '@/shared/components/text';
import { Portal } from '@/shared/overlay/portal';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { SPACING } from '@/shared/theme/tokens';

import { useAppStatus } from './use-app-status';
import { useHasProtectedScreen, useProtectedScreen } from './use-protected-screen';

/** Hides protected content from the app switcher and from the first frames after a return. */
export function PrivacyOverlay(): ReactNode {
  const styles = useStyles();
  const isAppActive = useAppStatus() === 'active';
  const hasProtectedScreen = useHasProtectedScreen();
  const [isVisible, setIsVisible] = useState(false);

  if (!isVisible && !isAppActive && hasProtectedScreen) setIsVisible(true);

  // Android stops drawing in the background, so its app switcher may hold a frame from before the
  // lock. Capture therefore stays blocked after the protected screens have unmounted.
  useProtectedScreen(isVisible);

  // The journal can lock on the return itself (after a long visit to Android's photo picker).
  // Waiting one frame lets the screens unmount their content before it is uncovered.
  useEffect(() => {
    if (!isAppActive || !isVisible) return;
    const frameId = requestAnimationFrame(() => setIsVisible(false));
    return () => cancelAnimationFrame(frameId);
  }, [isAppActive, isVisible]);

  if (!isVisible) return null;
  return (
    <Portal layer="cover">
      <View accessible aria-modal role="img" aria-label="Journal hidden" style={styles.overlay}>
        <IconBadge icon="lock" size={76} />
        <Text variant="screenTitle">Inkfold</Text>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
