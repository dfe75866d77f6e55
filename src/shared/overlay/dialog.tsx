import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconBadge, type Tone } from '../components/icon-badge';
import type { IconName } from '../components/icon-glyphs';
import { Text } from '../components/text';
import { createThemedStyles } from '../theme/themed-styles';
import { RADII, SCREEN_PADDING, SPACING } from '../theme/tokens';
import { ModalLayer } from './modal-layer';

export interface DialogHeading {
  /** Also the accessible name of the dialog. */
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
}

interface DialogPanelProps extends DialogHeading {
  /** Omit it for a dialog that the user cannot dismiss. */
  readonly onClose?: () => void;
  /** Fields and stacked buttons. Mounted only while the dialog is open, inside a Portal. */
  readonly children?: ReactNode;
}

export function Dialog({
  isOpen,
  ...panelProps
}: DialogPanelProps & { readonly isOpen: boolean }): ReactElement {
  return (
    <ModalLayer
      isOpen={isOpen}
      onClose={panelProps.onClose}
      renderPanel={(openFraction) => <DialogPanel openFraction={openFraction} {...panelProps} />}
    />
  );
}

function DialogPanel({
  openFraction,
  onClose,
  title,
  message,
  icon,
  tone,
  children,
}: DialogPanelProps & { readonly openFraction: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: openFraction.get(),
    transform: [{ scale: 0.96 + 0.04 * openFraction.get() }],
  }));

  return (
    <View style={[styles.frame, { paddingBottom: insets.bottom + SPACING.md }]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, fadeStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconBadge icon={icon} tone={tone} />}
          <View aria-live="polite" style={styles.heading}>
            <Text role="heading" variant="sectionTitle">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </View>
          <View style={styles.controls}>{children}</View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  content: { gap: SPACING.md, padding: 24 },
  heading: { gap: SPACING.xs },
  controls: { gap: SPACING.sm, marginTop: SPACING.sm },
}));
