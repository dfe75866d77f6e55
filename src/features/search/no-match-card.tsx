import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchScope } from '@/core/search/search-service';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { IconBadge } from '@/shared/components/icon-badge';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/tokens';

import { updateSearchQuery } from './search-query-store';
import { SCOPE_TEXTS } from './search-scopes';

/** A compact card and not a centred empty state, which the open keyboard would cover. */
export function NoMatchCard({ scope }: { readonly scope: SearchScope }): ReactElement {
  const otherScope = scope === 'titles' ? 'text' : 'titles';
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconBadge icon="search_off" />
        <View style={styles.text}>
          <Text role="heading" aria-live="polite" variant="cardTitle">
            Nothing matches
          </Text>
          <Text variant="hint" color="textSecondary">
            {SCOPE_TEXTS[scope].noMatchMessage}
          </Text>
        </View>
      </View>
      <Button
        label={SCOPE_TEXTS[otherScope].switchLabel}
        variant="tonal"
        onPress={() => updateSearchQuery({ scope: otherScope })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
