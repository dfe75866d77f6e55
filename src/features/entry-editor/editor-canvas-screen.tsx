import { useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { CanvasEditor } from '@/features/canvas/canvas-editor';
import { Button } from '@/shared/components/button';
import { Dialog } from '@/shared/overlay/dialog';

import { useEditor } from './editor-context';
import { LockGate } from './lock-gate';
import { PHOTO_PERMISSION_HINT } from './use-photo-import';

/** With the canvas's own back swipe off, iOS gives an edge stroke to the enclosing stack. */
function useDisabledParentSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const parentNavigation = navigation.getParent();
    parentNavigation?.setOptions({ gestureEnabled: false });
    return () => parentNavigation?.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

export function EditorCanvasScreen(): ReactElement {
  useDisabledParentSwipe();
  const { session, photoImport, closeCanvas } = useEditor();
  return (
    <LockGate>
      <CanvasEditor session={session} onAddPhotos={photoImport.addPhotos} onDone={closeCanvas} />
      <Dialog
        isOpen={photoImport.isPermissionHintVisible}
        onClose={photoImport.hidePermissionHint}
        title="Photo access is off"
        message={PHOTO_PERMISSION_HINT}
        icon="photo_library"
      >
        <Button label="Not now" variant="secondary" onPress={photoImport.hidePermissionHint} />
        <Button label="Open settings" variant="primary" onPress={photoImport.openSettings} />
      </Dialog>
    </LockGate>
  );
}
