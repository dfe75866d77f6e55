import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { formatLocalDate } from '@/core/local-date';
import { EntryLoadFailure } from '@/features/entry-view/entry-load-failure';
import { EntrySkeleton } from '@/features/entry-view/entry-skeleton';
import { LockedPlaceholder } from '@/features/lock/locked-placeholder';
import { usePlatform } from '@/shared/contexts/platform-context';
import { navigateHome } from '@/shared/navigation';

import { parseEditorRoute } from './editor-route';
import { EditorStack } from './editor-stack';
import { useEditorSession } from './use-editor-session';

/** Holds one session for the form and the canvas route. */
export function EditorLayout(): ReactElement {
  const params = useLocalSearchParams();
  const { clock } = usePlatform();
  // Read once: the date is fixed when the editor opens, and the canvas route has no query.
  const [route] = useState(() => parseEditorRoute(params, formatLocalDate(clock.getTime())));
  const { state, retry } = useEditorSession(route);

  switch (state.type) {
    case 'opening':
      return <EntrySkeleton />;
    case 'locked':
      return <LockedPlaceholder onCancel={navigateHome} />;
    case 'failed':
      return <EntryLoadFailure error={state.error} onRetry={retry} />;
    case 'open':
      return <EditorStack route={route} session={state.session} />;
  }
}
