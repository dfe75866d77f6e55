import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSessionState } from '@/shared/hooks/use-session-state';
import { SPACING } from '@/shared/theme/tokens';

import { useEditor } from '../editor-context';
import { CanvasCard } from './canvas-card';
import { PhotoStrip } from './photo-strip';

/** Reads photos and pages from the session and takes no props, so a keystroke never renders it. */
export const EditorAttachments = memo(function EditorAttachments(): ReactElement | null {
  const { session, openCanvas } = useEditor();
  const photos = useSessionState(session, ({ content }) => content?.photos);
  const pages = useSessionState(session, ({ content }) => content?.pages);

  if (!photos || !pages) return null;
  return (
    <View style={styles.attachments}>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <CanvasCard pages={pages} photos={photos} onPress={openCanvas} />
    </View>
  );
});

const styles = StyleSheet.create({
  attachments: { gap: SPACING.md },
});
