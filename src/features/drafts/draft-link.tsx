import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/shared/components/icon';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

interface DraftLinkProps {
  readonly label: string;
  readonly href: Href;
}

/** The gold row that leads to unfinished writing. */
export function DraftLink({ label, href }: DraftLinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} onPress={() => router.navigate(href)} style={styles.row}>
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
