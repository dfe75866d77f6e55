import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatLocalDate, type LocalDate } from '@/core/local-date';
import { ListRow } from '@/shared/components/list-row';
import { useToday } from '@/shared/hooks/use-today';
import { useSettings } from '@/shared/queries/settings-queries';

import { formatBackupDate } from './backup-text';

function formatSubtitle(lastBackupAt: number | null, today: LocalDate): string {
  if (lastBackupAt === null) return 'No backup yet';
  const date = formatLocalDate(lastBackupAt);
  return `Last saved ${date === today ? 'today' : formatBackupDate(date, today)}`;
}

export function BackupSettingsRow(): ReactElement {
  const { data: settings } = useSettings();
  const today = useToday();

  return (
    <ListRow
      icon="archive"
      title="Backup"
      subtitle={settings && formatSubtitle(settings.lastBackupAt, today)}
      onPress={() => router.push('/backup')}
    />
  );
}
