import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/button';
import { AccentCard } from '@/shared/components/card';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/tokens';

import { PagesIllustration } from './pages-illustration';

export function EmptyJournalCard(): ReactElement {
  return (
    <View style={styles.container}>
      <AccentCard stripColor="secondary" style={styles.card}>
        <View style={styles.illustration}>
          <PagesIllustration />
        </View>
        <Text variant="prompt" align="center" style={styles.message}>
          {'Your journal is empty.\nWrite your first entry.'}
        </Text>
        <Button label="New entry" icon="edit" onPress={() => router.navigate('/editor/new')} />
        <Button
          label="Restore a backup"
          variant="text"
          onPress={() => router.navigate('/backup')}
        />
      </AccentCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xl },
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.md,
  },
  illustration: { alignItems: 'center' },
  message: { marginVertical: SPACING.lg },
});
