import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/themed-styles';
import { MOTION_DURATION_MS, SPACING } from '../theme/tokens';
import { Portal } from './portal';
import { useBackHandler } from './use-back-handler';

// Reanimated skips timing animations when the phone's reduced motion setting is on.
export const MODAL_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface ModalLayerProps {
  readonly isOpen: boolean;
  /** Called on a scrim press or Android back. Without it, neither closes the layer. */
  readonly onClose?: () => void;
  /** `openFraction` animates between 0 (closed) and 1 (open). */
  readonly renderPanel: (openFraction: SharedValue<number>) => ReactNode;
}

/** The part that Sheet and Dialog share: scrim, transition, keyboard inset and back handling. */
export function ModalLayer(props: ModalLayerProps): ReactNode {
  const { isOpen, onClose } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  const [openCount, setOpenCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(isOpen);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setIsMounted(true);
      setOpenCount(openCount + 1);
    }
  }

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const exitTimer = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS);
    return () => clearTimeout(exitTimer);
  }, [isOpen, isMounted]);

  useBackHandler(isOpen, () => onClose?.());

  if (!isMounted) return null;
  // The key resets the content's state when the layer reopens during its exit transition.
  return (
    <Portal key={openCount} isBlocking={isOpen}>
      <ModalContent {...props} />
    </Portal>
  );
}

function ModalContent({ isOpen, onClose, renderPanel }: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const openFraction = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, MODAL_TIMING));
  }, [isOpen, openFraction]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  // The keyboard's offset is negative while it is visible.
  const keyboardStyle = useAnimatedStyle(() => ({ paddingBottom: -keyboardOffset.get() }));

  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[
        styles.container,
        { paddingTop: insets.top + SPACING.md },
        !isOpen && styles.closing,
        keyboardStyle,
      ]}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable
          testID="scrim"
          tabIndex={-1}
          onPress={() => onClose?.()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {renderPanel(openFraction)}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
