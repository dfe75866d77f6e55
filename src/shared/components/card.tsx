import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/themed-styles';
import { RADII, SPACING } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface AccentCardProps extends ViewProps {
  readonly stripColor?: 'accent' | 'secondary';
}

/** The card with two large corners and a strip. A screen has at most one. */
export function AccentCard({
  stripColor = 'accent',
  style,
  children,
  ...viewProps
}: AccentCardProps): ReactElement {
  const styles = useStyles();
  const isAccent = stripColor === 'accent';
  return (
    <Card style={[styles.accentCard, isAccent && styles.accentBorder, style]} {...viewProps}>
      <View style={[styles.strip, !isAccent && styles.secondaryStrip]} />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  accentCard: {
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.page,
    borderTopRightRadius: RADII.sheet,
    borderBottomRightRadius: RADII.page,
    borderBottomLeftRadius: RADII.sheet,
  },
  accentBorder: { borderColor: colors.accentBorder },
  strip: {
    position: 'absolute',
    top: 0,
    right: RADII.sheet,
    width: 64,
    height: 4,
    backgroundColor: colors.accent,
  },
  secondaryStrip: { backgroundColor: colors.secondary },
}));
