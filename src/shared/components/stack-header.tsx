import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '../navigation';
import { createThemedStyles } from '../theme/themed-styles';
import { SPACING } from '../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StackHeaderProps {
  readonly title?: string;
  /** Replaces the Back button. */
  readonly leading?: ReactNode;
  /** Replaces the title. */
  readonly center?: ReactNode;
  readonly trailing?: ReactNode;
  readonly onBack?: () => void;
  readonly hasBorder?: boolean;
}

export function StackHeader({
  title,
  leading,
  center,
  trailing,
  onBack,
  hasBorder = true,
}: StackHeaderProps): ReactElement {
  const styles = useStyles();
  const heading = title !== undefined && (
    <Text
      role="heading"
      variant="headerTitle"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {title}
    </Text>
  );
  return (
    <View style={[styles.header, hasBorder && styles.border]}>
      <View style={styles.side}>
        {leading ?? <IconButton icon="chevron_left" label="Back" onPress={onBack ?? goBack} />}
      </View>
      <View style={styles.center}>{center ?? heading}</View>
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  border: { borderBottomWidth: 1, borderBottomColor: colors.border },
  // Both sides have the same width, which keeps the title centred whatever they hold.
  side: { flex: 1, minWidth: 88, flexDirection: 'row', alignItems: 'center' },
  trailingSide: { justifyContent: 'flex-end' },
  center: { flexShrink: 1, paddingHorizontal: SPACING.xs },
}));
