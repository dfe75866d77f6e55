import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { assertPageHasCapacity } from '@/core/canvas/page-elements';
import type { Photo } from '@/core/entries/entry-types';
import { PhotoImage } from '@/features/photos/photo-image';
import { formatPhotoLabel } from '@/features/photos/photo-label';
import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { Pressable } from '@/shared/components/pressable';
import { Overline } from '@/shared/components/text';
import { Sheet } from '@/shared/overlay/sheet';
import { useTheme } from '@/shared/theme/theme-provider';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/shared/theme/tokens';

import { tryEdit, useEditorStore } from '../state/editor-context';
import { addPhoto } from '../state/element-actions';

export interface PhotoToolProps {
  readonly photos: readonly Photo[];
  /** Opens the phone's picker, and resolves to the photos that it added to the entry. */
  readonly onAddPhotos: () => Promise<readonly Photo[]>;
}

export function PhotoTool({ photos, onAddPhotos }: PhotoToolProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const store = useEditorStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function insertPhotos(newPhotos: readonly Photo[]): void {
    // After a lock or Done this store's pages are out of date, and must not reach the session.
    if (!isMountedRef.current) return;
    setIsSheetOpen(false);
    tryEdit(() => newPhotos.forEach((photo) => addPhoto(store, photo)));
  }

  function importPhotos(): void {
    setIsSheetOpen(false);
    setIsImporting(true);
    void onAddPhotos()
      .then(insertPhotos)
      .finally(() => setIsImporting(false));
  }

  function choosePhoto(): void {
    if (!tryEdit(() => assertPageHasCapacity(store.getState().page))) return;
    if (photos.length > 0) setIsSheetOpen(true);
    else importPhotos();
  }

  return (
    <>
      {isImporting ? (
        <ActivityIndicator
          aria-label="Adding photos"
          color={colors.accent}
          style={styles.spinner}
        />
      ) : (
        <IconButton icon="add_photo_alternate" label="Photo" onPress={choosePhoto} />
      )}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Add a photo">
        <Button
          variant="tonal"
          icon="add_photo_alternate"
          label="Choose from your phone"
          onPress={importPhotos}
        />
        <Overline style={styles.overline}>In this entry</Overline>
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <Pressable
                aria-label={formatPhotoLabel(index, photos.length)}
                onPress={() => insertPhotos([photo])}
                style={styles.tile}
              >
                <PhotoImage photo={photo} />
              </Pressable>
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  overline: { marginTop: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: {
    aspectRatio: 1,
    borderRadius: RADII.image,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
