import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme-provider';
import { RADII } from '../theme/tokens';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';

const TONE_COLORS = {
  accent: { container: 'accentContainer', icon: 'accent' },
  danger: { container: 'dangerContainer', icon: 'danger' },
  secondary: { container: 'secondaryContainer', icon: 'onSecondaryContainer' },
} as const;

export type Tone = keyof typeof TONE_COLORS;

interface IconBadgeProps {
  readonly icon: IconName;
  readonly size?: number;
  readonly tone?: Tone;
}

export function IconBadge({ icon, size = 38, tone = 'accent' }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[TONE_COLORS[tone].container];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={TONE_COLORS[tone].icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
