import { router, Stack, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { EditorSession } from '@/core/editor/editor-types';
import { useProtectedScreen } from '@/features/lock/use-protected-screen';
import { useSessionState } from '@/shared/hooks/use-session-state';
import { goBack } from '@/shared/navigation';

import { EditorContext } from './editor-context';
import type { EditorRoute } from './editor-route';
import { useLeaveGuard } from './use-leave-guard';
import { usePhotoImport } from './use-photo-import';

interface EditorStackProps {
  readonly route: EditorRoute;
  readonly session: EditorSession;
}

export function EditorStack({ route, session }: EditorStackProps): ReactElement {
  const photoImport = usePhotoImport(session);
  const isEncrypted = useSessionState(session, (state) => state.isEncrypted);
  useProtectedScreen(isEncrypted);
  useLeaveGuard(session, photoImport.progress !== null);

  // A link that opens the same entry on top of this editor takes over its session.
  useFocusEffect(
    useCallback(() => {
      if (session.getState().isClosed) goBack();
    }, [session]),
  );

  function openCanvas(): void {
    Keyboard.dismiss();
    photoImport.hidePermissionHint();
    router.navigate(`/editor/${route.id}/canvas`);
  }

  function closeCanvas(): void {
    // Unlike going back, this does not leave the editor on a double tap.
    router.dismissTo(`/editor/${route.id}`);
  }

  const runStartAction = useEffectEvent(() => {
    if (route.start === 'photos') void photoImport.addPhotos();
    if (route.start === 'canvas') openCanvas();
  });
  useEffect(() => runStartAction(), []);

  const startsOnForm = route.start === null;
  return (
    <EditorContext value={{ session, photoImport, openCanvas, closeCanvas, startsOnForm }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        {/* A stroke that starts near the left edge must not close the canvas. */}
        <Stack.Screen name="canvas" options={{ gestureEnabled: false }} />
      </Stack>
    </EditorContext>
  );
}
