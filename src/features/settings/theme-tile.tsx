import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/icon';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { THEMES } from '@/shared/theme/colors';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

interface ThemeTileProps {
  readonly themeName: keyof typeof THEMES;
  readonly label: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** A radio button that shows a miniature card in the colours of `themeName`. */
export function ThemeTile({ themeName, label, isSelected, onPress }: ThemeTileProps): ReactElement {
  const styles = useStyles();
  const { background, surface, border, accent, secondary, textPrimary } = THEMES[themeName].colors;
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={[styles.preview, { backgroundColor: background, borderColor: border }]}>
        <View style={[styles.line, styles.titleLine, { backgroundColor: textPrimary }]} />
        <View style={[styles.card, { backgroundColor: surface, borderColor: border }]}>
          <View style={[styles.line, { backgroundColor: border }]} />
          <View style={styles.cardFooter}>
            <View style={[styles.dot, { backgroundColor: secondary }]} />
            <View style={[styles.button, { backgroundColor: accent }]} />
          </View>
        </View>
      </View>
      <View style={styles.caption}>
        <Text variant="hintBold" color={isSelected ? 'accent' : 'textSecondary'}>
          {label}
        </Text>
        {isSelected && <Icon name="check" size={18} color="accent" />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  preview: { gap: SPACING.sm, padding: SPACING.sm, borderWidth: 1, borderRadius: SPACING.sm },
  line: { height: 4, borderRadius: RADII.pill },
  titleLine: { width: '50%', marginTop: SPACING.xs },
  card: { gap: SPACING.md, padding: SPACING.sm, borderWidth: 1, borderRadius: RADII.page },
  cardFooter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  button: { width: 24, height: 12, borderRadius: RADII.pill },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
  },
}));
