import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PAGE_HEIGHT, PAGE_WIDTH } from '@/core/canvas/canvas-types';
import type { VisualKind } from '@/core/entries/entry-types';
import { Icon } from '@/shared/components/icon';
import { useJournal } from '@/shared/contexts/journal-context';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII } from '@/shared/theme/tokens';

const THUMBNAIL_WIDTH = 80;

interface EntryThumbnailProps {
  readonly kind: VisualKind;
  /** Null when no thumbnail has been rendered. */
  readonly fileName: string | null;
}

export function EntryThumbnail({ kind, fileName }: EntryThumbnailProps): ReactElement {
  const styles = useStyles();
  const { photos } = useJournal();
  // A name, not a flag, because the list recycles this component for other entries.
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  const hasImage = fileName !== null && fileName !== failedFileName;

  return (
    <View style={[styles.frame, styles[kind]]}>
      {hasImage ? (
        <Image
          testID="thumbnail"
          source={{ uri: photos.getFileUri(fileName) }}
          recyclingKey={fileName}
          cachePolicy="memory"
          contentFit="cover"
          onError={() => setFailedFileName(fileName)}
          style={styles.image}
        />
      ) : (
        <Icon name={kind === 'canvas' ? 'draw' : 'image'} size={26} color="textTertiary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: THUMBNAIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  photo: { height: 96, borderRadius: RADII.image },
  canvas: {
    height: Math.round((THUMBNAIL_WIDTH * PAGE_HEIGHT) / PAGE_WIDTH),
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.page,
  },
  image: { width: '100%', height: '100%' },
}));
