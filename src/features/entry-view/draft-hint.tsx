import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/shared/components/icon';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { useJournal } from '@/shared/contexts/journal-context';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

const LABEL = 'Continue your unsaved changes';

/** Leads to the entry's draft, whose changes Entry View does not show. Empty without a draft. */
export function DraftHint({ entryId }: { readonly entryId: string }): ReactElement | null {
  const styles = useStyles();
  const { lists } = useJournal();
  const { data: hasDraft } = useQuery({
    queryKey: ['drafts', 'ofEntry', entryId],
    queryFn: () => lists.hasDraft(entryId),
  });

  if (!hasDraft) return null;
  return (
    <Pressable
      aria-label={LABEL}
      onPress={() => router.navigate(`/editor/${entryId}`)}
      style={styles.hint}
    >
      <Icon name="edit_note" color="onSecondaryContainer" />
      <Text variant="controlBold" color="onSecondaryContainer" style={styles.label}>
        {LABEL}{' '}
      </Text>
      <Icon name="chevron_right" color="onSecondaryContainer" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.secondaryContainer,
  },
  label: { flex: 1 },
}));
