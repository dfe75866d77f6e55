import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLockListener } from '@/features/lock/use-lock-listener';
import { Chip } from '@/shared/components/chip';
import { ChipRow } from '@/shared/components/chip-row';
import { Screen } from '@/shared/components/screen';
import { TabHeader } from '@/shared/components/tab-header';
import { SCREEN_PADDING, SPACING } from '@/shared/theme/tokens';

import { SearchField } from './search-field';
import { updateSearchQuery, useSearchQueryStore } from './search-query-store';
import { SearchResults } from './search-results';
import { SCOPE_TEXTS, SEARCH_SCOPES } from './search-scopes';

export function SearchScreen(): ReactElement {
  const query = useSearchQueryStore();
  // The text can be a tag that was tapped in a protected entry.
  useLockListener(() => updateSearchQuery({ text: '' }));

  return (
    <Screen>
      <View style={styles.header}>
        <TabHeader overline="Your entries" title="Search" />
        <SearchField
          text={query.text}
          placeholder={SCOPE_TEXTS[query.scope].placeholder}
          onChangeText={(text) => updateSearchQuery({ text })}
        />
        <View role="radiogroup" aria-label="Where to search" style={styles.scopes}>
          <ChipRow>
            {SEARCH_SCOPES.map((scope) => (
              <Chip
                key={scope}
                role="radio"
                label={SCOPE_TEXTS[scope].label}
                isSelected={scope === query.scope}
                onPress={() => updateSearchQuery({ scope })}
              />
            ))}
          </ChipRow>
        </View>
      </View>
      <SearchResults query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
  scopes: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
