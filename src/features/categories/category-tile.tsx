import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CategoryInput } from '@/core/categories/category-types';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII } from '@/shared/theme/tokens';

const TILE_SIZE = 38;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]\p{M}*/u;

interface CategoryTileProps {
  /** Null draws the tile of Uncategorized. */
  readonly category: CategoryInput | null;
}

export function CategoryTile({ category }: CategoryTileProps): ReactElement {
  const styles = useStyles();
  if (category === null) {
    return (
      <View style={styles.tile}>
        <Icon name="folder_off" size={20} />
      </View>
    );
  }

  const initial = LETTER_OR_DIGIT.exec(category.name)?.[0];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: category.color }]}>
      {initial === undefined ? (
        <Icon name="folder_open" size={20} color="onMedia" />
      ) : (
        <Text variant="cardTitle" color="onMedia" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.image,
    backgroundColor: colors.surfaceMuted,
  },
}));
