import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/core/canvas/canvas-types';

const UNMEASURED_SIZE: Size = { width: 0, height: 0 };

/** Returns a view's size, which is zero before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(UNMEASURED_SIZE);
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width !== size.width || height !== size.height) setSize({ width, height });
  }
  return [size, handleLayout];
}
