import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Photo } from '@/core/entries/entry-types';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII } from '@/shared/theme/tokens';

import { getMosaicRows } from './mosaic-layout';
import { PhotoImage } from './photo-image';
import { formatPhotoLabel } from './photo-label';
import { PhotoViewer } from './photo-viewer';

const TILE_GAP = 3;

/** A wide column also spans the gaps between its shares, so that the rows' edges line up. */
function getColumnWidth(widthShare: number): ViewStyle {
  return { flexGrow: widthShare, flexBasis: (widthShare - 1) * TILE_GAP };
}

/** The first photos of an entry as tiles. A tile opens the full-screen viewer. */
export function PhotoMosaic({ photos }: { readonly photos: readonly Photo[] }): ReactElement {
  const styles = useStyles();
  const [openPhotoIndex, setOpenPhotoIndex] = useState<number | null>(null);

  return (
    <View style={styles.mosaic}>
      {getMosaicRows(photos).map(({ aspectRatio, columns }, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { aspectRatio }]}>
          {columns.map(({ widthShare, tiles }, columnIndex) => (
            <View key={columnIndex} style={[styles.column, getColumnWidth(widthShare)]}>
              {tiles.map(({ photo, photoIndex, hiddenCount }) => (
                <Pressable
                  key={photo.id}
                  aria-label={formatPhotoLabel(photoIndex, photos.length)}
                  onPress={() => setOpenPhotoIndex(photoIndex)}
                  style={styles.tile}
                >
                  <PhotoImage photo={photo} />
                  {hiddenCount > 0 && <HiddenCountOverlay hiddenCount={hiddenCount} />}
                </Pressable>
              ))}
            </View>
          ))}
        </View>
      ))}
      {openPhotoIndex !== null && (
        <PhotoViewer
          photos={photos}
          photoIndex={openPhotoIndex}
          onPhotoIndexChange={setOpenPhotoIndex}
          onClose={() => setOpenPhotoIndex(null)}
        />
      )}
    </View>
  );
}

function HiddenCountOverlay({ hiddenCount }: { readonly hiddenCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <Text variant="headline" color="onMedia">{`+${hiddenCount}`}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mosaic: { gap: TILE_GAP, borderRadius: RADII.card, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: TILE_GAP },
  column: { gap: TILE_GAP },
  tile: { flex: 1, backgroundColor: colors.surfaceMuted },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mediaScrim,
  },
}));
