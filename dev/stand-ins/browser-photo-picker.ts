import type { PhotoPicker } from '@/core/platform/photo-import';

import { getPreviewOptions } from '../preview-options';
import { chooseFiles } from './file-chooser';

export function createBrowserPhotoPicker(): PhotoPicker {
  const pickedUris: string[] = [];

  return {
    // The chooser has no selection limit. Like some Android pickers, it can return too many.
    async pickPhotos() {
      if (getPreviewOptions().photoPermission === 'denied') return { status: 'denied' };
      const files = await chooseFiles({ accept: 'image/*', multiple: true });
      if (files.length === 0) return { status: 'cancelled' };

      const photos = files.map((file) => ({ uri: URL.createObjectURL(file), mimeType: file.type }));
      pickedUris.push(...photos.map((photo) => photo.uri));
      return { status: 'picked', photos };
    },

    async clearCache() {
      for (const uri of pickedUris.splice(0)) URL.revokeObjectURL(uri);
    },
  };
}
