import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Category } from '@/core/categories/category-types';

import { createThemedStyles } from '../theme/themed-styles';
import { RADII } from '../theme/tokens';
import { Dot } from './dot';
import { UNCATEGORIZED_LABEL } from './entry-labels';
import { Text } from './text';

interface CategoryChipProps {
  readonly category: Category | null;
  /** Marks the category as the reason for a search result. */
  readonly isHighlighted?: boolean;
}

export function CategoryChip({ category, isHighlighted = false }: CategoryChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.chip, isHighlighted && styles.highlighted]}>
      {category && <Dot color={category.color} />}
      <Text variant="hint" color="textSecondary" numberOfLines={1} style={styles.label}>
        {category?.name ?? UNCATEGORIZED_LABEL}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  highlighted: { backgroundColor: colors.secondaryContainer },
  label: { flexShrink: 1 },
}));
