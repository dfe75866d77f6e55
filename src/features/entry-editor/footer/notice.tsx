import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/features/lock/use-announcement';
import { Icon } from '@/shared/components/icon';
import { IconButton } from '@/shared/components/icon-button';
import type { IconName } from '@/shared/components/icon-glyphs';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { useTheme } from '@/shared/theme/theme-provider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/shared/theme/tokens';

const TONE_COLORS = {
  danger: { background: 'dangerContainer', foreground: 'danger' },
  secondary: { background: 'secondaryContainer', foreground: 'onSecondaryContainer' },
} as const;

interface NoticeProps {
  readonly tone: keyof typeof TONE_COLORS;
  readonly icon: IconName;
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly onDismiss?: () => void;
}

export function Notice({ tone, icon, message, action, onDismiss }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text
        role="alert"

        variant="hint"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Pressable onPress={action.onPress} style={styles.action}>
          <Text variant="hintBold" color={foreground} align="center">
            {action.label}
          </Text>
        </Pressable>
      )}
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" color={foreground} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
  },
  message: { flex: 1, padding: SPACING.sm },
  action: { maxWidth: '40%', justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
