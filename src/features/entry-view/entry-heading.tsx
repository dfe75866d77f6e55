import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/core/entries/entry-types';
import { isBlank } from '@/core/text/text-input';
import { DraftLink } from '@/features/drafts/draft-link';
import { useHasDraft } from '@/features/drafts/draft-queries';
import { CategoryChip } from '@/shared/components/category-chip';
import { MOOD_LABELS, WEATHER_ICONS, WEATHER_LABELS } from '@/shared/components/entry-labels';
import { Icon } from '@/shared/components/icon';
import { MoodIcon } from '@/shared/components/mood-icon';
import { Overline, Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/dates';
import { getDirectionStyle } from '@/shared/format/text-direction';
import { useCategories } from '@/shared/queries/category-queries';
import { SCREEN_PADDING, SPACING } from '@/shared/theme/tokens';

export function EntryHeading({ entry }: { readonly entry: Entry }): ReactElement {
  const { title, entryDate, mood, weather, categoryId } = entry.content;
  const hasDraft = useHasDraft(entry.id);
  const { data: categories } = useCategories();
  const category = categories?.find(({ id }) => id === categoryId) ?? null;

  return (
    <View style={styles.heading}>
      {hasDraft && (
        <View style={styles.draftLink}>
          <DraftLink label="Continue your unsaved changes" href={`/editor/${entry.id}`} />
        </View>
      )}
      <Overline>{formatDate(entryDate, 'full')}</Overline>
      {!isBlank(title) && (
        <Text role="heading" variant="entryTitle" selectable style={getDirectionStyle(title)}>
          {title}
        </Text>
      )}
      <View style={styles.details}>
        {mood !== null && <Detail icon={<MoodIcon mood={mood} />} label={MOOD_LABELS[mood]} />}
        {weather !== null && (
          <Detail icon={<Icon name={WEATHER_ICONS[weather]} />} label={WEATHER_LABELS[weather]} />
        )}
        {entry.isProtected && <Detail icon={<Icon name="lock" size={20} />} label="Protected" />}
        {categories && <CategoryChip category={category} />}
      </View>
    </View>
  );
}

interface DetailProps {
  readonly icon: ReactElement;
  readonly label: string;
}

function Detail({ icon, label }: DetailProps): ReactElement {
  return (
    <View style={styles.detail}>
      {icon}
      <Text color="textSecondary">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingTop: SCREEN_PADDING, paddingBottom: SPACING.md },
  draftLink: { marginBottom: SPACING.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md + SPACING.xs,
    rowGap: SPACING.sm,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
});
