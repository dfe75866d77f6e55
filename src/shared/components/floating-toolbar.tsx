import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/themed-styles';
import { RADII, SPACING } from '../theme/tokens';

export function FloatingToolbar({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View role="toolbar" style={[styles.toolbar, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
}));
