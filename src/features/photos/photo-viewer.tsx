import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Photo } from '@/core/entries/entry-types';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { usePlatform } from '@/shared/contexts/platform-context';
import { Portal } from '@/shared/overlay/portal';
import { useBackHandler } from '@/shared/overlay/use-back-handler';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

import { formatPhotoLabel } from './photo-label';
import { ZoomablePhoto } from './zoomable-photo';

interface PhotoViewerProps {
  readonly photos: readonly Photo[];
  readonly photoIndex: number;
  readonly onPhotoIndexChange: (photoIndex: number) => void;
  readonly onClose: () => void;
}

export function PhotoViewer({
  photos,
  photoIndex,
  onPhotoIndexChange,
  onClose,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { Pager } = usePlatform();
  const [isZoomed, setIsZoomed] = useState(false);
  useBackHandler(true, onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label="Photos"
        onAccessibilityEscape={onClose}
        style={styles.viewer}
      >
        <StatusBar style="light" />
        <Pager
          pageIndex={photoIndex}
          onPageIndexChange={onPhotoIndexChange}
          isScrollEnabled={!isZoomed}
          style={styles.fill}
        >
          {photos.map((photo, index) => (
            <View key={photo.id} aria-hidden={index !== photoIndex} style={styles.fill}>
              {/* A decoded photo takes 12 MB, so only those that a swipe can reveal are mounted. */}
              {Math.abs(index - photoIndex) <= 1 && (
                <ZoomablePhoto
                  photo={photo}
                  label={formatPhotoLabel(index, photos.length)}
                  isZoomed={isZoomed}
                  onIsZoomedChange={setIsZoomed}
                />
              )}
            </View>
          ))}
        </Pager>
        <View style={[styles.controls, styles.close, { top: insets.top + SPACING.sm }]}>
          <IconButton icon="close" label="Close" color="onMedia" onPress={onClose} />
        </View>
        {photos.length > 1 && !isZoomed && (
          <View style={[styles.controls, { bottom: insets.bottom + SPACING.lg }]}>
            <IconButton
              icon="chevron_left"
              label="Previous photo"
              color="onMedia"
              isDisabled={photoIndex === 0}
              onPress={() => onPhotoIndexChange(photoIndex - 1)}
            />
            <Text variant="meta" color="onMedia">{`${photoIndex + 1} / ${photos.length}`}</Text>
            <IconButton
              icon="chevron_right"
              label="Next photo"
              color="onMedia"
              isDisabled={photoIndex === photos.length - 1}
              onPress={() => onPhotoIndexChange(photoIndex + 1)}
            />
          </View>
        )}
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { position: 'absolute', inset: 0, backgroundColor: colors.media },
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaScrim,
  },
  close: { left: SPACING.md },
}));
