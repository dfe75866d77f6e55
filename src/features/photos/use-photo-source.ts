import { useEffect, useState } from 'react';

import type { Photo } from '@/core/entries/entry-types';
import { useJournal } from '@/shared/contexts/journal-context';

export type PhotoSource =
  | { readonly type: 'decrypting' }
  | { readonly type: 'unavailable' }
  | { readonly type: 'ready'; readonly uri: string };

/** A decrypted photo lives in the calling component's state only, so unmounting drops it. */
export function usePhotoSource(photo: Photo): PhotoSource {
  const { photos } = useJournal();
  const [decrypted, setDecrypted] = useState<{ fileName: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (photo.encryptionKey === null) return;
    let isCurrent = true;
    void photos
      .readDecryptedUri(photo)
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setDecrypted({ fileName: photo.fileName, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [photos, photo]);

  if (photo.encryptionKey === null)
    return { type: 'ready', uri: photos.getFileUri(photo.fileName) };
  if (decrypted?.fileName !== photo.fileName) return { type: 'decrypting' };
  return decrypted.uri === null ? { type: 'unavailable' } : { type: 'ready', uri: decrypted.uri };
}
