import type { ImageProcessor, PhotoPicker, PickedPhoto } from '@/core/platform/photo-import';

/** The phone's photo library, with the picker and the image processor that read from it. */
export class FakePhotoLibrary {
  isPermissionGranted = true;
  /** What the user picks next. An empty selection cancels the picker. */
  nextSelection: readonly PickedPhoto[] = [];
  /** Awaited while the picker is open, for example to send the app to the background. */
  whilePickerIsOpen: () => void | Promise<void> = () => undefined;
  /** The plaintext copies that the picker and the processor leave behind, by path. */
  readonly cacheFiles = new Map<string, Uint8Array>();
  private readonly bytesByUri = new Map<string, Uint8Array | null>();

  /** Adds a photo whose file content is `content`. A null `content` is an unreadable photo. */
  addPhoto(content: Uint8Array | string | null): PickedPhoto {
    const uri = `file:///library/${this.bytesByUri.size}.jpg`;
    this.bytesByUri.set(
      uri,
      typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content,
    );
    return { uri, mimeType: 'image/jpeg' };
  }

  /** Adds photos and makes them the next selection. */
  selectPhotos(contents: readonly (Uint8Array | string | null)[]): readonly PickedPhoto[] {
    this.nextSelection = contents.map((content) => this.addPhoto(content));
    return this.nextSelection;
  }

  readonly picker: PhotoPicker = {
    pickPhotos: async () => {
      if (!this.isPermissionGranted) return { status: 'denied' };
      await this.whilePickerIsOpen();
      const photos = this.nextSelection;
      this.nextSelection = [];
      photos.forEach(({ uri }) => this.copyToCache('ImagePicker', uri));
      return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
    },
    clearCache: async () => this.clearCache('ImagePicker'),
  };

  readonly processor: ImageProcessor = {
    processImage: async ({ uri }) => {
      const bytes = this.copyToCache('ImageManipulator', uri);
      if (!bytes) throw new Error(`Cannot decode ${uri}`);
      return { bytes, format: 'jpeg', width: 1600, height: 1200 };
    },
    clearCache: async () => this.clearCache('ImageManipulator'),
  };

  private copyToCache(directory: string, uri: string): Uint8Array | null {
    const bytes = this.bytesByUri.get(uri) ?? null;
    if (bytes) this.cacheFiles.set(`${directory}/${uri}`, bytes);
    return bytes;
  }

  private clearCache(directory: string): void {
    for (const path of this.cacheFiles.keys()) {
      if (path.startsWith(directory)) this.cacheFiles.delete(path);
    }
  }
}
