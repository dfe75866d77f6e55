import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Photo } from '@/core/entries/entry-types';
import { LIMITS } from '@/core/limits';
import { Icon } from '@/shared/components/icon';
import { Pressable } from '@/shared/components/pressable';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SCREEN_PADDING } from '@/shared/theme/tokens';

import { useEditor } from '../editor-context';
import { movePhoto, removePhoto } from './photo-edits';
import { PhotoSheet } from './photo-sheet';
import { PhotoTile, TILE_SIZE, TILE_STRIDE } from './photo-tile';

/** A tap opens a photo's actions, and a long press drags it. */
export function PhotoStrip({ photos }: { readonly photos: readonly Photo[] }): ReactElement {
  const styles = useStyles();
  const { session, photoImport } = useEditor();
  const { width: windowWidth } = useWindowDimensions();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPhoto = photos.find((photo) => photo.id === selectedPhotoId);
  const lastVisibleIndex = firstVisibleIndex + Math.ceil(windowWidth / TILE_STRIDE);

  const displayedOrder = useSharedValue<readonly string[]>(photos.map((photo) => photo.id));
  useEffect(() => {
    displayedOrder.set(photos.map((photo) => photo.id));
  }, [displayedOrder, photos]);

  function openSheet(photoId: string): void {
    setSelectedPhotoId(photoId);
    setIsSheetOpen(true);
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          const scrolledWidth = Math.max(0, nativeEvent.contentOffset.x - SCREEN_PADDING);
          setFirstVisibleIndex(Math.floor(scrolledWidth / TILE_STRIDE));
        }}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View style={{ width: photos.length * TILE_STRIDE, height: TILE_SIZE }}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              index={index}
              photoCount={photos.length}
              displayedOrder={displayedOrder}
              isOnScreen={index >= firstVisibleIndex && index <= lastVisibleIndex}
              onPress={() => openSheet(photo.id)}
              onMove={(toIndex) => movePhoto(session, photo.id, toIndex)}
            />
          ))}
        </View>
        {photos.length < LIMITS.photosPerEntry && (
          <Pressable
            aria-label="Add more photos"
            disabled={photoImport.progress !== null}
            onPress={photoImport.addPhotos}
            style={styles.addTile}
          >
            <Icon name="add" color="accent" />
          </Pressable>
        )}
      </ScrollView>
      {selectedPhoto && (
        <PhotoSheet
          photo={selectedPhoto}
          index={photos.indexOf(selectedPhoto)}
          photoCount={photos.length}
          isOpen={isSheetOpen}
          onMove={(toIndex) => movePhoto(session, selectedPhoto.id, toIndex)}
          onRemove={() => {
            setIsSheetOpen(false);
            void removePhoto(session, selectedPhoto.id);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { paddingHorizontal: SCREEN_PADDING },
  addTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textTertiary,
    borderRadius: RADII.image,
  },
}));
