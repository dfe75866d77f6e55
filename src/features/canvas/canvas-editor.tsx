import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { EditorSession } from '@/core/editor/editor-types';
import type { Photo } from '@/core/entries/entry-types';
import { useJournal } from '@/shared/contexts/journal-context';
import { useSessionState } from '@/shared/hooks/use-session-state';
import { SPACING } from '@/shared/theme/tokens';

import { AutosaveFailure } from './controls/autosave-failure';
import { CanvasHeader } from './controls/canvas-header';
import { OPTIONS_BAR_HEIGHT } from './controls/options-bar';
import { ToolBar } from './controls/tool-bar';
import { ToolOptions } from './controls/tool-options';
import { useCanvasFonts, type CanvasFonts } from './rendering/canvas-fonts';
import { measureText } from './rendering/text-layout';
import { Stage } from './stage/stage';
import { TextEditLayer } from './stage/text-edit-layer';
import { StageBackdrop } from './stage-backdrop';
import { EditorStoreContext } from './state/editor-context';
import { createEditorStore } from './state/editor-store';
import { PageStrip } from './strip/page-strip';
import { useLayoutSize } from './use-layout-size';

interface CanvasEditorProps {
  readonly session: EditorSession;
  /** Opens the phone's picker, and resolves to the photos that it added to the entry. */
  readonly onAddPhotos: () => Promise<readonly Photo[]>;
  readonly onDone: () => void;
}

const NO_PHOTOS: readonly Photo[] = [];

function EditorContent(props: CanvasEditorProps & { readonly fonts: CanvasFonts }): ReactElement {
  const { session, onAddPhotos, onDone, fonts } = props;
  const { createId } = useJournal();
  const [store] = useState(() =>
    createEditorStore({ session, createId, measureText: (element) => measureText(element, fonts) }),
  );
  const photos = useSessionState(session, ({ content }) => content?.photos ?? NO_PHOTOS);
  const textEdit = useStore(store, (state) => state.textEdit);
  const [stageSize, handleStageLayout] = useLayoutSize();
  const scrollOffset = useSharedValue(0);
  const isEditingText = textEdit !== null;

  return (
    <EditorStoreContext value={store}>
      <CanvasHeader onDone={onDone} />
      <View style={styles.fill}>
        <View
          testID="canvas-stage"
          aria-hidden={isEditingText}
          onLayout={handleStageLayout}
          style={styles.fill}
        >
          {stageSize.width > 0 && (
            <Stage size={stageSize} photos={photos} fonts={fonts} scrollOffset={scrollOffset} />
          )}
        </View>
        {/* The controls keep their space while text is edited, so the page keeps its size. */}
        <View aria-hidden={isEditingText} style={[styles.controls, isEditingText && styles.hidden]}>
          <View style={styles.options}>
            <ToolOptions />
          </View>
          <ToolBar photos={photos} onAddPhotos={onAddPhotos} />
          <PageStrip photos={photos} />
        </View>
        {isEditingText && (
          <TextEditLayer textEdit={textEdit} stageSize={stageSize} scrollOffset={scrollOffset} />
        )}
        <AutosaveFailure session={session} />
      </View>
    </EditorStoreContext>
  );
}

/** Edits the session's pages. Undo history and decoded photos last only while it is mounted. */
export function CanvasEditor(props: CanvasEditorProps): ReactElement {
  const fonts = useCanvasFonts();
  return (
    <StageBackdrop>{fonts !== null && <EditorContent {...props} fonts={fonts} />}</StageBackdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
  options: { height: OPTIONS_BAR_HEIGHT, justifyContent: 'center' },
});
