import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/core/local-date';
import { Button } from '@/shared/components/button';
import { AccentCard } from '@/shared/components/card';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/dates';
import { formatNumber } from '@/shared/format/numbers';
import { SPACING } from '@/shared/theme/tokens';

const HEADLINES_BY_ENTRY_COUNT = [
  'How was your day?',
  'One entry today',
  'Two entries today',
  'Three entries today',
];

interface TodayCardProps {
  readonly today: LocalDate;
  readonly entryCount: number;
}

export function TodayCard({ today, entryCount }: TodayCardProps): ReactElement {
  return (
    <AccentCard style={styles.card}>
      <Text variant="date" color="textTertiary">
        Today · {formatDate(today, 'short')}
      </Text>
      <Text variant="headline">
        {HEADLINES_BY_ENTRY_COUNT[entryCount] ?? `${formatNumber(entryCount)} entries today`}
      </Text>
      <View style={styles.actions}>
        <Button
          label="New entry"
          icon="edit"
          onPress={() => router.navigate('/editor/new')}
          style={styles.mainAction}
        />
        <View style={styles.shortcuts}>
          <IconButton
            icon="add_photo_alternate"
            label="Start with photos"
            variant="tonal"
            size={48}
            onPress={() => router.navigate('/editor/new?start=photos')}
          />
          <IconButton
            icon="draw"
            label="Start with a canvas"
            variant="tonal"
            size={48}
            onPress={() => router.navigate('/editor/new?start=canvas')}
          />
        </View>
      </View>
    </AccentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    marginTop: SPACING.sm,
  },
  shortcuts: { flexDirection: 'row', gap: 10 },
  mainAction: { flexGrow: 1 },
});
