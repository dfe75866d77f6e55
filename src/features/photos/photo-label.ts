export function formatPhotoLabel(photoIndex: number, photoCount: number): string {
  return `Photo ${photoIndex + 1} of ${photoCount}`;
}
