import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccentCard } from '@/shared/components/card';
import { IconBadge } from '@/shared/components/icon-badge';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/tokens';

export function PrivacyCard(): ReactElement {
  return (
    <AccentCard style={styles.card}>
      <IconBadge icon="shield" />
      <View style={styles.text}>
        <Text variant="cardTitle">Only on this phone</Text>
        <Text variant="hint" color="textSecondary">
          Your data never leaves this device unless you move it yourself.
        </Text>
      </View>
    </AccentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: 14 },
  text: { flex: 1, gap: 2 },
});
