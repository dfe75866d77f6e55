import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RestoreSummary, SaveSummary } from '@/core/backup/backup-types';
import { Button } from '@/shared/components/button';
import { Text } from '@/shared/components/text';
import { formatByteCount, formatNumber } from '@/shared/format/numbers';
import { navigateHome } from '@/shared/navigation';
import { Dialog } from '@/shared/overlay/dialog';
import { SPACING } from '@/shared/theme/tokens';

import { formatProtectedCount } from './backup-text';
import { ProblemList } from './problem-list';
import { SummaryFigures } from './summary-figures';

interface SummaryDialogProps<Summary> {
  readonly isOpen: boolean;
  readonly summary: Summary;
  readonly onClose: () => void;
}

export function SaveSummaryDialog({
  summary,
  ...dialogProps
}: SummaryDialogProps<SaveSummary>): ReactElement {
  return (
    <Dialog
      {...dialogProps}
      icon="check_circle"
      title="Backup saved"
      message="Every file was read back and checked. Keep a copy somewhere other than this phone."
    >
      <SummaryFigures
        figures={[
          { label: 'Entries', value: formatNumber(summary.entryCount) },
          { label: 'Photos', value: formatNumber(summary.photoCount) },
          { label: 'Size', value: formatByteCount(summary.byteCount) },
        ]}
      />
      <Text variant="hint" color="textTertiary" align="center">
        {summary.fileName}
      </Text>
      <ProblemList problems={summary.problems} />
      <Button label="Done" onPress={dialogProps.onClose} style={styles.firstButton} />
    </Dialog>
  );
}

function getRestoreMessage({ skippedCount }: RestoreSummary): string | undefined {
  if (skippedCount === 0) return undefined;
  return `This left out ${formatProtectedCount(skippedCount)}. Restore again with the password to add the rest.`;
}

export function RestoreSummaryDialog({
  summary,
  ...dialogProps
}: SummaryDialogProps<RestoreSummary>): ReactElement {
  const hasChanges = summary.addedCount + summary.updatedCount > 0;

  function goToHome(): void {
    dialogProps.onClose();
    navigateHome();
  }

  return (
    <Dialog
      {...dialogProps}
      icon="check_circle"
      title={hasChanges ? 'Backup restored' : 'Nothing new to restore'}
      message={getRestoreMessage(summary)}
    >
      <SummaryFigures
        figures={[
          { label: 'Added', value: formatNumber(summary.addedCount) },
          { label: 'Updated', value: formatNumber(summary.updatedCount) },
          { label: 'Unchanged', value: formatNumber(summary.unchangedCount) },
        ]}
      />
      <ProblemList problems={summary.problems} />
      <Button
        label={hasChanges ? 'Open my journal' : 'Done'}
        onPress={hasChanges ? goToHome : dialogProps.onClose}
        style={styles.firstButton}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  firstButton: { marginTop: SPACING.sm },
});
