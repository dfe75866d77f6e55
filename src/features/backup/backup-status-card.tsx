import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntryCounts } from '@/core/backup/backup-types';
import { formatLocalDate, type LocalDate } from '@/core/local-date';
import { Button } from '@/shared/components/button';
import { AccentCard } from '@/shared/components/card';
import { ErrorState } from '@/shared/components/error-state';
import { IconBadge } from '@/shared/components/icon-badge';
import { Skeleton, SkeletonGroup } from '@/shared/components/skeleton';
import { Overline, Text } from '@/shared/components/text';
import { useJournal } from '@/shared/contexts/journal-context';
import { formatTime } from '@/shared/format/dates';
import { useToday } from '@/shared/hooks/use-today';
import { RADII, SPACING } from '@/shared/theme/tokens';

import { formatBackupDate, formatContents } from './backup-text';

const BADGE_SIZE = 52;
const BUTTON_HEIGHT = 48;

interface BackupStatusCardProps {
  readonly isBusy: boolean;
  readonly onSave: () => void;
  readonly onRestore: () => void;
}

function formatLastBackup(lastBackupAt: number | null, today: LocalDate): string {
  if (lastBackupAt === null) return 'None yet';
  const date = formatLocalDate(lastBackupAt);
  return date === today ? `Today, ${formatTime(lastBackupAt)}` : formatBackupDate(date, today);
}

function getExplanation(counts: EntryCounts, isEmpty: boolean): string {
  if (isEmpty) return 'There’s nothing to save yet. If you have a backup, restore it here.';
  return `Save your ${formatContents(counts)} to one file, so a lost phone isn’t a lost journal.`;
}

function StatusSkeleton(): ReactElement {
  return (
    <AccentCard>
      <SkeletonGroup style={styles.card}>
        <View style={styles.statusRow}>
          <Skeleton width={BADGE_SIZE} height={BADGE_SIZE} radius={RADII.pill} />
          <Skeleton width="55%" height={28} />
        </View>
        <Skeleton height={16} />
        <Skeleton width="70%" height={16} />
        <Skeleton height={BUTTON_HEIGHT} radius={RADII.control} />
        <Skeleton height={BUTTON_HEIGHT} radius={RADII.control} />
      </SkeletonGroup>
    </AccentCard>
  );
}

export function BackupStatusCard({
  isBusy,
  onSave,
  onRestore,
}: BackupStatusCardProps): ReactElement {
  const { backup, settings } = useJournal();
  const today = useToday();
  const { data, error, refetch } = useQuery({
    // The counts include drafts, so the key is one that a change to a draft invalidates.
    queryKey: ['drafts', 'backupStatus'],
    queryFn: async () => ({
      counts: await backup.countEntries(),
      lastBackupAt: (await settings.getSettings()).lastBackupAt,
    }),
  });
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!data) return <StatusSkeleton />;

  const { counts, lastBackupAt } = data;
  const isEmpty = counts.entryCount + counts.draftCount === 0;
  const tone = lastBackupAt === null && !isEmpty ? 'secondary' : 'accent';

  return (
    <AccentCard stripColor={tone} style={styles.card}>
      <View style={styles.statusRow}>
        <IconBadge icon="archive" tone={tone} size={BADGE_SIZE} />
        <View style={styles.statusText}>
          <Overline>Last backup</Overline>
          <Text role="heading" variant="headline">
            {formatLastBackup(lastBackupAt, today)}
          </Text>
        </View>
      </View>
      <Text color="textSecondary">{getExplanation(counts, isEmpty)}</Text>
      <View style={styles.buttons}>
        <Button
          label="Save a backup"
          icon="archive"
          variant={isEmpty ? 'secondary' : 'primary'}
          isDisabled={isBusy || isEmpty}
          onPress={onSave}
        />
        <Button
          label="Restore a backup"
          icon="settings_backup_restore"
          variant={isEmpty ? 'primary' : 'secondary'}
          isDisabled={isBusy}
          onPress={onRestore}
        />
      </View>
    </AccentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  statusText: { flex: 1 },
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
});
