import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/core/entries/entry-types';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/tokens';

import { usePhotoSource } from './use-photo-source';

interface PhotoImageProps {
  readonly photo: Photo;
  /** Shows the whole photo, decoded at full resolution for zooming, on a dark backdrop. */
  readonly isFullScreen?: boolean;
}

/** Fills its parent. An encrypted photo is decrypted on mount, so mount only visible photos. */
export function PhotoImage({ photo, isFullScreen = false }: PhotoImageProps): ReactElement | null {
  const source = usePhotoSource(photo);
  const [failedFileName, setFailedFileName] = useState<string | null>(null);

  if (source.type === 'decrypting') return null;
  if (source.type === 'unavailable' || failedFileName === photo.fileName) {
    return (
      <View accessible role="img" aria-label="Photo unavailable" style={styles.placeholder}>
        <Icon name="broken_image" size={28} color={isFullScreen ? 'onMedia' : 'textTertiary'} />
        {isFullScreen && (
          <Text color="onMedia" align="center">
            This photo is missing or damaged.
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      testID="photo-image"
      source={{ uri: source.uri }}
      // The default policy writes to a disk cache, which would outlive protection and deletion.
      cachePolicy={photo.encryptionKey === null ? 'memory' : 'none'}
      contentFit={isFullScreen ? 'contain' : 'cover'}
      allowDownscaling={!isFullScreen}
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
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
});
