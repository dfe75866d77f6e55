import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/tokens';

export function EmptyDayCard({ onWrite }: { readonly onWrite: () => void }): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="body" color="textSecondary" align="center">
        No entries this day
      </Text>
      <Button label="Write for this day" icon="edit" variant="tonal" onPress={onWrite} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md, padding: SPACING.lg },
});
