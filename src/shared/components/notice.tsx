import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/use-announcement';
import { useTheme } from '../theme/theme-provider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { Icon } from './icon';
import { TONE_COLORS, type Tone } from './icon-badge';
import { IconButton } from './icon-button';
import type { IconName } from './icon-glyphs';
import { Pressable } from './pressable';
import { Text } from './text';

interface NoticeProps {
  readonly tone: Tone;
  readonly icon: IconName;
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly onDismiss?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** A message that does not scroll, so its text scale is limited. */
export function Notice({
  tone,
  icon,
  message,
  action,
  onDismiss,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const textProps = { color: foreground, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={foreground} />
      </View>
      <View style={styles.content}>
        <Text role="alert" variant="hint" {...textProps} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="hintBold" {...textProps}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" color={foreground} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', paddingStart: SPACING.md, borderRadius: RADII.card },
  icon: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  // The action moves below a message that leaves no room for it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.md,
    paddingBottom: SPACING.md,
  },
  message: { flexGrow: 1, maxWidth: '100%', paddingTop: 13 },
  // The touch target extends into the bottom padding.
  action: { justifyContent: 'center', marginBottom: -SPACING.md },
});
