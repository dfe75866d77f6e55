import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../components/text';
import { createThemedStyles } from '../theme/themed-styles';
import { RADII, SCREEN_PADDING, SPACING } from '../theme/tokens';
import { MODAL_TIMING, ModalLayer } from './modal-layer';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface SheetPanelProps {
  readonly onClose: () => void;
  /** Also the accessible name of the sheet. */
  readonly title: string;
  readonly isTitleHidden?: boolean;
  readonly isScrollEnabled?: boolean;
  /** Mounted only while the sheet is open, inside a Portal. */
  readonly children: ReactNode;
}

export function Sheet({
  isOpen,
  ...panelProps
}: SheetPanelProps & { readonly isOpen: boolean }): ReactElement {
  return (
    <ModalLayer
      isOpen={isOpen}
      onClose={panelProps.onClose}
      renderPanel={(openFraction) => <SheetPanel openFraction={openFraction} {...panelProps} />}
    />
  );
}

function SheetPanel({
  openFraction,
  onClose,
  title,
  isTitleHidden = false,
  isScrollEnabled = true,
  children,
}: SheetPanelProps & { readonly openFraction: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The window's height keeps the panel off screen until its first layout.
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: 6,
    onUpdate: (event) => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      const isPastThreshold =
        event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
      if (isPastThreshold && !event.canceled) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, MODAL_TIMING));
    },
  });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
      style={[styles.panel, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Pressable
            role="button"
            aria-label="Close sheet"
            hitSlop={SPACING.sm}
            onPress={() => onClose()}
            style={styles.handleTarget}
          >
            <View style={styles.handle} />
          </Pressable>
          {!isTitleHidden && (
            <Text role="heading" variant="sectionTitle" style={styles.title}>
              {title}
            </Text>
          )}
        </View>
      </GestureDetector>
      <ScrollView
        scrollEnabled={isScrollEnabled}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  handleTarget: { alignSelf: 'center', padding: SPACING.md, paddingHorizontal: SPACING.xl },
  handle: { width: 38, height: 4, borderRadius: RADII.pill, backgroundColor: colors.accentBorder },
  title: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md, userSelect: 'none' },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
}));
