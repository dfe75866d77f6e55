import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme-provider';
import { RADII } from '../theme/tokens';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';

export const TONE_COLORS = {
  accent: { background: 'accentContainer', foreground: 'accent' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  secondary: { background: 'secondaryContainer', foreground: 'onSecondaryContainer' },
} as const;

export type Tone = keyof typeof TONE_COLORS;

interface IconBadgeProps {
  readonly icon: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

export function IconBadge({ icon, size = 38, tone = 'accent' }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[TONE_COLORS[tone].background];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={TONE_COLORS[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
