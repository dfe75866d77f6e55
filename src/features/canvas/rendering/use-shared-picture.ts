import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { recordPicture } from './offscreen';

function recordEmptyPicture(): SkPicture {
  return recordPicture(() => undefined);
}

function disposePicture(picture: SkPicture): void {
  picture.dispose();
}

/**
 * Takes ownership of `picture`. Both threads read the shared value, so the previous picture is
 * disposed only after the UI thread has replaced it, and then on the JavaScript thread.
 */
export function replacePicture(sharedPicture: SharedValue<SkPicture>, picture: SkPicture): void {
  scheduleOnUI(() => {
    'worklet';
    const previousPicture = sharedPicture.get();
    sharedPicture.set(picture);
    scheduleOnRN(disposePicture, previousPicture);
  });
}

/** A picture holds references to the photos in it, so it is emptied on unmount. */
export function useSharedPicture(): SharedValue<SkPicture> {
  const [initialPicture] = useState(recordEmptyPicture);
  const sharedPicture = useSharedValue(initialPicture);
  useEffect(() => () => replacePicture(sharedPicture, recordEmptyPicture()), [sharedPicture]);
  return sharedPicture;
}
