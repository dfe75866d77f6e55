import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/button';
import { ProgressBar } from '../components/progress-bar';
import { Dialog } from '../overlay/dialog';
import { Portal } from '../overlay/portal';
import { MOTION_DURATION_MS, SPACING } from '../theme/tokens';
import { removeDialog, useFeedbackStore, type DialogRequest } from './feedback-store';
import { Toast } from './toast';

/** Renders what the functions in feedback.ts request. Mount it once, inside PortalHost. */
export function FeedbackHost(): ReactElement {
  const { dialogs, toast } = useFeedbackStore();

  // Requests belong to the app instance that made them, so a remounted app starts without any.
  useEffect(() => () => useFeedbackStore.setState(useFeedbackStore.getInitialState()), []);

  return (
    <>
      {dialogs.map((dialog) => (
        <RequestedDialog key={dialog.id} {...dialog} />
      ))}
      {toast && (
        <Portal key={toast.id} layer="toast">
          <Toast {...toast} />
        </Portal>
      )}
    </>
  );
}

function RequestedDialog({
  id,
  isOpen,
  buttons,
  onDismiss,
  progressFraction,
  ...heading
}: DialogRequest): ReactElement {
  useEffect(() => {
    if (isOpen) return;
    const exitTimer = setTimeout(() => removeDialog(id), MOTION_DURATION_MS);
    return () => clearTimeout(exitTimer);
  }, [id, isOpen]);

  return (
    <Dialog isOpen={isOpen} onClose={onDismiss} {...heading}>
      {progressFraction !== undefined && (
        <View style={buttons.length > 0 && styles.progressAboveButtons}>
          <ProgressBar fraction={progressFraction} label={heading.title} />
        </View>
      )}
      {buttons.map((button) => (
        <Button key={button.label} {...button} />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progressAboveButtons: { marginBottom: SPACING.md },
});
