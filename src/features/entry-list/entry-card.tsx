import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { EntrySummary } from '@/core/lists/entry-list-repository';
import type { MatchRange } from '@/core/search/match-ranges';
import { Card } from '@/shared/components/card';
import { CategoryChip } from '@/shared/components/category-chip';
import { MOOD_LABELS, UNCATEGORIZED_LABEL } from '@/shared/components/entry-labels';
import { IconBadge } from '@/shared/components/icon-badge';
import { MoodIcon } from '@/shared/components/mood-icon';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { formatDate, formatShortDate } from '@/shared/format/dates';
import { useToday } from '@/shared/hooks/use-today';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { SPACING } from '@/shared/theme/tokens';

import { getCardText, PROTECTED_HEADING } from './card-text';
import { EntryThumbnail } from './entry-thumbnail';
import { HighlightedText } from './highlighted-text';
import { useOpenEntry } from './use-open-entry';

interface EntryCardProps {
  readonly summary: EntrySummary;
  readonly titleRanges?: readonly MatchRange[];
  /** Replaces the start of the entry's text. */
  readonly excerpt?: string;
  readonly excerptRanges?: readonly MatchRange[];
  readonly isCategoryMatch?: boolean;
  /** A row below the content. It is outside the pressable area, so it can hold a control. */
  readonly footer?: ReactNode;
}

function getAccessibleName(summary: EntrySummary): string {
  return [
    getCardText(summary).heading,
    formatDate(summary.entryDate, 'full'),
    summary.mood && `${MOOD_LABELS[summary.mood]} mood`,
    summary.category?.name ?? UNCATEGORIZED_LABEL,
  ]
    .filter(Boolean)
    .join(', ');
}

export function EntryCard(props: EntryCardProps): ReactElement {
  const { summary, excerpt, footer } = props;
  const styles = useStyles();
  const openEntry = useOpenEntry();
  return (
    <Card style={styles.card}>
      <Pressable
        aria-label={getAccessibleName(summary)}
        accessibilityHint={excerpt ?? getCardText(summary).excerpt}
        onPress={() => void openEntry(summary)}
        style={styles.content}
      >
        {summary.isProtected ? <ProtectedContent {...props} /> : <PlaintextContent {...props} />}
      </Pressable>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

function EntryDate({ summary }: Pick<EntryCardProps, 'summary'>): ReactElement {
  const today = useToday();
  return (
    <Text variant="date" color="textTertiary">
      {formatShortDate(summary.entryDate, today)}
    </Text>
  );
}

function ProtectedContent({ summary, isCategoryMatch }: EntryCardProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.lockBadge}>
        <IconBadge icon="lock" />
      </View>
      <View style={styles.protectedDetails}>
        <View style={styles.protectedTitles}>
          <EntryDate summary={summary} />
          <Text variant="cardTitle">{PROTECTED_HEADING}</Text>
        </View>
        <CategoryChip category={summary.category} isHighlighted={isCategoryMatch} />
      </View>
    </>
  );
}

function PlaintextContent(props: EntryCardProps): ReactElement {
  const { summary, titleRanges, excerptRanges, isCategoryMatch } = props;
  const styles = useStyles();
  const cardText = getCardText(summary);
  const excerpt = props.excerpt ?? cardText.excerpt;
  return (
    <>
      <View style={styles.details}>
        <EntryDate summary={summary} />
        <HighlightedText
          text={cardText.heading}
          ranges={titleRanges}
          variant="cardTitle"
          // Truncating could hide a match at the end of the title.
          numberOfLines={titleRanges?.length ? undefined : 2}
        />
        {excerpt !== '' && (
          <HighlightedText
            text={excerpt}
            ranges={excerptRanges}
            variant="excerpt"
            color="textSecondary"
            numberOfLines={2}
          />
        )}
        <View style={styles.labels}>
          {summary.mood && <MoodIcon mood={summary.mood} />}
          <CategoryChip category={summary.category} isHighlighted={isCategoryMatch} />
        </View>
      </View>
      {summary.visualKind && (
        <EntryThumbnail kind={summary.visualKind} fileName={summary.thumbnailFileName} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  content: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  details: { flex: 1, gap: 2 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  lockBadge: { paddingTop: 2 },
  protectedDetails: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  protectedTitles: { maxWidth: '100%' },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
}));
