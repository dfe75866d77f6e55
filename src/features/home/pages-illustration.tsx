import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PAPER_COLORS, THEMES } from '@/shared/theme/colors';
import { useTheme } from '@/shared/theme/theme-provider';

/** Two sheets of paper, the front one written on and folded at the corner. */
export function PagesIllustration(): ReactElement {
  const { colors, isDark } = useTheme();
  // The front sheet is light in every theme, so the Dark theme's pale accent would not show on it.
  const inkColor = isDark ? THEMES.green.colors.accent : colors.accent;
  return (
    <View aria-hidden>
      <Svg width={150} height={144} viewBox="0 0 150 144">
        <Rect
          x={14}
          y={15}
          width={88}
          height={118}
          rx={5}
          transform="rotate(-9 58 74)"
          fill={colors.accentContainer}
          stroke={colors.accentBorder}
        />
        <G transform="rotate(5 94 68)">
          <Path
            d="M55 8h57l27 30v85a5 5 0 0 1-5 5H55a5 5 0 0 1-5-5V13a5 5 0 0 1 5-5z"
            fill={PAPER_COLORS.cream}
            stroke={PAPER_COLORS.kraft}
            strokeOpacity={0.6}
          />
          <Path d="M112 8l27 30h-22a5 5 0 0 1-5-5z" fill={colors.secondary} />
          <Path
            d="M65 74c5-12 12-22 15-19s-6 19-1 20 11-17 15-15-2 15 3 15 8-12 11-11-1 10 5 10c4 0 8-3 11-7M66 93h56M66 106h33"
            fill="none"
            stroke={inkColor}
            strokeWidth={2.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
}
