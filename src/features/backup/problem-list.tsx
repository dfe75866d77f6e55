import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EntryProblem } from '@/core/backup/backup-types';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/dates';
import { formatCount, formatNumber } from '@/shared/format/numbers';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

const MAX_LISTED_COUNT = 20;

const PROBLEM_LABELS = {
  missingPhoto: 'a photo is missing',
  damagedEntry: 'damaged, so it was left out',
} as const;

function getHeading({ title }: EntryProblem): string {
  return title === null ? 'Protected entry' : title.trim() || 'Untitled entry';
}

/** Renders nothing when there is no problem. */
export function ProblemList({
  problems,
}: {
  readonly problems: readonly EntryProblem[];
}): ReactElement | null {
  const styles = useStyles();
  if (problems.length === 0) return null;
  const unlistedCount = problems.length - MAX_LISTED_COUNT;

  return (
    <View style={styles.panel}>
      <Text variant="hintBold" color="onSecondaryContainer">
        {formatCount(problems.length, 'entry has a problem', 'entries have a problem')}
      </Text>
      {problems.slice(0, MAX_LISTED_COUNT).map((problem) => (
        <View key={problem.entryId} accessible>
          <Text variant="controlBold" numberOfLines={1}>
            {getHeading(problem)}
          </Text>
          <Text variant="hint" color="textSecondary">
            {`${formatDate(problem.entryDate, 'dayMonthYear')}: ${PROBLEM_LABELS[problem.kind]}`}
          </Text>
        </View>
      ))}
      {unlistedCount > 0 && (
        <Text
          variant="hint"
          color="textSecondary"
        >{`And ${formatNumber(unlistedCount)} more`}</Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.secondaryContainer,
  },
}));
