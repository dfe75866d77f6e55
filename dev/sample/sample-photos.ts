import { Asset } from 'expo-asset';

import type { PickedPhoto } from '@/core/platform/photo-import';

import autumnRidge from './photos/autumn-ridge.jpg';
import brushes from './photos/brushes.jpg';
import dandelions from './photos/dandelions.jpg';
import dogs from './photos/dogs.jpg';
import fig from './photos/fig.jpg';
import mountainTrail from './photos/mountain-trail.jpg';
import stream from './photos/stream.jpg';
import sunset from './photos/sunset.jpg';

/** The photographers are credited in photos/CREDITS.md. */
const PHOTO_ASSETS = { autumnRidge, brushes, dandelions, dogs, fig, mountainTrail, stream, sunset };

export type SamplePhotoName = keyof typeof PHOTO_ASSETS;

export function getSamplePhoto(photoName: SamplePhotoName): PickedPhoto {
  return { uri: Asset.fromModule(PHOTO_ASSETS[photoName]).uri, mimeType: 'image/jpeg' };
}
