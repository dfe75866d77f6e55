import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/shared/theme/typography';

import { useEditorState, useEditorStore } from '../state/editor-context';
import { getPageHistory } from '../state/editor-store';
import { redoEdit, undoEdit } from '../state/history-actions';
import { finishTextEdit } from '../state/text-actions';
import { ZoomButton } from '../zoom-button';

export function CanvasHeader({ onDone }: { readonly onDone: () => void }): ReactElement {
  const store = useEditorStore();
  const { undoStack, redoStack } = useEditorState(getPageHistory);
  const pageNumber = useEditorState((state) => state.pages.indexOf(state.page) + 1);
  const pageCount = useEditorState((state) => state.pages.length);
  const viewport = useEditorState((state) => state.viewport);
  const isEditingText = useEditorState((state) => state.textEdit !== null);

  return (
    <View style={styles.header}>
      <IconButton
        icon="undo"
        label="Undo"
        isDisabled={isEditingText || undoStack.length === 0}
        onPress={() => undoEdit(store)}
      />
      <IconButton
        icon="redo"
        label="Redo"
        isDisabled={isEditingText || redoStack.length === 0}
        onPress={() => redoEdit(store)}
      />
      <Text
        role="heading"
        aria-label={`Page ${pageNumber} of ${pageCount}`}
        variant="meta"
        color="textTertiary"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {`Page ${pageNumber} / ${pageCount}`}
      </Text>
      <ZoomButton
        viewport={viewport}
        isDisabled={isEditingText}
        onViewportChange={(nextViewport) => store.setState({ viewport: nextViewport })}
      />
      <View style={styles.mainAction}>
        {isEditingText ? (
          <IconButton
            variant="primary"
            icon="check"
            label="Finish text"
            onPress={() => finishTextEdit(store)}
          />
        ) : (
          <Button variant="pill" label="Done" onPress={onDone} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1, textTransform: 'uppercase' },
  mainAction: { minWidth: 80, alignItems: 'flex-end' },
});
