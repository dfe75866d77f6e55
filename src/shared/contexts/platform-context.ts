import { createContext, type ComponentType, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PhotoPicker } from '@/core/platform/photo-import';
import type { Clock, ScreenCaptureGuard } from '@/core/platform/system';

import { useRequiredContext } from './required-context';

/** A controlled horizontal pager. Each child is one page and has a key. */
export interface PagerProps {
  readonly pageIndex: number;
  readonly onPageIndexChange: (pageIndex: number) => void;
  readonly isScrollEnabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactElement[];
}

/** The injected dependencies that screens use directly. */
export interface PlatformServices {
  readonly clock: Clock;
  readonly photoPicker: PhotoPicker;
  readonly screenCaptureGuard: ScreenCaptureGuard;
  readonly openSystemSettings: () => Promise<void>;
  readonly Pager: ComponentType<PagerProps>;
}

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
