import type { ReactElement } from 'react';

import type { Mood } from '@/core/entries/entry-types';

import { useTheme } from '../theme/theme-provider';
import { MOOD_ICONS } from './entry-labels';
import { Icon } from './icon';

interface MoodIconProps {
  readonly mood: Mood;
  readonly size?: number;
  /** Draws the face in the text colour, as for an option that is not selected. */
  readonly isMuted?: boolean;
}

export function MoodIcon({ mood, size, isMuted = false }: MoodIconProps): ReactElement {
  const { colors, moodColors } = useTheme();
  const tint = isMuted ? colors.textTertiary : moodColors[mood];
  return <Icon name={MOOD_ICONS[mood]} size={size} tint={tint} />;
}
