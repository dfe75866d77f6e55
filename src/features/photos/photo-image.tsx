import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/core/entries/entry-types';
import { Icon } from '@/shared/components/icon';

import { usePhotoSource } from './use-photo-source';

interface PhotoImageProps {
  readonly photo: Photo;
  readonly contentFit?: 'cover' | 'contain';
  /** Decodes at full resolution instead of the view's size, for zooming. */
  readonly isFullResolution?: boolean;
}

/** Fills its parent. An encrypted photo is decrypted on mount, so mount only visible photos. */
export function PhotoImage({
  photo,
  contentFit = 'cover',
  isFullResolution = false,
}: PhotoImageProps): ReactElement | null {
  const source = usePhotoSource(photo);
  const [failedFileName, setFailedFileName] = useState<string | null>(null);

  if (source.type === 'decrypting') return null;
  if (source.type === 'unavailable' || failedFileName === photo.fileName) {
    return (
      <View accessible role="img" aria-label="Photo unavailable" style={styles.placeholder}>
        <Icon name="broken_image" size={28} color="textTertiary" />
      </View>
    );
  }
  return (
    <Image
      testID="photo-image"
      source={{ uri: source.uri }}
      // The default policy writes to a disk cache, which would outlive protection and deletion.
      cachePolicy={photo.encryptionKey === null ? 'memory' : 'none'}
      contentFit={contentFit}
      allowDownscaling={!isFullResolution}
      draggable={false}
      onError={() => setFailedFileName(photo.fileName)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
