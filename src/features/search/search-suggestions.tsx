import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchScope } from '@/core/search/search-service';
import { Chip } from '@/shared/components/chip';
import { EmptyState } from '@/shared/components/empty-state';
import { Overline, Text } from '@/shared/components/text';
import { useTagNames } from '@/shared/queries/tag-queries';
import { SPACING } from '@/shared/theme/tokens';

import { setTagQuery } from './search-query-store';
import { SCOPE_TEXTS } from './search-scopes';

const MAX_TAG_COUNT = 12;

/** What the Search tab shows until the query is long enough. */
export function SearchSuggestions({ scope }: { readonly scope: SearchScope }): ReactElement | null {
  // Suggestions are optional: after a failure the screen looks as it does without tags.
  const { data: tags = [], isPending } = useTagNames('', MAX_TAG_COUNT);
  const { introduction } = SCOPE_TEXTS[scope];

  if (isPending) return null;
  if (tags.length === 0) {
    return <EmptyState icon="search" title="Find any day" message={introduction} />;
  }
  return (
    <View style={styles.suggestions}>
      <Overline>Most used tags</Overline>
      <View style={styles.tags}>
        {tags.map((tag) => (
          <Chip key={tag} label={`#${tag}`} variant="tonal" onPress={() => setTagQuery(tag)} />
        ))}
      </View>
      <Text variant="hint" color="textTertiary">
        {introduction}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: SPACING.sm, paddingTop: SPACING.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
