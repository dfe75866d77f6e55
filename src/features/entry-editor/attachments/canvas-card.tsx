import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CanvasPage } from '@/core/canvas/canvas-types';
import type { Photo } from '@/core/entries/entry-types';
import { PageThumbnail } from '@/features/canvas/page-thumbnail';
import { Icon } from '@/shared/components/icon';
import { IconBadge } from '@/shared/components/icon-badge';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { formatCount } from '@/shared/format/numbers';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

const THUMBNAIL_WIDTH = 54;

interface CanvasCardProps {
  readonly pages: readonly CanvasPage[];
  readonly photos: readonly Photo[];
  readonly onPress: () => void;
}

export function CanvasCard({ pages, photos, onPress }: CanvasCardProps): ReactElement {
  const styles = useStyles();
  const coverPage = pages.find((page) => page.elements.length > 0) ?? pages[0];
  const description = coverPage
    ? formatCount(pages.length, 'page', 'pages')
    : 'Draw and arrange photos';

  return (
    <Pressable
      aria-label="Open canvas"
      accessibilityHint={description}
      onPress={onPress}
      style={styles.card}
    >
      {coverPage ? (
        <PageThumbnail page={coverPage} photos={photos} width={THUMBNAIL_WIDTH} />
      ) : (
        <IconBadge icon="draw" size={44} tone="accent" />
      )}
      <View style={styles.labels}>
        <Text variant="controlBold">Open canvas</Text>
        <Text variant="hint" color="textTertiary">
          {description}
        </Text>
      </View>
      <Icon name="chevron_right" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
  labels: { flex: 1 },
}));
