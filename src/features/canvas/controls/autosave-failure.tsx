import type { ReactElement } from 'react';

import type { EditorSession, EditorState } from '@/core/editor/editor-types';
import { getUserMessage } from '@/core/errors';
import { Notice } from '@/shared/components/notice';
import { showToast } from '@/shared/feedback/feedback';
import { useSessionState } from '@/shared/hooks/use-session-state';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { SPACING } from '@/shared/theme/tokens';

const DEFAULT_MESSAGE = 'Your draft couldn’t be saved';

function getFailureMessage({ draftStatus }: EditorState): string | null {
  return draftStatus.type === 'failed' ? getUserMessage(draftStatus.error, DEFAULT_MESSAGE) : null;
}

/** Floats over the top of the page, so that the page does not move under a finger. */
export function AutosaveFailure({
  session,
}: {
  readonly session: EditorSession;
}): ReactElement | null {
  const styles = useStyles();
  const message = useSessionState(session, getFailureMessage);
  if (message === null) return null;

  function retrySave(): void {
    session
      .flushDraft()
      .catch((error: unknown) => showToast(getUserMessage(error, DEFAULT_MESSAGE)));
  }

  const action = { label: 'Retry', onPress: retrySave };
  return (
    <Notice tone="danger" icon="error" message={message} action={action} style={styles.banner} />
  );
}

const useStyles = createThemedStyles(({ shadow }) => ({
  banner: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.md,
    right: SPACING.md,
    boxShadow: shadow,
  },
}));
