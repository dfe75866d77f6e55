import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PhotoPicker } from '@/core/platform/photo-import';

import { deleteCacheDirectory } from '../files/cache-directory';

export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    // The system picker opens without permission, so a refusal is enforced here.
    // Limited access counts as granted.
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      // The picker copies the originals, and the image processor encodes each of them once.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    if (result.canceled) return { status: 'cancelled' };

    const photos = result.assets.map(({ uri, mimeType }) => ({ uri, mimeType: mimeType ?? null }));
    return { status: 'picked', photos };
  },

  clearCache: async () => deleteCacheDirectory('ImagePicker'),
};
