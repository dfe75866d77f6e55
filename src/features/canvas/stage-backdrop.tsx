import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { Screen } from '@/shared/components/screen';
import { useTheme } from '@/shared/theme/theme-provider';

/** A screen in the theme's darkest background, against which paper and toolbars stand out. */
export function StageBackdrop(viewProps: ViewProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <Screen background={isDark ? 'background' : 'surfaceMuted'} hasBottomInset {...viewProps} />
  );
}
