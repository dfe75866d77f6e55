import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/shared/components/icon';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { formatNumber } from '@/shared/format/numbers';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

export function DraftsRow({ draftCount }: { readonly draftCount: number }): ReactElement {
  const styles = useStyles();
  const label = `Drafts (${formatNumber(draftCount)})`;
  return (
    <Pressable aria-label={label} onPress={() => router.navigate('/drafts')} style={styles.row}>
      <Icon name="edit_note" color="onSecondaryContainer" />
      <Text variant="controlBold" color="onSecondaryContainer" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron_right" color="onSecondaryContainer" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.secondaryContainer,
  },
  label: { flex: 1 },
}));
