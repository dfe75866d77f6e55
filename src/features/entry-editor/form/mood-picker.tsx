import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOODS, type Mood } from '@/core/entries/entry-types';
import { MOOD_LABELS } from '@/shared/components/entry-labels';
import { MoodIcon } from '@/shared/components/mood-icon';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { playHaptic } from '@/shared/haptics';
import { useTheme } from '@/shared/theme/theme-provider';
import { RADII, SPACING } from '@/shared/theme/tokens';

interface MoodPickerProps {
  readonly mood: Mood | null;
  readonly onChange: (mood: Mood | null) => void;
}

/** Tapping the selected mood clears it. */
export function MoodPicker({ mood, onChange }: MoodPickerProps): ReactElement {
  const { moodColors } = useTheme();

  function toggleMood(option: Mood): void {
    playHaptic('selection');
    onChange(option === mood ? null : option);
  }

  return (
    <View role="radiogroup" aria-label="Mood" style={styles.row}>
      {MOODS.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-label={MOOD_LABELS[option]}
          aria-checked={option === mood}
          onPress={() => toggleMood(option)}
          style={styles.option}
        >
          {option === mood && (
            <View style={[styles.highlight, { backgroundColor: moodColors[option] }]} />
          )}
          <MoodIcon mood={option} size={28} isMuted={option !== mood} />
        </Pressable>
      ))}
      <Text aria-hidden variant="hint" color="textTertiary" style={styles.label}>
        {mood === null ? 'Mood' : MOOD_LABELS[mood]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    marginVertical: SPACING.xs,
  },
  option: { alignItems: 'center', justifyContent: 'center' },
  highlight: { position: 'absolute', inset: 0, borderRadius: RADII.pill, opacity: 0.18 },
  label: { marginLeft: SPACING.xs },
});
