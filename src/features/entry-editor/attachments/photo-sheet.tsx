import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Photo } from '@/core/entries/entry-types';
import { PhotoImage } from '@/features/photos/photo-image';
import { formatPhotoLabel } from '@/features/photos/photo-label';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/overlay/sheet';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

interface PhotoSheetProps {
  readonly photo: Photo;
  readonly index: number;
  readonly photoCount: number;
  readonly isOpen: boolean;
  readonly onMove: (toIndex: number) => void;
  readonly onRemove: () => void;
  readonly onClose: () => void;
}

/** Stays open while the photo is moved, and shows its position in the title. */
export function PhotoSheet({
  photo,
  index,
  photoCount,
  isOpen,
  onMove,
  onRemove,
  onClose,
}: PhotoSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={formatPhotoLabel(index, photoCount)}>
      <View style={[styles.preview, { aspectRatio: photo.width / photo.height }]}>
        <PhotoImage photo={photo} />
      </View>
      {photoCount > 1 && (
        <View style={styles.moveButtons}>
          <Button
            label="Move left"
            icon="arrow_back"
            variant="secondary"
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
            style={styles.moveButton}
          />
          <Button
            label="Move right"
            icon="arrow_forward"
            variant="secondary"
            isDisabled={index === photoCount - 1}
            onPress={() => onMove(index + 1)}
            style={styles.moveButton}
          />
        </View>
      )}
      <Button label="Remove photo" icon="delete" variant="destructive" onPress={onRemove} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    height: 220,
    maxWidth: '100%',
    alignSelf: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  moveButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  moveButton: { flexGrow: 1 },
}));
