import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/text';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

interface SummaryFiguresProps {
  readonly figures: readonly { readonly label: string; readonly value: string }[];
}

export function SummaryFigures({ figures }: SummaryFiguresProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <Text variant="sectionTitle" color="accent">
            {value}
          </Text>
          <Text variant="hint" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.accentContainer,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
}));
