import type { ReactElement } from 'react';

import { getUserMessage } from '@/core/errors';
import { Notice } from '@/shared/components/notice';
import { playHaptic } from '@/shared/haptics';
import { useSessionState } from '@/shared/hooks/use-session-state';

import { useEditor } from '../editor-context';
import { PHOTO_PERMISSION_HINT } from '../use-photo-import';

/** `errorMessage` takes the place of the autosave failure, which usually has the same cause. */
export function EditorNotices({
  errorMessage,
}: {
  readonly errorMessage: string | null;
}): ReactElement {
  const { session, photoImport } = useEditor();
  const autosaveMessage = useSessionState(session, ({ draftStatus }) =>
    draftStatus.type === 'failed'
      ? getUserMessage(draftStatus.error, 'Your draft couldn’t be saved')
      : null,
  );

  function retryAutosave(): void {
    // The session publishes a repeated failure in `draftStatus`, so this notice stays.
    session.flushDraft().catch(() => playHaptic('error'));
  }

  function renderErrorNotice(): ReactElement | null {
    if (errorMessage !== null) return <Notice tone="danger" icon="error" message={errorMessage} />;
    if (autosaveMessage === null) return null;
    const action = { label: 'Retry', onPress: retryAutosave };
    return <Notice tone="danger" icon="error" message={autosaveMessage} action={action} />;
  }

  return (
    <>
      {photoImport.isPermissionHintVisible && (
        <Notice
          tone="secondary"
          icon="photo_library"
          message={PHOTO_PERMISSION_HINT}
          action={{ label: 'Open settings', onPress: photoImport.openSettings }}
          onDismiss={photoImport.hidePermissionHint}
        />
      )}
      {renderErrorNotice()}
    </>
  );
}
