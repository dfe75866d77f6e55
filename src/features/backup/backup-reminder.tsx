import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/card';
import { IconButton } from '@/shared/components/icon-button';
import { ListRow } from '@/shared/components/list-row';
import { useJournal } from '@/shared/contexts/journal-context';
import { showError } from '@/shared/feedback/feedback';
import { useToday } from '@/shared/hooks/use-today';

/** Renders nothing unless a backup is due. */
export function BackupReminder(): ReactElement | null {
  const { backup } = useJournal();
  const today = useToday();
  const { data: isDue } = useQuery({
    queryKey: ['backup', 'reminder', today],
    queryFn: () => backup.isReminderDue(),
  });
  if (!isDue) return null;

  function dismissReminder(): void {
    backup
      .dismissReminder()
      .catch((error: unknown) => showError('Couldn’t dismiss the reminder', error));
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="archive"
        title="Time for a backup"
        subtitle="Keep a copy of what’s new."
        onPress={() => router.push('/backup')}
        trailing={<IconButton icon="close" label="Dismiss reminder" onPress={dismissReminder} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
